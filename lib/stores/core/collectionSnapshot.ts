import { z } from 'zod/v3';

import { countSchema, type Schema } from '@/domain/shared/primitives';
import { countUtf8Bytes } from '@/domain/shared/text';
import type { RevisedDocument } from '@/lib/firestore/revisedCollections';

/** What the device knows of a collection. */
export interface CollectionSnapshot<Document> {
  /** Highest revision first. Those below `gapBelow` were fetched singly. */
  documents: Document[];
  /** Every change up to this revision is applied. */
  syncedRevision: number;
  /** Documents with a lower revision may be missing. Null if none is. */
  gapBelow: number | null;
}

export const EMPTY_SNAPSHOT: CollectionSnapshot<never> = {
  documents: [],
  syncedRevision: 0,
  gapBelow: null,
};

export function createSnapshotSchema<Document>(
  schema: Schema<Document>,
): Schema<CollectionSnapshot<Document>> {
  return z.object({
    documents: z.array(schema),
    syncedRevision: countSchema,
    gapBelow: countSchema.nullable(),
  });
}

/** Keeps the highest revision of each document, highest first. */
export function mergeDocuments<Document extends RevisedDocument>(
  knownDocuments: readonly Document[],
  newDocuments: readonly Document[],
): Document[] {
  const documentsById = new Map(knownDocuments.map((document) => [document.id, document]));
  for (const document of newDocuments) {
    const knownRevision = documentsById.get(document.id)?.revision ?? 0;
    if (document.revision > knownRevision) documentsById.set(document.id, document);
  }
  return [...documentsById.values()].sort((first, second) => second.revision - first.revision);
}

/** Takes `documents` after the write at `revision`. If no other write came before it, no sync is needed. */
export function applyKnownWrite<Document>(
  snapshot: CollectionSnapshot<Document>,
  documents: Document[],
  revision: number,
): CollectionSnapshot<Document> {
  const isNextWrite = revision === snapshot.syncedRevision + 1;
  return {
    ...snapshot,
    documents,
    syncedRevision: isNextWrite ? revision : snapshot.syncedRevision,
  };
}

/** The newest documents, up to the first that may be missing. */
export function getContiguousDocuments<Document extends RevisedDocument>({
  documents,
  gapBelow,
}: CollectionSnapshot<Document>): Document[] {
  return documents.filter(({ revision }) => revision >= (gapBelow ?? 0));
}

// Documents are immutable, so each is serialized for measurement only once.
const byteCounts = new WeakMap<object, number>();

export function countBytes(documents: readonly object[]): number {
  return documents.reduce((sum: number, document) => {
    const byteCount = byteCounts.get(document) ?? countUtf8Bytes(JSON.stringify(document));
    byteCounts.set(document, byteCount);
    return sum + byteCount;
  }, 0);
}

/** Keeps `pinnedDocument`, and as many of the newest documents as fit into `budgetBytes`. */
export function trimSnapshot<Document extends RevisedDocument>(
  snapshot: CollectionSnapshot<Document>,
  budgetBytes: number,
  pinnedDocument?: Document,
): CollectionSnapshot<Document> {
  const pinnedDocuments = pinnedDocument ? [pinnedDocument] : [];
  let usedBytes = countBytes(pinnedDocuments);
  for (const [index, document] of snapshot.documents.entries()) {
    if (document === pinnedDocument) continue;
    usedBytes += countBytes([document]);
    if (usedBytes > budgetBytes) {
      return {
        syncedRevision: snapshot.syncedRevision,
        documents: mergeDocuments(snapshot.documents.slice(0, index), pinnedDocuments),
        gapBelow: Math.max(snapshot.gapBelow ?? 0, document.revision + 1),
      };
    }
  }
  return snapshot;
}
