import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';

import { getDatabase, readDocument, writeDocument } from '../shared/database';

export function readCouple(transaction: Transaction, coupleId: string): Promise<Couple | null> {
  return readDocument(transaction, paths.couple(coupleId), coupleSchema);
}

/** Refuses unless `memberId` is or was a member of the couple `coupleId`. */
export async function requireCouple(
  transaction: Transaction,
  coupleId: string,
  memberId: string,
): Promise<Couple> {
  // Membership is checked before the read, so that a stranger cannot lock the document.
  const isMember = coupleId.split('_').includes(memberId);
  const couple = isMember ? await readCouple(transaction, coupleId) : null;
  if (!couple) throw new RefusalError('notLinked');
  return couple;
}

/** Writes `couple` with the next `revision` and returns what was written. */
export function writeCouple(transaction: Transaction, couple: Couple): Couple {
  const nextCouple = { ...couple, revision: couple.revision + 1 };
  writeDocument(transaction, paths.couple(couple.id), nextCouple);
  return nextCouple;
}

/** Runs `operation` in a transaction, provided that `memberId` is in the active couple `coupleId`. */
export function runCoupleTransaction<Result>(
  coupleId: string,
  memberId: string,
  operation: (transaction: Transaction, couple: Couple) => Result | Promise<Result>,
): Promise<Result> {
  return getDatabase().runTransaction(async (transaction) => {
    const couple = await requireCouple(transaction, coupleId, memberId);
    if (couple.status !== 'active') throw new RefusalError('notLinked');
    return operation(transaction, couple);
  });
}
