import { isValidAnswer, MAX_RULE_COUNT } from './answerValidation';
import { finalizeItems, finalizeRuleSet, type AnswerSet, type RuleDraft } from './draft';
import { findOpenRequiredQuestion } from './progress';
import { isSameRuleSet } from './proposal';
import type { Topic } from './topics';

export interface DraftProblem {
  code:
    | 'proposalPending'
    | 'invalidAnswer'
    | 'requiredUnanswered'
    | 'noItems'
    | 'tooManyItems'
    | 'noChanges';
  /** The card at which the problem is fixed. */
  target?: { key: string; topic: Topic };
}

export function findInvalidAnswer({ items }: AnswerSet): DraftProblem | null {
  const item = finalizeItems(items).find((candidate) => !isValidAnswer(candidate));
  return item ? { code: 'invalidAnswer', target: { key: item.key, topic: item.topic } } : null;
}

/** The first reason why `draft` cannot be submitted, or null. */
export function findDraftProblem(
  draft: RuleDraft,
  pendingProposalId?: string,
): DraftProblem | null {
  // A counter-proposal replaces the pending proposal, and a retry is the pending proposal.
  if (pendingProposalId && ![draft.counterToId, draft.submissionId].includes(pendingProposalId)) {
    return { code: 'proposalPending' };
  }
  const content = finalizeRuleSet(draft);
  const invalidAnswer = findInvalidAnswer(draft);
  if (invalidAnswer) return invalidAnswer;
  const question = findOpenRequiredQuestion(content);
  if (question) {
    return { code: 'requiredUnanswered', target: { key: question.id, topic: question.topic } };
  }
  if (content.items.length === 0) return { code: 'noItems' };
  if (content.items.length > MAX_RULE_COUNT) return { code: 'tooManyItems' };
  if (isSameRuleSet(content, draft.base)) return { code: 'noChanges' };
  return null;
}
