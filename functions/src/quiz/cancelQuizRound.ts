import { RefusalError } from '@/domain/refusal';

import { cancelOpenRound } from './closeRound';
import { readRound } from './roundDocument';
import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const cancelQuizRound = defineCallable('cancelQuizRound', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    if (couple.openQuizRound?.id === request.roundId) {
      return { couple: writeCouple(transaction, cancelOpenRound(transaction, couple)) };
    }
    const round = await readRound(transaction, request);
    if (round?.status !== 'cancelled') throw new RefusalError('roundClosed');
    return { couple };
  }),
);
