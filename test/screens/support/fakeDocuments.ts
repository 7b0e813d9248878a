// Replaces lib/firestore/documents with an in-memory database. The browser tests use the real one.
export const database = new Map();

const OPERATORS = {
  '==': (left, right) => left === right,
  '>': (left, right) => left > right,
  '<': (left, right) => left < right,
};
const matchAll = () => () => true;
const querySdk = {
  where: (field, operator, value) => (document) => OPERATORS[operator](document[field], value),
  orderBy: matchAll,
  limit: matchAll,
};

function runQuery({ path, getConstraints }) {
  return [...database]
    .filter(([documentPath]) => documentPath.startsWith(`${path}/`))
    .map(([, document]) => document)
    .filter((document) => getConstraints(querySdk).every((matches) => matches(document)));
}

export async function fetchQuery(source) {
  return runQuery(source);
}

export async function fetchDocument({ path }) {
  return database.get(path) ?? null;
}

export function watchQuery(source, observer) {
  observer.onValue(runQuery(source));
  return () => undefined;
}

export function watchDocument({ path }, observer) {
  observer.onValue(database.get(path) ?? null);
  observer.onConnectionChange?.(true);
  return () => undefined;
}

export async function runOwnerWrite(write) {
  const transaction = {
    get: async (path) => ({ exists: () => database.has(path) }),
    set: (path, document) => database.set(path, document),
  };
  return write(transaction, (path) => path);
}
