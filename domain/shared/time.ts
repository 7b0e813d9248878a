export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const JAPAN_UTC_OFFSET_MS = 9 * HOUR_MS;

/** The calendar day at `timestamp` in the time zone `utcOffsetMs`, as `YYYY-MM-DD`. */
export function getDayAtOffset(timestamp: number, utcOffsetMs: number): string {
  return new Date(timestamp + utcOffsetMs).toISOString().slice(0, 10);
}
