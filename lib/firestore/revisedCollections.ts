import { fetchQuery, type DocumentSource } from './documents';

const PAGE_SIZE = 20;
const EXPORT_PAGE_SIZE = 200;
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

/** For the data export. Paged, because the SDK slows down more than linearly on one huge result. */
export async function fetchAll<Document extends RevisedDocument>(
  collection: DocumentSource<Document>,
): Promise<Document[]> {
  const documents: Document[] = [];
  let page: Document[];
  do {
    const lastId = documents.at(-1)?.id ?? '';
    page = await fetchQuery({
      ...collection,
      getConstraints: ({ where, orderBy, limit }) => [
        where('id', '>', lastId),
        orderBy('id'),
        limit(EXPORT_PAGE_SIZE),
      ],
    });
    documents.push(...page);
  } while (page.length === EXPORT_PAGE_SIZE);
  return documents;
}
