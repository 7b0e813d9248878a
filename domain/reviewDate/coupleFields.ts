import { countSchema, timestampSchema } from '../shared/primitives';

export const reviewDateCoupleFields = {
  /** From the active version. Null if it sets no fixed interval. */
  reviewIntervalMonths: countSchema.nullable().default(null),
  /** The latest approval or "Still right for us". */
  lastReviewedAt: timestampSchema.nullable().default(null),
};
