import { z } from 'zod/v3';

import { idSchema } from '../shared/primitives';
import { collectionRevisionSchema } from '../shared/revision';

const openRoundSchema = z.object({
  id: idSchema,
  status: z.enum(['writing', 'answering']),
  /** The members who have finished the step that `status` names. */
  finishedIds: z.array(idSchema),
});

export const quizCoupleFields = {
  openQuizRound: openRoundSchema.nullable().default(null),
  lastDoneQuizRoundId: idSchema.nullable().default(null),
  usedQuizPromptIds: z.array(idSchema).default([]),
  quizRoundsRevision: collectionRevisionSchema,
};
