import type { Href } from 'expo-router';

import type { RuleVersion } from '@/domain/rules/proposal';

// Each route names its couple, so that it also works for a past one.
export function getProposalHref(coupleId: string, proposalId: string): Href {
  return { pathname: '/rules/proposals/[proposalId]', params: { coupleId, proposalId } };
}

export function getVersionHref({ coupleId, versionNo }: RuleVersion): Href {
  return { pathname: '/rules/versions/[versionNo]', params: { coupleId, versionNo } };
}
