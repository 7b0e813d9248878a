import type { Block } from '@/domain/invites/invite';

import { getBlockPath } from './blockDocument';
import { requireIncomingInvite, writeInvite } from './inviteDocument';
import { requireUser } from '../account/userDocument';
import { getDatabase, writeDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Writes nothing that the inviter can read. */
export const declineInvite = defineCallable('declineInvite', ({ inviteId, blocksSender }, caller) =>
  getDatabase().runTransaction(async (transaction) => {
    const invite = await requireIncomingInvite(transaction, inviteId, caller);
    const user = await requireUser(transaction, caller.id);
    if (invite.status === 'pending') writeInvite(transaction, { ...invite, status: 'declined' });
    if (blocksSender) {
      const block: Block = {
        blockerId: user.id,
        blockedId: invite.fromUserId,
        blockedName: invite.fromName,
        blockedEmail: invite.fromEmail,
      };
      writeDocument(transaction, getBlockPath(block.blockerId, block.blockedId), block);
    }
    return {};
  }),
);
