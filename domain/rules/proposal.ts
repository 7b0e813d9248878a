import { z } from 'zod/v3';

import { householdSchema, isSameHousehold } from './household';
import { areSameAnswers, indexByKey, isSameAnswer, ruleItemSchema, type RuleItem } from './item';
import { coupleIdSchema } from '../couple/coupleId';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';
import { createOptionalTextSchema } from '../shared/text';

export const COMMENT_MAX_LENGTH = 300;

/** A proposal's message or a rejection's reason. */
export const commentSchema = createOptionalTextSchema(COMMENT_MAX_LENGTH);

export const ruleSetSchema = z.object({
  household: householdSchema,
  items: z.array(ruleItemSchema),
  skippedQuestionIds: z.array(idSchema),
});
export type RuleSet = z.infer<typeof ruleSetSchema>;

export const ruleProposalSchema = ruleSetSchema.extend({
  id: idSchema,
  coupleId: coupleIdSchema,
  proposerId: idSchema,
  reviewerId: idSchema,
  baseVersionNo: countSchema,
  message: z.string(),
  /** The proposal that this one rejected and replaced. */
  counterToId: idSchema.nullable(),
  /** The proposal that rejected and replaced this one. */
  counteredById: idSchema.nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'superseded', 'withdrawn']),
  rejectReason: z.string().nullable(),
  versionNo: countSchema.nullable(),
  fingerprint: z.string().nullable(),
  createdAt: timestampSchema,
  decidedAt: timestampSchema.nullable(),
  revision: countSchema,
});
export type RuleProposal = z.infer<typeof ruleProposalSchema>;

/** An approved proposal. */
export type RuleVersion = RuleProposal & {
  versionNo: number;
  fingerprint: string;
  decidedAt: number;
};

export function isVersion(proposal: RuleProposal): proposal is RuleVersion {
  return proposal.status === 'approved';
}

/** Skips are not rules, so they do not count as a difference. */
export function isSameRuleSet(first: RuleSet, second: RuleSet | null): boolean {
  return (
    second !== null &&
    isSameHousehold(first.household, second.household) &&
    areSameAnswers(first.items, second.items)
  );
}

/** Sets `sinceVersionNo`: kept from `previousItems` for an unchanged rule, else `versionNo`. */
export function stampItems(
  items: readonly RuleItem[],
  previousItems: readonly RuleItem[],
  versionNo: number,
): RuleItem[] {
  const previousItemsByKey = indexByKey(previousItems);
  return items.map((item) => {
    const previousItem = previousItemsByKey.get(item.key);
    const isUnchanged = previousItem && isSameAnswer(previousItem, item);
    return { ...item, sinceVersionNo: isUnchanged ? previousItem.sinceVersionNo : versionNo };
  });
}
