import { z } from 'zod/v3';

import { localizedTextSchema, type Language } from '../shared/language';
import { idSchema } from '../shared/primitives';

export const QUESTIONS_PER_ROUND = 5;

export const quizPromptSchema = z.object({
  id: idSchema,
  writerText: localizedTextSchema,
  /** `{name}` stands for the writer. */
  guesserText: localizedTextSchema,
});
export type QuizPrompt = z.infer<typeof quizPromptSchema>;

export function getGuesserText(prompt: QuizPrompt, language: Language, writerName: string): string {
  return prompt.guesserText[language].split('{name}').join(writerName);
}
