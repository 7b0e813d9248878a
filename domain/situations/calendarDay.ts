import dayjs from 'dayjs';

import { getDayAtOffset, HOUR_MS } from '../shared/time';

/** The device's calendar day at `time`, as `YYYY-MM-DD`. */
export function getLocalDay(time: number | Date): string {
  return dayjs(time).format('YYYY-MM-DD');
}

/** The day at UTC−12. The server accepts it as "today", since it is still today for someone. */
export function getEarliestCurrentDay(now: number): string {
  return getDayAtOffset(now, -12 * HOUR_MS);
}
