import fc from 'fast-check';

import { createCustomAnswer, SAMPLE_HOUSEHOLD } from '@/dev/seed/rules';
import { buildItems } from '@/domain/rules/buildItems';

fc.configureGlobal({ seed: 20270108, numRuns: 300 });

export const MEMBER_IDS = ['first', 'second'];

export function createVersion(answers, overrides = {}) {
  return {
    versionNo: 1,
    household: SAMPLE_HOUSEHOLD,
    items: buildItems(answers, MEMBER_IDS),
    skippedQuestionIds: [],
    proposerId: 'first',
    reviewerId: 'second',
    createdAt: Date.parse('2027-01-07T16:00:00Z'),
    decidedAt: Date.parse('2027-01-09T03:00:00Z'),
    fingerprint: '0123-4567-89AB-CDEF',
    ...overrides,
  };
}

/** A version with one custom rule per entry of `bodiesByKey`. */
export function createVersionOfBodies(bodiesByKey, overrides = {}) {
  const answers = Object.entries(bodiesByKey).map(([key, body]) =>
    createCustomAnswer('Title', body, { key }),
  );
  return createVersion(answers, overrides);
}

export function getBodiesByKey(items) {
  return Object.fromEntries(items.map(({ key, body }) => [key, body]));
}

/** Few keys and bodies, so that generated rule sets overlap often. */
export const bodiesByKeyArbitrary = fc.dictionary(
  fc.constantFrom('a', 'b', 'c', 'd', 'e'),
  fc.constantFrom('one', 'two', 'three'),
);
