import { RefusalError } from '@/domain/refusal';

import { requireDecidableProposal, writeProposal } from './proposalDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const rejectProposal = defineCallable('rejectProposal', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const proposal = await requireDecidableProposal(transaction, request, ['rejected']);
    if (proposal.reviewerId !== caller.id) throw new RefusalError('notReviewer');
    const rejectReason = request.reason || null;
    if (proposal.status === 'rejected') {
      if (proposal.rejectReason !== rejectReason) throw new RefusalError('proposalNotPending');
      return { couple, proposal };
    }
    return writeProposal(transaction, couple, {
      ...proposal,
      status: 'rejected',
      rejectReason,
      decidedAt: Date.now(),
    });
  }),
);
