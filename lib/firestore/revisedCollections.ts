import { fetchQuery, type DocumentSource } from './documents';

export const PAGE_SIZE = 20;
export const MAX_REVISION = Number.MAX_SAFE_INTEGER;

/** A document whose `revision` is unique in its collection and grows with every write. */
export interface RevisedDocument {
  id: string;
  revision: number;
}

/** Both bounds are exclusive. */
export interface RevisionRange {
  after: number;
  before: number;
}

export interface RevisionPage<Document> {
  /** Highest revision first. */
  documents: Document[];
  /** The `before` bound of the next page. Null if the range is exhausted. */
  nextBefore: number | null;
}

export async function fetchPage<Document extends RevisedDocument>(
  collection: DocumentSource<Document>,
  { after, before }: RevisionRange,
): Promise<RevisionPage<Document>> {
  const documents = await fetchQuery({
    ...collection,
    getConstraints: ({ where, orderBy, limit }) => [
      where('revision', '>', after),
      where('revision', '<', before),
      orderBy('revision', 'desc'),
      limit(PAGE_SIZE),
    ],
  });
  return { documents, nextBefore: documents[PAGE_SIZE - 1]?.revision ?? null };
}

export async function fetchByField<Document>(
  collection: DocumentSource<Document>,
  field: keyof Document & string,
  value: string | number,
): Promise<Document | null> {
  const [document] = await fetchQuery({
    ...collection,
    getConstraints: ({ where, limit }) => [where(field, '==', value), limit(1)],
  });
  return document ?? null;
}

/** Unbounded; for the data export only. */
export function fetchAll<Document>(collection: DocumentSource<Document>): Promise<Document[]> {
  return fetchQuery({ ...collection, getConstraints: () => [] });
}
