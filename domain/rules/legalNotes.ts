import { findQuestion } from './bank';
import type { CoupleKind } from './household';

export type LegalNote = 'propertyBeforeMarriage' | 'propertyDuringMarriage' | 'childInterests';

/** The questions whose answers make up a marital property regime. */
const PROPERTY_QUESTION_IDS = [
  'prior-assets',
  'later-earnings',
  'gifts-and-inheritance',
  'home-and-business-shares',
  'property-division',
];

function isChildTerm(key: string): boolean {
  const question = findQuestion(key);
  return question?.requiresChildren === true && question.topic !== 'housework';
}

/** The notes on Japanese law that apply to the rules with `keys`. */
export function getLegalNotes(coupleKind: CoupleKind, keys: readonly string[]): LegalNote[] {
  const notes: LegalNote[] = [];
  if (keys.some((key) => PROPERTY_QUESTION_IDS.includes(key))) {
    if (coupleKind === 'engaged') notes.push('propertyBeforeMarriage');
    if (coupleKind === 'married') notes.push('propertyDuringMarriage');
  }
  if (keys.some(isChildTerm)) notes.push('childInterests');
  return notes;
}
