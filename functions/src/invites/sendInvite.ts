import {
  blockSchema,
  DAILY_INVITE_LIMIT,
  getInviteExpiry,
  isInviteExpired,
} from '@/domain/invites/invite';
import { RefusalError } from '@/domain/refusal';
import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { getBlockPath } from './blockDocument';
import {
  readInvite,
  readPendingOutgoingInvite,
  requireVerifiedEmail,
  writeInvite,
} from './inviteDocument';
import { readUsage, writeUsage } from '../account/usageDocument';
import { readUser, requireUser, writeUser } from '../account/userDocument';
import { getAdminApp } from '../shared/adminApp';
import { getDatabase, readDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Read in place of a missing addressee, so that the reply time does not reveal an account. */
const NONEXISTENT_USER_ID = 'nonexistent-user';

async function findUserIdByEmail(email: string): Promise<string | null> {
  const { users } = await getAuth(getAdminApp()).getUsers([{ email }]);
  return users[0]?.uid ?? null;
}

async function canReceiveInvite(
  transaction: Transaction,
  addresseeId: string,
  senderId: string,
): Promise<boolean> {
  const [addressee, block] = await Promise.all([
    readUser(transaction, addresseeId),
    readDocument(transaction, getBlockPath(addresseeId, senderId), blockSchema),
  ]);
  return !addressee?.coupleId && !block;
}

/** Every refusal is about the caller. The reply is the same whoever the addressee is. */
export const sendInvite = defineCallable('sendInvite', async ({ inviteId, toEmail }, caller) => {
  const fromEmail = requireVerifiedEmail(caller);
  if (toEmail === fromEmail) throw new RefusalError('selfInvite');
  const toUserId = await findUserIdByEmail(toEmail);

  return getDatabase().runTransaction(async (transaction) => {
    const user = await requireUser(transaction, caller.id);
    const existingInvite = await readInvite(transaction, inviteId);
    if (existingInvite?.fromUserId === user.id && existingInvite.toEmail === toEmail)
      return { user };
    if (existingInvite) throw new RefusalError('idConflict');

    const now = Date.now();
    if (user.coupleId) throw new RefusalError('alreadyLinked');
    if (user.outgoingInvite && !isInviteExpired(user.outgoingInvite, now)) {
      throw new RefusalError('invitePending');
    }
    const [usage, expiredInvite, isDeliverable] = await Promise.all([
      readUsage(transaction, user.id),
      readPendingOutgoingInvite(transaction, user),
      canReceiveInvite(transaction, toUserId ?? NONEXISTENT_USER_ID, user.id),
    ]);
    if (usage.inviteCount >= DAILY_INVITE_LIMIT) throw new RefusalError('inviteLimit');

    const outgoingInvite = { id: inviteId, toEmail, expiresAt: getInviteExpiry(now) };
    if (expiredInvite) writeInvite(transaction, { ...expiredInvite, status: 'expired' });
    writeInvite(transaction, {
      ...outgoingInvite,
      fromUserId: user.id,
      fromName: user.displayName,
      fromEmail,
      toUserId,
      status: isDeliverable ? 'pending' : 'declined',
      createdAt: now,
    });
    writeUsage(transaction, user.id, { ...usage, inviteCount: usage.inviteCount + 1 });
    return { user: writeUser(transaction, { ...user, outgoingInvite }) };
  });
});
