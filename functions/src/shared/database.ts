import { initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore, type Transaction } from 'firebase-admin/firestore';

import type { Schema } from '@/domain/shared/primitives';

let database: Firestore | undefined;

/** Initializes on first use: function discovery loads this module without credentials. */
export function getDatabase(): Firestore {
  database ??= getFirestore(initializeApp());
  return database;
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
