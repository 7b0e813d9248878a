import { z } from 'zod/v3';

import { MAX_RULE_COUNT, submittedAnswersSchema } from './answerValidation';
import { householdSchema } from './household';
import { commentSchema, ruleProposalSchema } from './proposal';
import { coupleReplySchema, coupleRequestSchema } from '../couple/couple';
import type { CallableTable } from '../shared/callable';
import { countSchema, idSchema } from '../shared/primitives';

const proposalRequestSchema = coupleRequestSchema.extend({ proposalId: idSchema });
const proposalReplySchema = coupleReplySchema.extend({ proposal: ruleProposalSchema });
export type ProposalRequest = z.infer<typeof proposalRequestSchema>;
export type ProposalReply = z.infer<typeof proposalReplySchema>;

export const rulesCallables = {
  submitProposal: {
    request: proposalRequestSchema.extend({
      baseVersionNo: countSchema,
      household: householdSchema,
      items: submittedAnswersSchema,
      skippedQuestionIds: z.array(idSchema).max(MAX_RULE_COUNT),
      message: commentSchema,
      counterToId: idSchema.nullable(),
    }),
    reply: proposalReplySchema,
    refusals: ['proposalPending', 'noItems', 'noChanges', 'requiredUnanswered'],
  },
  approveProposal: {
    request: proposalRequestSchema,
    reply: proposalReplySchema,
    refusals: ['proposalNotPending', 'notReviewer', 'proposalSuperseded'],
  },
  rejectProposal: {
    request: proposalRequestSchema.extend({ reason: commentSchema }),
    reply: proposalReplySchema,
    refusals: ['proposalNotPending', 'notReviewer'],
  },
  withdrawProposal: {
    request: proposalRequestSchema,
    reply: proposalReplySchema,
    refusals: ['proposalNotPending', 'notProposer'],
  },
} as const satisfies CallableTable;
