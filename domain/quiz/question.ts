import { z } from 'zod/v3';

import { countSchema, idSchema, timestampSchema } from '../shared/primitives';

export const quizQuestionSchema = z.object({
  authorId: idSchema,
  promptId: idSchema,
  choices: z.array(z.string()),
  correctIndex: countSchema,
  note: z.string().nullable(),
});
export type QuizQuestion = z.infer<typeof quizQuestionSchema>;

export const quizAnswerSchema = z.object({
  answererId: idSchema,
  promptId: idSchema,
  chosenIndex: countSchema,
  correct: z.boolean(),
  answeredAt: timestampSchema,
});
export type QuizAnswer = z.infer<typeof quizAnswerSchema>;

/** A question as its guesser may see it: no note, and `correctIndex` only once answered. */
export const partnerQuestionSchema = z.object({
  promptId: idSchema,
  choices: z.array(z.string()),
  result: z.object({ chosenIndex: countSchema, correctIndex: countSchema }).nullable(),
});
export type PartnerQuestion = z.infer<typeof partnerQuestionSchema>;

export function findAnswer(
  answers: readonly QuizAnswer[],
  question: QuizQuestion,
): QuizAnswer | undefined {
  return answers.find(
    ({ promptId, answererId }) =>
      promptId === question.promptId && answererId !== question.authorId,
  );
}

export function redactQuestions(
  questions: readonly QuizQuestion[],
  answers: readonly QuizAnswer[],
): PartnerQuestion[] {
  return questions.map((question) => {
    const { promptId, choices, correctIndex } = question;
    const answer = findAnswer(answers, question);
    const result = answer ? { chosenIndex: answer.chosenIndex, correctIndex } : null;
    return { promptId, choices, result };
  });
}
