import { readPendingOutgoingInvite, writeInvite } from './inviteDocument';
import { requireUser, writeUser } from '../account/userDocument';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const cancelInvite = defineCallable('cancelInvite', ({ inviteId }, caller) =>
  getDatabase().runTransaction(async (transaction) => {
    const user = await requireUser(transaction, caller.id);
    if (user.outgoingInvite?.id !== inviteId) return { user };
    const invite = await readPendingOutgoingInvite(transaction, user);
    if (invite) writeInvite(transaction, { ...invite, status: 'cancelled' });
    return { user: writeUser(transaction, { ...user, outgoingInvite: null }) };
  }),
);
