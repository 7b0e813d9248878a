import { z } from 'zod/v3';

import { isBlankAnswer, trimAnswer } from './answerValidation';
import { buildItem, sortItems } from './buildItems';
import type { Household } from './household';
import { indexByKey, type RuleAnswer, type RuleItem } from './item';
import {
  isSameRuleSet,
  ruleSetSchema,
  type RuleProposal,
  type RuleSet,
  type RuleVersion,
} from './proposal';
import { countSchema, idSchema } from '../shared/primitives';

export const ruleDraftSchema = ruleSetSchema.extend({
  baseVersionNo: countSchema,
  /** A copy of version `baseVersionNo`, so that merging needs no history. Null for version 0. */
  base: ruleSetSchema.nullable(),
  message: z.string(),
  counterToId: idSchema.nullable(),
  /** The proposal id under which exactly this content was sent. Any edit resets it. */
  submissionId: idSchema.nullable(),
});
export type RuleDraft = z.infer<typeof ruleDraftSchema>;

/** What the question cards edit, in a rule draft or a questionnaire. */
export type AnswerSet = Pick<RuleSet, 'items' | 'skippedQuestionIds'>;

function pickRuleSet({ household, items, skippedQuestionIds }: RuleSet): RuleSet {
  return { household, items, skippedQuestionIds };
}

export function createDraft(content: RuleSet, baseVersion: RuleVersion | null): RuleDraft {
  return {
    ...pickRuleSet(content),
    baseVersionNo: baseVersion?.versionNo ?? 0,
    base: baseVersion && pickRuleSet(baseVersion),
    message: '',
    counterToId: null,
    submissionId: null,
  };
}

export function createFirstDraft(household: Household): RuleDraft {
  return createDraft({ household, items: [], skippedQuestionIds: [] }, null);
}

/** Opens `proposal` for editing. While it is pending, the draft is a counter-proposal to it. */
export function createDraftFromProposal(
  proposal: RuleProposal,
  baseVersion: RuleVersion | null,
): RuleDraft {
  const counterToId = proposal.status === 'pending' ? proposal.id : null;
  return { ...createDraft(proposal, baseVersion), counterToId };
}

export function unskipQuestion<Answers extends AnswerSet>(
  answers: Answers,
  questionId: string,
): Answers {
  return {
    ...answers,
    skippedQuestionIds: answers.skippedQuestionIds.filter((id) => id !== questionId),
  };
}

/** Adds or replaces the item with `answer.key`, which also ends a skip of that question. */
export function setAnswer<Answers extends AnswerSet>(
  answers: Answers,
  answer: RuleAnswer,
  agreedItems: readonly RuleItem[] = [],
): Answers {
  const hasKey = ({ key }: RuleAnswer): boolean => key === answer.key;
  const newItem = buildItem(answer, agreedItems.find(hasKey) ?? answers.items.find(hasKey));
  return {
    ...unskipQuestion(answers, answer.key),
    items: answers.items.some(hasKey)
      ? answers.items.map((item) => (hasKey(item) ? newItem : item))
      : [...answers.items, newItem],
  };
}

export function removeItems<Answers extends AnswerSet>(
  answers: Answers,
  keys: readonly string[],
): Answers {
  return { ...answers, items: answers.items.filter(({ key }) => !keys.includes(key)) };
}

export function skipQuestions<Answers extends AnswerSet>(
  answers: Answers,
  questionIds: readonly string[],
): Answers {
  const skippedQuestionIds = [...new Set([...answers.skippedQuestionIds, ...questionIds])];
  return { ...removeItems(answers, questionIds), skippedQuestionIds };
}

/** The items as they are submitted: trimmed, sorted and without blank ones. */
export function finalizeItems(items: readonly RuleItem[]): RuleItem[] {
  return sortItems(items.filter((item) => !isBlankAnswer(item)).map(trimAnswer));
}

export function finalizeRuleSet(ruleSet: RuleSet): RuleSet {
  return { ...pickRuleSet(ruleSet), items: finalizeItems(ruleSet.items) };
}

export function hasUnsentChanges(draft: RuleDraft): boolean {
  const content = finalizeRuleSet(draft);
  return draft.base ? !isSameRuleSet(content, draft.base) : content.items.length > 0;
}

/** Puts `answers` into `draft`. A skip applies only to a question that the draft has not answered. */
export function addAnswers(draft: RuleDraft, answers: AnswerSet): RuleDraft {
  const answeredDraft = finalizeItems(answers.items).reduce(
    (content, item) => setAnswer(content, item, draft.base?.items),
    draft,
  );
  const itemsByKey = indexByKey(answeredDraft.items);
  return skipQuestions(
    answeredDraft,
    answers.skippedQuestionIds.filter((id) => !itemsByKey.has(id)),
  );
}
