import type { CallableTable } from '../shared/callable';
import { coupleReplySchema, coupleRequestSchema } from './couple';

export const coupleCallables = {
  unlinkCouple: { request: coupleRequestSchema, reply: coupleReplySchema, refusals: [] },
} as const satisfies CallableTable;
