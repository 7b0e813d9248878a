import { findQuestion } from './bank';
import type { RuleAnswer, Translation } from './item';
import { detectLanguage, getOtherLanguage, LANGUAGES } from '../shared/language';

/** The bank's own translation, if `answer` is its question's example word for word. */
export function findExampleTranslation({ key, body }: RuleAnswer): Translation | null {
  const question = findQuestion(key);
  if (question?.kind !== 'text') return null;
  const language = LANGUAGES.find((candidate) => question.example[candidate] === body.trim());
  if (!language) return null;

  const otherLanguage = getOtherLanguage(language);
  return { language: otherLanguage, title: '', body: question.example[otherLanguage] };
}

/** The initial second wording of `answer`. */
export function createTranslation(answer: RuleAnswer): Translation {
  const language = getOtherLanguage(detectLanguage(answer.body));
  return findExampleTranslation(answer) ?? { language, title: '', body: '' };
}
