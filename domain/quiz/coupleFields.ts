import { collectionRevisionSchema } from '../shared/revision';

export const quizCoupleFields = {
  quizRoundsRevision: collectionRevisionSchema,
};
