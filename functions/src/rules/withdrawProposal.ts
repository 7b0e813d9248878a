import { RefusalError } from '@/domain/refusal';

import { requireDecidableProposal, writeProposal } from './proposalDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const withdrawProposal = defineCallable('withdrawProposal', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const proposal = await requireDecidableProposal(transaction, request, ['withdrawn']);
    if (proposal.proposerId !== caller.id) throw new RefusalError('notProposer');
    if (proposal.status === 'withdrawn') return { couple, proposal };
    return writeProposal(transaction, couple, {
      ...proposal,
      status: 'withdrawn',
      decidedAt: Date.now(),
    });
  }),
);
