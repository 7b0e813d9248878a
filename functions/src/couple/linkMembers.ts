import type { User } from '@/domain/account/user';
import { coupleSchema, type Couple } from '@/domain/couple/couple';
import { createCoupleId } from '@/domain/couple/coupleId';
import type { Transaction } from 'firebase-admin/firestore';

import { readCouple, writeCouple } from './coupleDocument';
import { readMember } from './member';
import { writeUser } from '../account/userDocument';

function joinCouple(user: User, coupleId: string): User {
  const pastCoupleIds = user.pastCoupleIds.filter((id) => id !== coupleId);
  return { ...user, coupleId, pastCoupleIds, outgoingInvite: null };
}

/** Creates the couple, or restores it with its history. Reads, so call it before any write. */
export async function linkMembers(
  transaction: Transaction,
  user: User,
  partner: User,
): Promise<{ user: User; couple: Couple }> {
  const id = createCoupleId(user.id, partner.id);
  const [formerCouple, userMember, partnerMember] = await Promise.all([
    readCouple(transaction, id),
    readMember(transaction, user),
    readMember(transaction, partner),
  ]);
  const couple = coupleSchema.parse({
    revision: 0,
    ...formerCouple,
    id,
    memberIds: [user.id, partner.id].sort(),
    members: { [user.id]: userMember, [partner.id]: partnerMember },
    status: 'active',
    linkedAt: Date.now(),
    unlinkedAt: null,
  });
  writeUser(transaction, joinCouple(partner, id));
  return {
    user: writeUser(transaction, joinCouple(user, id)),
    couple: writeCouple(transaction, couple),
  };
}
