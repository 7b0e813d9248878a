import { randomUUID } from 'node:crypto';

import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';

import { createAccount, type Account, type AccountOptions } from './accounts';
import { adminDatabase } from './adminDatabase';
import { callAs } from './callAs';

export interface LinkedCouple {
  coupleId: string;
  inviter: Account;
  invitee: Account;
}

/** Resolves to the invite's id. */
export async function sendInvite(inviter: Account, toEmail: string): Promise<string> {
  const inviteId = randomUUID();
  await callAs(inviter, 'sendInvite', { inviteId, toEmail });
  return inviteId;
}

export async function linkAccounts(inviter: Account, invitee: Account): Promise<LinkedCouple> {
  const inviteId = await sendInvite(inviter, invitee.email);
  const { couple } = await callAs(invitee, 'acceptInvite', { inviteId });
  return { coupleId: couple.id, inviter, invitee };
}

export async function createCouple(
  inviterOptions: AccountOptions = { displayName: 'Hana' },
  inviteeOptions: AccountOptions = { displayName: 'Ken' },
): Promise<LinkedCouple> {
  return linkAccounts(await createAccount(inviterOptions), await createAccount(inviteeOptions));
}

export async function fetchCouple(coupleId: string): Promise<Couple> {
  return coupleSchema.parse((await adminDatabase.doc(paths.couple(coupleId)).get()).data());
}

export async function unlinkCouple({ coupleId, inviter }: LinkedCouple): Promise<void> {
  const { linkedAt } = await fetchCouple(coupleId);
  await callAs(inviter, 'unlinkCouple', { coupleId, linkedAt });
}
