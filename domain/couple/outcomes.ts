import type { Couple } from './couple';

/** What the couple last completed together: the active version, the comparisons and a quiz round. */
export function getOutcomeIds({
  activeVersionId,
  questionnaires,
  lastDoneQuizRoundId,
}: Couple): string[] {
  const revealedIds = questionnaires
    .filter(({ status }) => status === 'revealed')
    .map(({ id }) => id);
  return [activeVersionId, ...revealedIds, lastDoneQuizRoundId].filter((id) => id !== null);
}
