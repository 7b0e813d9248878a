import { z } from 'zod/v3';

export const FUNCTIONS_REGION = 'asia-northeast1';

/** Reasons that any callable may give, in addition to its own `refusals`. */
export const COMMON_REFUSALS = [
  'signedOut',
  'invalidRequest',
  'requestTooLarge',
  'profileMissing',
  'notLinked',
  'idConflict',
  'contention',
] as const;

export interface CallableDefinition {
  request: z.ZodTypeAny;
  reply: z.ZodTypeAny;
  refusals: readonly string[];
  /** How long the app waits for the reply, where its default is too short. */
  timeoutMs?: number;
}

export type CallableTable = Record<string, CallableDefinition>;

/** A request or reply without fields. */
export const emptySchema = z.object({});
