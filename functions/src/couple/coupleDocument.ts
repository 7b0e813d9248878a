import type { Transaction } from 'firebase-admin/firestore';

import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';

import { getDatabase, readDocument } from '../shared/database';

export function readCouple(transaction: Transaction, coupleId: string): Promise<Couple | null> {
  return readDocument(transaction, paths.couple(coupleId), coupleSchema);
}

/** Writes `couple` with the next `revision` and returns what was written. */
export function writeCouple(transaction: Transaction, couple: Couple): Couple {
  const nextCouple = { ...couple, revision: couple.revision + 1 };
  transaction.set(getDatabase().doc(paths.couple(couple.id)), nextCouple);
  return nextCouple;
}

/** Runs `operation` in a transaction, provided that `memberId` is in the active couple `coupleId`. */
export function runCoupleTransaction<Result>(
  coupleId: string,
  memberId: string,
  operation: (transaction: Transaction, couple: Couple) => Result | Promise<Result>,
): Promise<Result> {
  return getDatabase().runTransaction(async (transaction) => {
    // Checked before the read, so that a stranger cannot lock another couple's document.
    if (!coupleId.split('_').includes(memberId)) throw new RefusalError('notLinked');
    const couple = await readCouple(transaction, coupleId);
    if (couple?.status !== 'active') throw new RefusalError('notLinked');
    return operation(transaction, couple);
  });
}
