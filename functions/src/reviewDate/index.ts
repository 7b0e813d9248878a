import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const markReviewed = defineCallable('markReviewed', ({ coupleId, lastReviewedAt }, caller) =>
  runCoupleTransaction(coupleId, caller.id, (transaction, couple) => {
    if (couple.lastReviewedAt !== lastReviewedAt) return { couple };
    return { couple: writeCouple(transaction, { ...couple, lastReviewedAt: Date.now() }) };
  }),
);
