import { countSchema } from '../shared/primitives';
import { collectionRevisionSchema } from '../shared/revision';

export const rulesCoupleFields = {
  activeVersionNo: countSchema.default(0),
  ruleProposalsRevision: collectionRevisionSchema,
};
