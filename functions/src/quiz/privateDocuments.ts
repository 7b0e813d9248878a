import { paths } from '@/domain/paths';
import type { RoundRequest } from '@/domain/quiz/callables';
import type { QuizAnswer, QuizQuestion } from '@/domain/quiz/question';
import { quizRoundSchema } from '@/domain/quiz/round';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument } from '../shared/database';

// While a round is open, each member has one server-only document of questions and one of answers.
const questionsDocumentSchema = quizRoundSchema.pick({ questions: true });
const answersDocumentSchema = quizRoundSchema.pick({ answers: true });

export function getQuestionsPath({ coupleId, roundId }: RoundRequest, authorId: string): string {
  return `${paths.quizQuestions(coupleId, roundId)}/${authorId}`;
}

export function getAnswersPath({ coupleId, roundId }: RoundRequest, answererId: string): string {
  return `${paths.quizAnswers(coupleId, roundId)}/${answererId}`;
}

export async function readQuestions(
  transaction: Transaction,
  round: RoundRequest,
  authorId: string,
): Promise<QuizQuestion[]> {
  const path = getQuestionsPath(round, authorId);
  return (await readDocument(transaction, path, questionsDocumentSchema))?.questions ?? [];
}

export async function readAnswers(
  transaction: Transaction,
  round: RoundRequest,
  answererId: string,
): Promise<QuizAnswer[]> {
  const path = getAnswersPath(round, answererId);
  return (await readDocument(transaction, path, answersDocumentSchema))?.answers ?? [];
}
