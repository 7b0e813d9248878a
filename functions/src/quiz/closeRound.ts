import type { Couple } from '@/domain/couple/couple';
import type { QuizRound } from '@/domain/quiz/round';
import { incrementRevision } from '@/domain/shared/revision';
import type { Transaction } from 'firebase-admin/firestore';

import { getAnswersPath, getQuestionsPath } from './privateDocuments';
import { getRoundPath } from './roundDocument';
import { deleteDocument, updateDocument } from '../shared/database';

type RoundOutcome = Pick<QuizRound, 'questions' | 'answers'> & { status: 'done' | 'cancelled' };

/** Deletes the private documents. Returns the changed couple, which the caller must write. */
export function closeOpenRound(
  transaction: Transaction,
  couple: Couple,
  outcome: RoundOutcome,
): Couple {
  if (!couple.openQuizRound) return couple;
  const round = { coupleId: couple.id, roundId: couple.openQuizRound.id };
  const quizRoundsRevision = incrementRevision(couple.quizRoundsRevision);
  updateDocument<QuizRound>(transaction, getRoundPath(round), {
    ...outcome,
    revision: quizRoundsRevision.revision,
  });
  for (const memberId of couple.memberIds) {
    deleteDocument(transaction, getQuestionsPath(round, memberId));
    deleteDocument(transaction, getAnswersPath(round, memberId));
  }
  return { ...couple, openQuizRound: null, quizRoundsRevision };
}

export function cancelOpenRound(transaction: Transaction, couple: Couple): Couple {
  return closeOpenRound(transaction, couple, { status: 'cancelled', questions: [], answers: [] });
}
