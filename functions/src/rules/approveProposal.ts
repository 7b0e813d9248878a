import type { Couple } from '@/domain/couple/couple';
import { RefusalError } from '@/domain/refusal';
import { getReviewIntervalMonths } from '@/domain/reviewDate/reviewDate';
import type { ProposalReply } from '@/domain/rules/callables';
import { stampItems, type RuleProposal } from '@/domain/rules/proposal';
import type { Transaction } from 'firebase-admin/firestore';

import { createFingerprint } from './fingerprint';
import { readProposal, requireDecidableProposal, writeProposal } from './proposalDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

async function activateProposal(
  transaction: Transaction,
  couple: Couple,
  proposal: RuleProposal,
): Promise<ProposalReply> {
  const previousVersion = await readProposal(transaction, couple.id, couple.activeVersionId);
  const versionNo = couple.activeVersionNo + 1;
  const now = Date.now();
  const nextCouple: Couple = {
    ...couple,
    activeVersionNo: versionNo,
    activeVersionId: proposal.id,
    reviewIntervalMonths: getReviewIntervalMonths(proposal.items),
    lastReviewedAt: now,
  };
  return writeProposal(transaction, nextCouple, {
    ...proposal,
    status: 'approved',
    versionNo,
    items: stampItems(proposal.items, previousVersion?.items ?? [], versionNo),
    fingerprint: createFingerprint(proposal),
    decidedAt: now,
  });
}

export const approveProposal = defineCallable('approveProposal', async (request, caller) => {
  const reply = await runCoupleTransaction(
    request.coupleId,
    caller.id,
    async (transaction, couple) => {
      const proposal = await requireDecidableProposal(transaction, request, [
        'approved',
        'superseded',
      ]);
      if (proposal.reviewerId !== caller.id) throw new RefusalError('notReviewer');
      if (proposal.status !== 'pending') return { couple, proposal };
      if (proposal.baseVersionNo === couple.activeVersionNo) {
        return activateProposal(transaction, couple, proposal);
      }
      return writeProposal(transaction, couple, {
        ...proposal,
        status: 'superseded',
        decidedAt: Date.now(),
      });
    },
  );
  // Thrown after the commit: a throw inside the transaction would roll the status back.
  if (reply.proposal.status === 'superseded') throw new RefusalError('proposalSuperseded');
  return reply;
});
