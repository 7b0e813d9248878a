import type { Couple } from './couple';

/** The features that need a link, and whose history outlasts it. */
export type CoupleFeature = 'rules' | 'quiz';

export function hasHistory(couple: Couple, feature: CoupleFeature): boolean {
  return feature === 'rules'
    ? couple.ruleProposalsRevision.revision > 0
    : couple.lastDoneQuizRoundId !== null;
}
