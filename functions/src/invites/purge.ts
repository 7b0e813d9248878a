import { queryBlocks } from './blockDocument';
import { querySentInvites } from './inviteDocument';
import { deleteDocuments } from '../shared/database';

/** Invites addressed to the user stay: a change would tell their senders about the account. */
export async function purgeInvitesAndBlocks(userId: string): Promise<void> {
  await deleteDocuments(querySentInvites(userId));
  await deleteDocuments(queryBlocks('blockerId', userId));
  await deleteDocuments(queryBlocks('blockedId', userId));
}
