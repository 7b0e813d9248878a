import type { Couple } from '@/domain/couple/couple';
import type { QuizQuestion } from '@/domain/quiz/question';
import type { QuestionInput } from '@/domain/quiz/questionInput';
import type { QuizRound } from '@/domain/quiz/round';
import { RefusalError } from '@/domain/refusal';
import { incrementRevision } from '@/domain/shared/revision';
import { isEqual, shuffle, zip } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { getQuestionsPath, readQuestions } from './privateDocuments';
import { getRoundPath, readRound } from './roundDocument';
import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { updateDocument, writeDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Shuffles the choices, because authors tend to type the correct one first. */
function createQuestion(input: QuestionInput, promptId: string, authorId: string): QuizQuestion {
  const choices = shuffle(input.choices);
  const correctIndex = choices.findIndex((choice) => choice === input.choices[input.correctIndex]);
  return { authorId, promptId, choices, correctIndex, note: input.note || null };
}

function getUnorderedContent({ choices, correctIndex, note }: QuizQuestion): unknown {
  return { choices: [...choices].sort(), correctChoice: choices[correctIndex], note };
}

function finishWriting(
  transaction: Transaction,
  couple: Couple,
  roundId: string,
  authorId: string,
): Couple {
  const isFirstAuthor = couple.openQuizRound?.finishedIds.length === 0;
  if (isFirstAuthor) {
    return {
      ...couple,
      openQuizRound: { id: roundId, status: 'writing', finishedIds: [authorId] },
    };
  }
  const quizRoundsRevision = incrementRevision(couple.quizRoundsRevision);
  updateDocument<QuizRound>(transaction, getRoundPath({ coupleId: couple.id, roundId }), {
    status: 'answering',
    revision: quizRoundsRevision.revision,
  });
  return {
    ...couple,
    openQuizRound: { id: roundId, status: 'answering', finishedIds: [] },
    quizRoundsRevision,
  };
}

export const submitQuizQuestions = defineCallable('submitQuizQuestions', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const [round, storedQuestions] = await Promise.all([
      readRound(transaction, request),
      readQuestions(transaction, request, caller.id),
    ]);
    if (!round || couple.openQuizRound?.id !== round.id) throw new RefusalError('roundClosed');

    const questions = zip(request.questions, round.promptIds).map(([input, promptId]) =>
      createQuestion(input, promptId, caller.id),
    );
    if (storedQuestions.length > 0) {
      const isRetry = isEqual(
        storedQuestions.map(getUnorderedContent),
        questions.map(getUnorderedContent),
      );
      if (!isRetry) throw new RefusalError('alreadySubmitted');
      return { couple };
    }
    writeDocument(transaction, getQuestionsPath(request, caller.id), { questions });
    return {
      couple: writeCouple(transaction, finishWriting(transaction, couple, round.id, caller.id)),
    };
  }),
);
