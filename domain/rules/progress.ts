import { isBlankAnswer } from './answerValidation';
import { getOfferedQuestions, isQuestionRequired, RULE_QUESTIONS } from './bank';
import type { RuleTemplateQuestion } from './bank/types';
import { indexByKey } from './item';
import type { RuleSet } from './proposal';
import type { Topic } from './topics';

/** Offered questions that are neither answered nor skipped. */
export function getOpenQuestions(ruleSet: RuleSet, topic?: Topic): RuleTemplateQuestion[] {
  const answeredIds = ruleSet.items.filter((item) => !isBlankAnswer(item)).map(({ key }) => key);
  const closedIds = new Set([...answeredIds, ...ruleSet.skippedQuestionIds]);
  return getOfferedQuestions(ruleSet.household).filter(
    (question) => (!topic || question.topic === topic) && !closedIds.has(question.id),
  );
}

export function findOpenRequiredQuestion(ruleSet: RuleSet): RuleTemplateQuestion | undefined {
  return getOpenQuestions(ruleSet).find(isQuestionRequired);
}

/** The questions that the editor shows: those offered, and any other that has an answer. */
export function getVisibleQuestions(ruleSet: RuleSet, topic: Topic): RuleTemplateQuestion[] {
  const offeredQuestions = new Set(getOfferedQuestions(ruleSet.household));
  const itemsByKey = indexByKey(ruleSet.items);
  return RULE_QUESTIONS.filter(
    (question) =>
      question.topic === topic && (offeredQuestions.has(question) || itemsByKey.has(question.id)),
  );
}
