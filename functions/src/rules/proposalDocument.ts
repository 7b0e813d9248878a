import type { Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';
import type { ProposalReply, ProposalRequest } from '@/domain/rules/callables';
import { ruleProposalSchema, type RuleProposal } from '@/domain/rules/proposal';
import { incrementRevision } from '@/domain/shared/revision';
import type { Transaction } from 'firebase-admin/firestore';

import { writeCouple } from '../couple/coupleDocument';
import { readDocument, updateDocument, writeDocument } from '../shared/database';

function getProposalPath(coupleId: string, proposalId: string): string {
  return `${paths.ruleProposals(coupleId)}/${proposalId}`;
}

/** Null if `proposalId` is absent or unknown. */
export async function readProposal(
  transaction: Transaction,
  coupleId: string,
  proposalId: string | null | undefined,
): Promise<RuleProposal | null> {
  if (!proposalId) return null;
  return readDocument(transaction, getProposalPath(coupleId, proposalId), ruleProposalSchema);
}

/** Refuses unless the proposal is pending or, on a retry, already has one of `targetStatuses`. */
export async function requireDecidableProposal(
  transaction: Transaction,
  { coupleId, proposalId }: ProposalRequest,
  targetStatuses: readonly RuleProposal['status'][],
): Promise<RuleProposal> {
  const proposal = await readProposal(transaction, coupleId, proposalId);
  if (!proposal || !['pending', ...targetStatuses].includes(proposal.status)) {
    throw new RefusalError('proposalNotPending');
  }
  return proposal;
}

/** Writes `proposal` with the next revision, and the couple's summary of it. */
export function writeProposal(
  transaction: Transaction,
  couple: Couple,
  content: Omit<RuleProposal, 'revision'>,
): ProposalReply {
  const ruleProposalsRevision = incrementRevision(couple.ruleProposalsRevision);
  const proposal = { ...content, revision: ruleProposalsRevision.revision };
  const { id, proposerId, status } = proposal;
  const pendingProposal = status === 'pending' ? { id, proposerId } : null;
  writeDocument(transaction, getProposalPath(couple.id, id), proposal);
  return {
    proposal,
    couple: writeCouple(transaction, { ...couple, pendingProposal, ruleProposalsRevision }),
  };
}

/** Returns the changed couple, which the caller must write. */
export function withdrawPendingProposal(transaction: Transaction, couple: Couple): Couple {
  if (!couple.pendingProposal) return couple;
  const ruleProposalsRevision = incrementRevision(couple.ruleProposalsRevision);
  updateDocument<RuleProposal>(transaction, getProposalPath(couple.id, couple.pendingProposal.id), {
    status: 'withdrawn',
    decidedAt: Date.now(),
    revision: ruleProposalsRevision.revision,
  });
  return { ...couple, pendingProposal: null, ruleProposalsRevision };
}
