import { createHash } from 'node:crypto';

import type { RuleProposal } from '@/domain/rules/proposal';

const HEX_DIGIT_COUNT = 16;

/** Hashes the agreed content. Members appear as ids, so a rename leaves the result unchanged. */
export function createFingerprint({ coupleId, household, items }: RuleProposal): string {
  // Arrays, because Firestore does not keep the key order of objects.
  const rules = items.map(
    ({ key, topic, optionId, memberId, title, body, translation, wording }) => [
      [key, topic, optionId, memberId, title, body],
      [translation?.language, translation?.title, translation?.body],
      [wording?.title.en, wording?.title.ja, wording?.clause?.en, wording?.clause?.ja],
    ],
  );
  return createHash('sha256')
    .update(JSON.stringify([coupleId, household.coupleKind, household.includesChildren, rules]))
    .digest('hex')
    .slice(0, HEX_DIGIT_COUNT)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$&-');
}
