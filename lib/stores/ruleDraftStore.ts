import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

import { finalizeRuleSet, ruleDraftSchema, type RuleDraft } from '@/domain/rules/draft';

import { DeviceStore, useDeviceSelector } from './core/deviceStore';
import { createDraftHandle, type DraftHandle } from './core/draftHandle';
import { ruleProposals, sendProposalCommand } from './rulesStore';

/** Keyed by couple id, so that a draft never opens with another partner. */
export const ruleDrafts = new DeviceStore<RuleDraft>({
  area: 'drafts',
  name: 'rules',
  schema: ruleDraftSchema,
});

export function createRuleDraftHandle(
  coupleId: string,
  initialDraft: RuleDraft,
): DraftHandle<RuleDraft> {
  const handle = createDraftHandle(ruleDrafts, coupleId, initialDraft);
  return {
    ...handle,
    update: (change) => handle.update((draft) => ({ ...change(draft), submissionId: null })),
  };
}

function clearSubmittedDraft(coupleId: string, proposalId: string): void {
  if (ruleDrafts.get(coupleId)?.submissionId === proposalId) ruleDrafts.set(coupleId, null);
}

/** The id is stored before the call, so that a retry reuses it even after a relaunch. */
export async function submitRuleDraft(coupleId: string, draft: RuleDraft): Promise<void> {
  const proposalId = draft.submissionId ?? randomUUID();
  ruleDrafts.set(coupleId, { ...draft, submissionId: proposalId });
  await sendProposalCommand('submitProposal', {
    ...draft,
    ...finalizeRuleSet(draft),
    coupleId,
    proposalId,
  });
  clearSubmittedDraft(coupleId, proposalId);
}

/** Clears a draft whose reply was lost, once the sync shows that the server has it. */
export function useSubmittedDraftCleanup(coupleId: string, isEnabled: boolean): void {
  const submissionId = useDeviceSelector(ruleDrafts, coupleId, (draft) => draft?.submissionId);
  const isDelivered = useDeviceSelector(ruleProposals.snapshots, coupleId, (snapshot) =>
    snapshot?.documents.some(({ id }) => id === submissionId),
  );
  useEffect(() => {
    if (isEnabled && isDelivered && submissionId) clearSubmittedDraft(coupleId, submissionId);
  }, [coupleId, submissionId, isDelivered, isEnabled]);
}
