import type { Schema } from '@/domain/shared/primitives';
import {
  getFirestore,
  type DocumentData,
  type Firestore,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { getAdminApp } from './adminApp';

const PAGE_SIZE = 200;

export function getDatabase(): Firestore {
  return getFirestore(getAdminApp());
}

/** Reads `path` in `transaction` and checks it against `schema`. Null if it does not exist. */
export async function readDocument<Document>(
  transaction: Transaction,
  path: string,
  schema: Schema<Document>,
): Promise<Document | null> {
  const snapshot = await transaction.get(getDatabase().doc(path));
  return snapshot.exists ? schema.parse(snapshot.data()) : null;
}

export function writeDocument(transaction: Transaction, path: string, document: object): void {
  transaction.set(getDatabase().doc(path), document);
}

export function updateDocument<Document extends DocumentData>(
  transaction: Transaction,
  path: string,
  changes: Partial<Document>,
): void {
  transaction.update<DocumentData, DocumentData>(getDatabase().doc(path), changes);
}

export function deleteDocument(transaction: Transaction, path: string): void {
  transaction.delete(getDatabase().doc(path));
}

/** Updates each result of `query` with the fields from `getChanges`, or deletes it on null. */
export async function rewriteDocuments(
  query: Query,
  getChanges: (data: unknown) => object | null,
): Promise<void> {
  let lastSnapshot: QueryDocumentSnapshot | undefined;
  do {
    const pageQuery = lastSnapshot ? query.startAfter(lastSnapshot) : query;
    const { docs: snapshots } = await pageQuery.limit(PAGE_SIZE).get();
    if (snapshots.length === 0) return;
    const batch = getDatabase().batch();
    for (const snapshot of snapshots) {
      const changes = getChanges(snapshot.data());
      if (changes) batch.update(snapshot.ref, { ...changes });
      else batch.delete(snapshot.ref);
    }
    await batch.commit();
    lastSnapshot = snapshots[PAGE_SIZE - 1];
  } while (lastSnapshot);
}

export function deleteDocuments(query: Query): Promise<void> {
  return rewriteDocuments(query, () => null);
}
