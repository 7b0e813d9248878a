import { getNextReviewAt } from '@/domain/reviewDate/reviewDate';

test('three months after November 30 is the last day of February', () => {
  const lastReviewedAt = new Date(2026, 10, 30, 21).getTime();
  expect(getNextReviewAt({ lastReviewedAt, reviewIntervalMonths: 3 })).toBe(
    new Date(2027, 1, 28).getTime(),
  );
});

test('rules without an interval have no review date', () => {
  expect(getNextReviewAt({ lastReviewedAt: 1, reviewIntervalMonths: null })).toBeNull();
});
