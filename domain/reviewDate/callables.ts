import { coupleReplySchema, coupleRequestSchema } from '../couple/couple';
import type { CallableTable } from '../shared/callable';
import { timestampSchema } from '../shared/primitives';

export const reviewDateCallables = {
  markReviewed: {
    /** `lastReviewedAt` is the value that the caller saw; a retry finds it changed and is a no-op. */
    request: coupleRequestSchema.extend({ lastReviewedAt: timestampSchema }),
    reply: coupleReplySchema,
    refusals: [],
  },
} as const satisfies CallableTable;
