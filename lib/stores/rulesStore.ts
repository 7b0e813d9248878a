import type { CallableRequest } from '@/domain/callables';
import type { Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import type { rulesCallables } from '@/domain/rules/callables';
import {
  isVersion,
  ruleProposalSchema,
  type RuleProposal,
  type RuleVersion,
} from '@/domain/rules/proposal';

import { CACHE_BUDGETS } from './cacheBudgets';
import { CachedCollection } from './core/cachedCollection';
import { useDeviceSelector } from './core/deviceStore';
import { createReady, type Loadable } from './core/loadable';
import { useDocument } from './core/useCollection';
import { getBudgetPerCouple } from './coupleStore';
import { sendCommand } from './sendCommand';

export const ruleProposals = new CachedCollection<Couple, RuleProposal>({
  name: 'ruleProposals',
  schema: ruleProposalSchema,
  getPath: paths.ruleProposals,
  getRevision: (couple) => couple.ruleProposalsRevision,
  getBudgetBytes: () => getBudgetPerCouple(CACHE_BUDGETS.ruleProposals),
  isPinned: isVersion,
});

export function useProposal(
  coupleId: string,
  proposalId: string | null,
): Loadable<RuleProposal | null> {
  return useDocument(ruleProposals, coupleId, 'id', proposalId);
}

/** Null for version 0, which stands for "no rules yet". */
export function useVersion(coupleId: string, versionNo: number): Loadable<RuleVersion | null> {
  const proposal = useDocument(
    ruleProposals,
    coupleId,
    'versionNo',
    versionNo > 0 ? versionNo : null,
  );
  if (proposal.status !== 'ready') return proposal;
  return createReady(proposal.value && isVersion(proposal.value) ? proposal.value : null);
}

export async function sendProposalCommand<Name extends keyof typeof rulesCallables>(
  name: Name,
  request: CallableRequest<Name>,
): Promise<void> {
  const { proposal } = await sendCommand(name, request);
  ruleProposals.insert(proposal.coupleId, proposal);
}

/** The most recently changed proposal that the device has. */
export function useLatestProposal(coupleId: string): RuleProposal | undefined {
  return useDeviceSelector(ruleProposals.snapshots, coupleId, (snapshot) => snapshot?.documents[0]);
}
