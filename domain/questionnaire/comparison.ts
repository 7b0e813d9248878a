import type { Questionnaire } from './questionnaire';
import type { AnswerSet } from '../rules/draft';
import { indexByKey, isSameAnswer, type RuleItem } from '../rules/item';
import { findExampleTranslation } from '../rules/translation';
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
function isSameChoiceAndText(first: RuleItem, second: RuleItem): boolean {
  return (
    first.optionId === second.optionId &&
    first.memberId === second.memberId &&
    normalizeInput(first.body) === normalizeInput(second.body)
  );
}

/** Undefined if the answers differ. The same example in two languages matches, with both wordings. */
function findMatch(ownItem: RuleItem, partnerItem: RuleItem): RuleItem | undefined {
  if (isSameChoiceAndText(ownItem, partnerItem)) return ownItem;
  const translation = findExampleTranslation(ownItem);
  return translation?.body === partnerItem.body ? { ...ownItem, translation } : undefined;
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
    const match = ownItem && partnerItem && findMatch(ownItem, partnerItem);
    if (!ownItem && !partnerItem) {
      comparison.skippedQuestionIds.push(questionId);
    } else if (match) {
      comparison.matches.push(match);
    } else {
      comparison.differences.push({ questionId, ownItem, partnerItem });
    }
  }
  return comparison;
}

/** Whose answer or skip `draft` holds for `difference`. Null if it holds neither. */
export function findDraftedSide(
  { questionId, ownItem, partnerItem }: AnswerDifference,
  draft: AnswerSet,
): 'own' | 'partner' | null {
  const draftedItem = draft.items.find(({ key }) => key === questionId);
  if (!draftedItem && !draft.skippedQuestionIds.includes(questionId)) return null;
  if (isSameAnswer(draftedItem, ownItem)) return 'own';
  return isSameAnswer(draftedItem, partnerItem) ? 'partner' : null;
}
