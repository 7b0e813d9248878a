import { setTimeout } from 'node:timers/promises';

import { Filter } from 'firebase-admin/firestore';

import { getOrigin, PROJECT_ID } from '@/dev/endpoints';
import { postJson } from '@/dev/postJson';
import { adminDatabase } from '@/dev/seed/adminDatabase';

export async function fetchData(path) {
  return (await adminDatabase.doc(path).get()).data();
}

export async function fetchCollection(path) {
  return (await adminDatabase.collection(path).get()).docs.map((snapshot) => snapshot.data());
}

/** The paths of all documents in the database, at any depth, whose fields contain `text`. */
export async function scanDatabase(text) {
  const url = `${getOrigin('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`;
  const query = { structuredQuery: { from: [{ allDescendants: true }] } };
  const results = await postJson(url, query, { Authorization: 'Bearer owner' });
  return results
    .filter(({ document }) => JSON.stringify(document?.fields ?? {}).includes(text))
    .map(({ document }) => document.name.split('/documents/')[1]);
}

/** The documents that callables change for a user: their own, their invites and their couples'. */
export async function fetchUserDocuments(userId) {
  const couples = await adminDatabase
    .collection('couples')
    .where('memberIds', 'array-contains', userId)
    .get();
  const collectionPaths = couples.docs.flatMap(({ ref }) =>
    ['ruleProposals', 'quizRounds', 'questionnaires'].map((name) => `${ref.path}/${name}`),
  );
  const invites = await adminDatabase
    .collection('invites')
    .where(
      Filter.or(Filter.where('fromUserId', '==', userId), Filter.where('toUserId', '==', userId)),
    )
    .get();
  return Promise.all([
    ...[...couples.docs, ...invites.docs].map((snapshot) => snapshot.data()),
    ...[`users/${userId}`, `usage/${userId}`].map(fetchData),
    ...[`users/${userId}/situationRequests`, ...collectionPaths].map(fetchCollection),
  ]);
}

/** The requests that the stand-in server received whose body contains `marker`. */
export async function fetchStandInRequests(marker) {
  const requests = await (await fetch(`${getOrigin('standIns')}/requests`)).json();
  return requests.filter(({ body }) => body.includes(marker));
}

/** Resolves once the document at `path` satisfies `isExpected`, as after a trigger has run. */
export async function waitForDocument(path, isExpected) {
  const deadline = Date.now() + 60_000;
  while (Date.now() < deadline) {
    const data = await fetchData(path);
    if (isExpected(data)) return data;
    await setTimeout(100);
  }
  throw new Error(`Document at path=${path} did not reach the expected state`);
}
