import { z } from 'zod/v3';

import { topicSchema } from '../rules/topics';
import { idSchema } from '../shared/primitives';
import { collectionRevisionSchema } from '../shared/revision';

const questionnaireSummarySchema = z.object({
  id: idSchema,
  topic: topicSchema,
  status: z.enum(['open', 'revealed']),
  submittedIds: z.array(idSchema),
});
export type QuestionnaireSummary = z.infer<typeof questionnaireSummarySchema>;

export const questionnaireCoupleFields = {
  /** The latest questionnaire of each topic, unless it was cancelled. */
  questionnaires: z.array(questionnaireSummarySchema).default([]),
  questionnairesRevision: collectionRevisionSchema,
};
