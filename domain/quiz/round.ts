import { z } from 'zod/v3';

import { quizPromptSchema } from './prompt';
import { quizAnswerSchema, quizQuestionSchema } from './question';
import { coupleIdSchema } from '../couple/coupleId';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';

export const quizRoundSchema = z.object({
  id: idSchema,
  coupleId: coupleIdSchema,
  promptIds: z.array(idSchema),
  prompts: z.array(quizPromptSchema),
  status: z.enum(['writing', 'answering', 'done', 'cancelled']),
  /** Both members' questions and answers. Empty until the round is done. */
  questions: z.array(quizQuestionSchema),
  answers: z.array(quizAnswerSchema),
  createdAt: timestampSchema,
  revision: countSchema,
});
export type QuizRound = z.infer<typeof quizRoundSchema>;

/** Null if the member's answers were deleted with their account. */
export function getScore(round: QuizRound, memberId: string): number | null {
  const answers = round.answers.filter(({ answererId }) => answererId === memberId);
  return answers.length === 0 ? null : answers.filter(({ correct }) => correct).length;
}
