import { coupleReplySchema, coupleRequestSchema } from './couple';
import { userSchema } from '../account/user';
import type { CallableTable } from '../shared/callable';
import { timestampSchema } from '../shared/primitives';

export const coupleCallables = {
  unlinkCouple: {
    /** `linkedAt` identifies the link, so that a late retry cannot end a later relink. */
    request: coupleRequestSchema.extend({ linkedAt: timestampSchema }),
    reply: coupleReplySchema.extend({ user: userSchema }),
    refusals: [],
  },
} as const satisfies CallableTable;
