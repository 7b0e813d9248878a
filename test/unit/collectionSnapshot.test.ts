import {
  countBytes,
  getContiguousDocuments,
  mergeDocuments,
  trimSnapshot,
} from '@/lib/stores/core/collectionSnapshot';

const documents = [5, 4, 3, 2, 1].map((revision) => ({ id: `id-${revision}`, revision }));
const snapshot = { documents, syncedRevision: 5, gapBelow: null };
const bytesPerDocument = countBytes([documents[0]]);
const getRevisions = (list) => list.map(({ revision }) => revision);

test('an older copy of a document does not replace a newer one', () => {
  expect(mergeDocuments([{ id: 'a', revision: 2 }], [{ id: 'a', revision: 1 }])).toEqual([
    { id: 'a', revision: 2 },
  ]);
});

test('trimming keeps the newest documents and records the gap', () => {
  expect(trimSnapshot(snapshot, bytesPerDocument * 2)).toEqual({
    documents: documents.slice(0, 2),
    syncedRevision: 5,
    gapBelow: 4,
  });
});

test('trimming keeps a pinned document beyond the budget', () => {
  expect(getRevisions(trimSnapshot(snapshot, 0, documents[4]).documents)).toEqual([1]);
});

test('a pinned document below the gap is not listed', () => {
  expect(
    getRevisions(
      getContiguousDocuments(trimSnapshot(snapshot, bytesPerDocument * 2, documents[4])),
    ),
  ).toEqual([5]);
});
