import { z } from 'zod/v3';

import { indexByKey, ruleAnswerSchema, type RuleAnswer } from './item';
import { countCharacters } from '../shared/text';
import { createIssue, type ValidationIssue } from '../shared/validation';

export const MAX_RULE_COUNT = 100;
const RULE_TITLE_MAX_LENGTH = 60;
const RULE_BODY_MAX_LENGTH = 1000;
const RULE_NOTE_MAX_LENGTH = 300;

type TextField = 'title' | 'body';

export interface AnswerIssues {
  title?: ValidationIssue;
  body?: ValidationIssue;
  translatedTitle?: ValidationIssue;
  translatedBody?: ValidationIssue;
}

export function getMaxLength(answer: RuleAnswer, field: TextField): number {
  if (field === 'title') return answer.source === 'custom' ? RULE_TITLE_MAX_LENGTH : 0;
  return answer.optionId === null ? RULE_BODY_MAX_LENGTH : RULE_NOTE_MAX_LENGTH;
}

/** Trims typed text, and drops a translation in which nothing is typed. */
export function trimAnswer<Answer extends RuleAnswer>(answer: Answer): Answer {
  const translation = answer.translation && {
    language: answer.translation.language,
    title: answer.translation.title.trim(),
    body: answer.translation.body.trim(),
  };
  return {
    ...answer,
    title: answer.title.trim(),
    body: answer.body.trim(),
    translation: translation?.title || translation?.body ? translation : null,
  };
}

/** A blank answer has no choice and no text, and is left out of a proposal. */
export function isBlankAnswer(answer: RuleAnswer): boolean {
  const { optionId, title, body, translation } = trimAnswer(answer);
  return optionId === null && title === '' && body === '' && translation === null;
}

function validateText(text: string, max: number, isRequired: boolean): ValidationIssue | undefined {
  if (isRequired && text === '') return createIssue('required');
  return countCharacters(text) > max ? createIssue('tooLong', { max }) : undefined;
}

export function validateAnswer(answer: RuleAnswer): AnswerIssues {
  const { source, optionId, title, body, translation } = trimAnswer(answer);
  const titleMax = getMaxLength(answer, 'title');
  const bodyMax = getMaxLength(answer, 'body');
  const issues = {
    title: validateText(title, titleMax, source === 'custom'),
    body: validateText(body, bodyMax, optionId === null || translation !== null),
  };
  if (!translation) return issues;
  return {
    ...issues,
    translatedTitle: validateText(translation.title, titleMax, source === 'custom'),
    translatedBody: validateText(translation.body, bodyMax, true),
  };
}

export function isValidAnswer(answer: RuleAnswer): boolean {
  return Object.values(validateAnswer(answer)).every((issue) => issue === undefined);
}

/** The answers of a request: trimmed, within limits, and one per key. */
export const submittedAnswersSchema = z
  .array(ruleAnswerSchema.transform(trimAnswer).refine(isValidAnswer))
  .max(MAX_RULE_COUNT)
  .refine((answers) => indexByKey(answers).size === answers.length);
