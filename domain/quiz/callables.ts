import { z } from 'zod/v3';

import { partnerQuestionSchema } from './question';
import { quizFormSchema } from './questionInput';
import { quizRoundSchema } from './round';
import { coupleReplySchema, coupleRequestSchema } from '../couple/couple';
import type { CallableTable } from '../shared/callable';
import { countSchema, idSchema } from '../shared/primitives';

const roundRequestSchema = coupleRequestSchema.extend({ roundId: idSchema });
export type RoundRequest = z.infer<typeof roundRequestSchema>;

const partnerQuizSchema = z.object({ questions: z.array(partnerQuestionSchema) });

export const quizCallables = {
  startQuizRound: {
    request: roundRequestSchema,
    reply: coupleReplySchema.extend({ round: quizRoundSchema }),
    refusals: ['roundOpen'],
  },
  submitQuizQuestions: {
    request: roundRequestSchema.merge(quizFormSchema),
    reply: coupleReplySchema,
    refusals: ['roundClosed', 'alreadySubmitted'],
  },
  getPartnerQuiz: {
    request: roundRequestSchema,
    reply: partnerQuizSchema,
    refusals: ['roundClosed', 'roundNotAnswering'],
  },
  answerQuizQuestion: {
    request: roundRequestSchema.extend({
      authorId: idSchema,
      promptId: idSchema,
      chosenIndex: countSchema,
    }),
    reply: coupleReplySchema.merge(partnerQuizSchema),
    refusals: ['roundClosed', 'roundNotAnswering', 'ownQuestion', 'answerLocked'],
  },
  cancelQuizRound: {
    request: roundRequestSchema,
    reply: coupleReplySchema,
    refusals: ['roundClosed'],
  },
} as const satisfies CallableTable;
