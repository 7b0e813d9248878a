import { isValidAnswer, MAX_RULE_COUNT } from './answerValidation';
import { finalizeRuleSet, type RuleDraft } from './draft';
import { findOpenRequiredQuestion } from './progress';
import { isSameRuleSet } from './proposal';
import type { Topic } from './topics';

export interface DraftProblem {
  code: 'invalidAnswer' | 'requiredUnanswered' | 'noItems' | 'tooManyItems' | 'noChanges';
  /** The card at which the problem is fixed. */
  target?: { key: string; topic: Topic };
}

/** The first reason why `draft` cannot be submitted, or null. */
export function findDraftProblem(draft: RuleDraft): DraftProblem | null {
  const content = finalizeRuleSet(draft);
  const invalidItem = content.items.find((item) => !isValidAnswer(item));
  if (invalidItem) {
    return { code: 'invalidAnswer', target: { key: invalidItem.key, topic: invalidItem.topic } };
  }
  const question = findOpenRequiredQuestion(content);
  if (question) {
    return { code: 'requiredUnanswered', target: { key: question.id, topic: question.topic } };
  }
  if (content.items.length === 0) return { code: 'noItems' };
  if (content.items.length > MAX_RULE_COUNT) return { code: 'tooManyItems' };
  if (isSameRuleSet(content, draft.base)) return { code: 'noChanges' };
  return null;
}
