import { z } from 'zod/v3';

import { countSchema, idSchema } from '../shared/primitives';
import { collectionRevisionSchema } from '../shared/revision';

export const rulesCoupleFields = {
  activeVersionNo: countSchema.default(0),
  activeVersionId: idSchema.nullable().default(null),
  pendingProposal: z.object({ id: idSchema, proposerId: idSchema }).nullable().default(null),
  ruleProposalsRevision: collectionRevisionSchema,
};
