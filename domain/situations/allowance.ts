import type { Usage } from '../account/usage';
import { RefusalError } from '../refusal';
import { getRequestDeadline, type SituationRequest } from './request';

const DAILY_SUGGESTION_LIMIT = 20;
const DAILY_ATTEMPT_LIMIT = 40;

/** Counts `request` against today's allowance before the model is called, or refuses. */
export function reserveAllowance(
  usage: Usage,
  request: Pick<SituationRequest, 'id' | 'createdAt'>,
): Usage {
  // A reservation past its deadline belongs to a function that died, and is refunded.
  const reservations = Object.entries(usage.reservations).filter(
    ([, deadline]) => deadline > request.createdAt,
  );
  if (
    usage.suggestionCount + reservations.length >= DAILY_SUGGESTION_LIMIT ||
    usage.attemptCount >= DAILY_ATTEMPT_LIMIT
  ) {
    throw new RefusalError('suggestionLimit');
  }
  return {
    ...usage,
    attemptCount: usage.attemptCount + 1,
    reservations: {
      ...Object.fromEntries(reservations),
      [request.id]: getRequestDeadline(request),
    },
  };
}

/** Ends the reservation of `requestId`. A failure is refunded. */
export function settleAllowance(usage: Usage, requestId: string, hasSucceeded: boolean): Usage {
  const { [requestId]: deadline, ...reservations } = usage.reservations;
  // A request reserved before midnight has no reservation today, and does not count today.
  const isCharged = hasSucceeded && deadline !== undefined;
  return { ...usage, reservations, suggestionCount: usage.suggestionCount + (isCharged ? 1 : 0) };
}
