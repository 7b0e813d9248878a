import { redactQuestions } from '@/domain/quiz/question';

import { readGuesserQuiz } from './guesserQuiz';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const getPartnerQuiz = defineCallable('getPartnerQuiz', ({ coupleId, roundId }, caller) =>
  runCoupleTransaction(coupleId, caller.id, async (transaction, couple) => {
    const { questions, answers } = await readGuesserQuiz(transaction, couple, roundId, caller.id);
    return { questions: redactQuestions(questions, answers) };
  }),
);
