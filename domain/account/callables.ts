import { z } from 'zod/v3';

import { blockSchema, outgoingInviteSchema } from '../invites/invite';
import { quizAnswerSchema, quizQuestionSchema } from '../quiz/question';
import { ruleItemSchema } from '../rules/item';
import { emptySchema, type CallableTable } from '../shared/callable';

export const accountCallables = {
  deleteAccount: { request: emptySchema, reply: emptySchema, refusals: ['recentSignInRequired'] },
  /** For the data export: the caller's own records that the app does not sync. */
  getPrivateRecords: {
    request: emptySchema,
    reply: z.object({
      sentInvites: z.array(outgoingInviteSchema),
      blocks: z.array(blockSchema),
      openQuizQuestions: z.array(quizQuestionSchema),
      openQuizAnswers: z.array(quizAnswerSchema),
      unrevealedAnswers: z.array(ruleItemSchema),
    }),
    refusals: [],
  },
} as const satisfies CallableTable;
