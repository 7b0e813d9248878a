import { getPartnerId, type Couple } from '@/domain/couple/couple';
import { findAnswer, redactQuestions, type QuizAnswer } from '@/domain/quiz/question';
import { RefusalError } from '@/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';

import { closeOpenRound } from './closeRound';
import { readGuesserQuiz, type GuesserQuiz } from './guesserQuiz';
import { getAnswersPath } from './privateDocuments';
import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { writeDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Stores a guesser's answers, and finishes the round if they were the last ones missing. */
async function recordAnswers(
  transaction: Transaction,
  couple: Couple,
  { roundId, guesserId, questions, answers }: GuesserQuiz & { roundId: string; guesserId: string },
): Promise<Couple> {
  const partnerId = getPartnerId(couple, guesserId);
  const isGuesserFinished = answers.length === questions.length;

  if (isGuesserFinished && couple.openQuizRound?.finishedIds.includes(partnerId)) {
    const partnerQuiz = await readGuesserQuiz(transaction, couple, roundId, partnerId);
    const nextCouple = closeOpenRound(transaction, couple, {
      status: 'done',
      questions: [...questions, ...partnerQuiz.questions],
      answers: [...answers, ...partnerQuiz.answers],
    });
    return writeCouple(transaction, { ...nextCouple, lastDoneQuizRoundId: roundId });
  }

  writeDocument(transaction, getAnswersPath({ coupleId: couple.id, roundId }, guesserId), {
    answers,
  });
  if (!isGuesserFinished) return couple;
  return writeCouple(transaction, {
    ...couple,
    openQuizRound: { id: roundId, status: 'answering', finishedIds: [guesserId] },
  });
}

export const answerQuizQuestion = defineCallable('answerQuizQuestion', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const { roundId, authorId, promptId, chosenIndex } = request;
    if (authorId === caller.id) throw new RefusalError('ownQuestion');
    const { questions, answers } = await readGuesserQuiz(transaction, couple, roundId, caller.id);
    const question = questions.find(
      (candidate) => candidate.authorId === authorId && candidate.promptId === promptId,
    );
    if (!question || chosenIndex >= question.choices.length)
      throw new RefusalError('invalidRequest');

    const lockedAnswer = findAnswer(answers, question);
    if (lockedAnswer) {
      if (lockedAnswer.chosenIndex !== chosenIndex) throw new RefusalError('answerLocked');
      return { couple, questions: redactQuestions(questions, answers) };
    }

    const answer: QuizAnswer = {
      answererId: caller.id,
      promptId,
      chosenIndex,
      correct: chosenIndex === question.correctIndex,
      answeredAt: Date.now(),
    };
    const quiz = { roundId, guesserId: caller.id, questions, answers: [...answers, answer] };
    return {
      couple: await recordAnswers(transaction, couple, quiz),
      questions: redactQuestions(questions, quiz.answers),
    };
  }),
);
