import type { User } from '@/domain/account/user';
import { inviteSchema, type Invite } from '@/domain/invites/invite';
import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';
import { DAY_MS } from '@/domain/shared/time';
import type { Query, Transaction } from 'firebase-admin/firestore';

import { getDatabase, readDocument, writeDocument } from '../shared/database';
import type { Caller } from '../shared/defineCallable';

const RETENTION_AFTER_EXPIRY_MS = 30 * DAY_MS;

export function readInvite(transaction: Transaction, inviteId: string): Promise<Invite | null> {
  return readDocument(transaction, paths.invite(inviteId), inviteSchema);
}

/** Adds `purgeAt`, at which the TTL policy deletes the invite and the addresses in it. */
export function writeInvite(transaction: Transaction, invite: Invite): void {
  const purgeAt = new Date(invite.expiresAt + RETENTION_AFTER_EXPIRY_MS);
  writeDocument(transaction, paths.invite(invite.id), { ...invite, purgeAt });
}

export function querySentInvites(userId: string): Query {
  return getDatabase().collection(paths.invites()).where('fromUserId', '==', userId);
}

/** The invite behind `user.outgoingInvite`, if its addressee has not declined it. */
export async function readPendingOutgoingInvite(
  transaction: Transaction,
  user: User,
): Promise<Invite | null> {
  const invite = user.outgoingInvite && (await readInvite(transaction, user.outgoingInvite.id));
  return invite?.status === 'pending' ? invite : null;
}

export function requireVerifiedEmail(caller: Caller): string {
  if (!caller.verifiedEmail) throw new RefusalError('emailUnverified');
  return caller.verifiedEmail;
}

/** Refuses a missing invite and someone else's invite with the same reason. */
export async function requireIncomingInvite(
  transaction: Transaction,
  inviteId: string,
  caller: Caller,
): Promise<Invite> {
  const email = requireVerifiedEmail(caller);
  const invite = await readInvite(transaction, inviteId);
  // An inviter who changed their address to the invited one must not link with themselves.
  if (invite?.toEmail !== email || invite.fromUserId === caller.id) {
    throw new RefusalError('inviteUnavailable');
  }
  return invite;
}
