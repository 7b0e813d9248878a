import { z } from 'zod/v3';

import { QUESTIONS_PER_ROUND } from './prompt';
import { idSchema } from '../shared/primitives';
import { createOptionalTextSchema, createRequiredTextSchema, normalizeInput } from '../shared/text';
import { createIssue } from '../shared/validation';

export const MIN_CHOICE_COUNT = 2;
export const MAX_CHOICE_COUNT = 4;
export const CHOICE_MAX_LENGTH = 80;
export const QUIZ_NOTE_MAX_LENGTH = 300;

/** The `correctIndex` of a question in which no choice is marked yet. */
export const NO_CORRECT_INDEX = -1;

const questionInputSchema = z
  .object({
    choices: z
      .array(createRequiredTextSchema(CHOICE_MAX_LENGTH))
      .min(MIN_CHOICE_COUNT)
      .max(MAX_CHOICE_COUNT),
    correctIndex: z.number().int(),
    note: createOptionalTextSchema(QUIZ_NOTE_MAX_LENGTH),
  })
  .superRefine(({ choices, correctIndex }, context) => {
    const normalizedChoices = choices.map(normalizeInput);
    normalizedChoices.forEach((choice, index) => {
      if (choice !== '' && normalizedChoices.indexOf(choice) < index) {
        context.addIssue({ ...createIssue('duplicateChoice'), path: ['choices', index] });
      }
    });
    if (choices[correctIndex] === undefined) {
      context.addIssue({ ...createIssue('correctChoiceRequired'), path: ['correctIndex'] });
    }
  });
export type QuestionInput = z.infer<typeof questionInputSchema>;

/** One question per prompt, in the round's order. */
export const quizFormSchema = z.object({
  questions: z.array(questionInputSchema).length(QUESTIONS_PER_ROUND),
});
export type QuizFormValues = z.input<typeof quizFormSchema>;

export const quizDraftSchema = z.object({
  roundId: idSchema,
  questions: z.array(
    z.object({ choices: z.array(z.string()), correctIndex: z.number(), note: z.string() }),
  ),
});
export type QuizDraft = z.infer<typeof quizDraftSchema>;

export function removeChoice(question: QuestionInput, removedIndex: number): QuestionInput {
  const keptIndexes = [...question.choices.keys()].filter((index) => index !== removedIndex);
  return {
    ...question,
    choices: question.choices.filter((_, index) => index !== removedIndex),
    correctIndex: keptIndexes.indexOf(question.correctIndex),
  };
}
