import type { Household } from '../household';
import { DIVORCE_QUESTIONS } from './divorce';
import { FUTURE_QUESTIONS } from './future';
import { HOUSEWORK_QUESTIONS } from './housework';
import { MONEY_QUESTIONS } from './money';
import type { RuleTemplateQuestion } from './types';

/** In display order. */
export const RULE_QUESTIONS: readonly RuleTemplateQuestion[] = [
  ...MONEY_QUESTIONS,
  ...HOUSEWORK_QUESTIONS,
  ...FUTURE_QUESTIONS,
  ...DIVORCE_QUESTIONS,
];

const questionIndexById = new Map(RULE_QUESTIONS.map(({ id }, index) => [id, index]));

/** Any other key, such as a custom rule's, sorts after all questions. */
export function getQuestionOrder(questionId: string): number {
  return questionIndexById.get(questionId) ?? RULE_QUESTIONS.length;
}

export function findQuestion(questionId: string): RuleTemplateQuestion | undefined {
  return RULE_QUESTIONS[getQuestionOrder(questionId)];
}

export function getOfferedQuestions(household: Household): RuleTemplateQuestion[] {
  return RULE_QUESTIONS.filter(
    ({ coupleKinds, requiresChildren }) =>
      (!coupleKinds || coupleKinds.includes(household.coupleKind)) &&
      (!requiresChildren || household.includesChildren),
  );
}

/** A required question must be answered or explicitly skipped before submission. */
export function isQuestionRequired({ topic }: RuleTemplateQuestion): boolean {
  return topic === 'money' || topic === 'divorce';
}
