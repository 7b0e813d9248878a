import { createCoupleId } from '@/domain/couple/coupleId';
import { isInviteExpired } from '@/domain/invites/invite';
import { RefusalError } from '@/domain/refusal';

import { readPendingOutgoingInvite, requireIncomingInvite, writeInvite } from './inviteDocument';
import { readUser, requireUser } from '../account/userDocument';
import { requireCouple } from '../couple/coupleDocument';
import { linkMembers } from '../couple/linkMembers';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const acceptInvite = defineCallable('acceptInvite', async ({ inviteId }, caller) => {
  const result = await getDatabase().runTransaction(async (transaction) => {
    const invite = await requireIncomingInvite(transaction, inviteId, caller);
    const user = await requireUser(transaction, caller.id);
    // A retry, or crossed invites of which the other was accepted first.
    if (user.coupleId === createCoupleId(user.id, invite.fromUserId)) {
      return { user, couple: await requireCouple(transaction, user.coupleId, user.id) };
    }
    if (user.coupleId) throw new RefusalError('alreadyLinked');

    const inviter = await readUser(transaction, invite.fromUserId);
    if (invite.status === 'expired') return 'expired';
    if (invite.status !== 'pending' || !inviter || inviter.coupleId) {
      throw new RefusalError('inviteUnavailable');
    }
    if (isInviteExpired(invite, Date.now())) {
      writeInvite(transaction, { ...invite, status: 'expired' });
      return 'expired';
    }

    const ownInvite = await readPendingOutgoingInvite(transaction, user);
    const reply = await linkMembers(transaction, user, inviter);
    writeInvite(transaction, { ...invite, status: 'accepted', toUserId: user.id });
    if (ownInvite) writeInvite(transaction, { ...ownInvite, status: 'cancelled' });
    return reply;
  });
  // Thrown after the commit: a throw inside the transaction would roll the status back.
  if (result === 'expired') throw new RefusalError('inviteExpired');
  return result;
});
