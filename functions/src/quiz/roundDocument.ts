import { paths } from '@/domain/paths';
import type { RoundRequest } from '@/domain/quiz/callables';
import { quizRoundSchema, type QuizRound } from '@/domain/quiz/round';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../shared/database';

export function getRoundPath({ coupleId, roundId }: RoundRequest): string {
  return `${paths.quizRounds(coupleId)}/${roundId}`;
}

export function readRound(
  transaction: Transaction,
  request: RoundRequest,
): Promise<QuizRound | null> {
  return readDocument(transaction, getRoundPath(request), quizRoundSchema);
}
