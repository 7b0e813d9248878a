import type { z } from 'zod/v3';

import { questionnaireSchema } from './questionnaire';
import { coupleReplySchema, coupleRequestSchema } from '../couple/couple';
import { submittedAnswersSchema } from '../rules/answerValidation';
import { householdSchema } from '../rules/household';
import { topicSchema } from '../rules/topics';
import type { CallableTable } from '../shared/callable';
import { idSchema } from '../shared/primitives';

const questionnaireRequestSchema = coupleRequestSchema.extend({ questionnaireId: idSchema });
const questionnaireReplySchema = coupleReplySchema.extend({ questionnaire: questionnaireSchema });
export type QuestionnaireRequest = z.infer<typeof questionnaireRequestSchema>;
export type QuestionnaireReply = z.infer<typeof questionnaireReplySchema>;

export const questionnaireCallables = {
  startQuestionnaire: {
    request: questionnaireRequestSchema.extend({ topic: topicSchema, household: householdSchema }),
    reply: questionnaireReplySchema,
    refusals: ['questionnaireOpen'],
  },
  submitQuestionnaire: {
    request: questionnaireRequestSchema.extend({ items: submittedAnswersSchema }),
    reply: questionnaireReplySchema,
    refusals: ['questionnaireClosed', 'alreadySubmitted'],
  },
  cancelQuestionnaire: {
    request: questionnaireRequestSchema,
    reply: coupleReplySchema,
    refusals: ['questionnaireClosed'],
  },
} as const satisfies CallableTable;
