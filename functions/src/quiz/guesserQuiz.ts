import { type Couple, getPartnerId } from '@/domain/couple/couple';
import type { QuizRound } from '@/domain/quiz/round';
import { RefusalError } from '@/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';

import { readAnswers, readQuestions } from './privateDocuments';
import { readRound } from './roundDocument';

/** The questions that one member guesses, with that member's answers so far. */
export type GuesserQuiz = Pick<QuizRound, 'questions' | 'answers'>;

export async function readGuesserQuiz(
  transaction: Transaction,
  couple: Couple,
  roundId: string,
  guesserId: string,
): Promise<GuesserQuiz> {
  const request = { coupleId: couple.id, roundId };
  if (couple.openQuizRound?.id === roundId) {
    if (couple.openQuizRound.status !== 'answering') throw new RefusalError('roundNotAnswering');
    const [questions, answers] = await Promise.all([
      readQuestions(transaction, request, getPartnerId(couple, guesserId)),
      readAnswers(transaction, request, guesserId),
    ]);
    return { questions, answers };
  }
  const round = await readRound(transaction, request);
  if (round?.status !== 'done') throw new RefusalError('roundClosed');
  return {
    questions: round.questions.filter(({ authorId }) => authorId !== guesserId),
    answers: round.answers.filter(({ answererId }) => answererId === guesserId),
  };
}
