import type { Questionnaire } from './questionnaire';
import { indexByKey, type RuleItem } from '../rules/item';
import { normalizeInput } from '../shared/text';

export interface AnswerDifference {
  questionId: string;
  /** Absent if that member skipped the question. */
  ownItem?: RuleItem;
  partnerItem?: RuleItem;
}

export interface ResponseComparison {
  matches: RuleItem[];
  differences: AnswerDifference[];
  /** Skipped by both members; neither a match nor a difference. */
  skippedQuestionIds: string[];
}

/** A note can qualify a choice, so differing notes are a difference to talk over. */
function isMatch(first: RuleItem, second: RuleItem): boolean {
  return (
    first.optionId === second.optionId &&
    first.memberId === second.memberId &&
    normalizeInput(first.body) === normalizeInput(second.body)
  );
}

export function compareResponses(
  { questionIds, responses }: Pick<Questionnaire, 'questionIds' | 'responses'>,
  userId: string,
  partnerId: string,
): ResponseComparison {
  const ownItems = indexByKey(responses[userId] ?? []);
  const partnerItems = indexByKey(responses[partnerId] ?? []);
  const comparison: ResponseComparison = { matches: [], differences: [], skippedQuestionIds: [] };

  for (const questionId of questionIds) {
    const ownItem = ownItems.get(questionId);
    const partnerItem = partnerItems.get(questionId);
    if (!ownItem && !partnerItem) {
      comparison.skippedQuestionIds.push(questionId);
    } else if (ownItem && partnerItem && isMatch(ownItem, partnerItem)) {
      comparison.matches.push(ownItem);
    } else {
      comparison.differences.push({ questionId, ownItem, partnerItem });
    }
  }
  return comparison;
}
