import dayjs from 'dayjs';

import type { Couple } from '../couple/couple';
import type { RuleAnswer } from '../rules/item';

const REVIEW_QUESTION_ID = 'review-interval';
const MONTHS_BY_OPTION_ID: Record<string, number> = { quarterly: 3, 'twice-yearly': 6, yearly: 12 };

export function getReviewIntervalMonths(items: readonly RuleAnswer[]): number | null {
  const optionId = items.find(({ key }) => key === REVIEW_QUESTION_ID)?.optionId;
  return MONTHS_BY_OPTION_ID[optionId ?? ''] ?? null;
}

/** The start of the local day on which the next review is due. */
export function getNextReviewAt({
  lastReviewedAt,
  reviewIntervalMonths,
}: Pick<Couple, 'lastReviewedAt' | 'reviewIntervalMonths'>): number | null {
  if (lastReviewedAt === null || reviewIntervalMonths === null) return null;
  return dayjs(lastReviewedAt).add(reviewIntervalMonths, 'month').startOf('day').valueOf();
}
