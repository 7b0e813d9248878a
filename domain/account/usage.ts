import { z } from 'zod/v3';

import { countSchema, timestampSchema } from '../shared/primitives';
import { DAY_MS, JAPAN_UTC_OFFSET_MS } from '../shared/time';

/** A user's counts against the daily limits. The day is Japan's. */
export const usageSchema = z.object({
  resetsAt: timestampSchema,
  inviteCount: countSchema,
  /** Succeeded suggestions. */
  suggestionCount: countSchema,
  /** Model calls, whatever their result. */
  attemptCount: countSchema,
  /** Deadlines of the model calls in progress, keyed by request id. */
  reservations: z.record(timestampSchema),
});
export type Usage = z.infer<typeof usageSchema>;

/** The next midnight in Japan. */
export function getUsageResetTime(now: number): number {
  return (Math.floor((now + JAPAN_UTC_OFFSET_MS) / DAY_MS) + 1) * DAY_MS - JAPAN_UTC_OFFSET_MS;
}

export function getCurrentUsage(storedUsage: Usage | null, now: number): Usage {
  if (storedUsage && now < storedUsage.resetsAt) return storedUsage;
  return {
    resetsAt: getUsageResetTime(now),
    inviteCount: 0,
    suggestionCount: 0,
    attemptCount: 0,
    reservations: {},
  };
}
