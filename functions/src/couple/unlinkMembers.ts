import type { User } from '@/domain/account/user';
import { getPartnerId, type Couple } from '@/domain/couple/couple';
import { mapValues } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { writeCouple } from './coupleDocument';
import { requireUser, writeUser } from '../account/userDocument';
import { cancelOpenQuestionnaire } from '../questionnaire/cancelQuestionnaire';
import { cancelOpenRound } from '../quiz/closeRound';
import { withdrawPendingProposal } from '../rules/proposalDocument';

function leaveCouple(user: User, coupleId: string): User {
  return { ...user, coupleId: null, pastCoupleIds: [coupleId, ...user.pastCoupleIds] };
}

/** Ends the couple and closes all that is open in it. Reads, so call it before any write. */
export async function unlinkMembers(
  transaction: Transaction,
  activeCouple: Couple,
  user: User,
): Promise<{ user: User; couple: Couple }> {
  const partner = await requireUser(transaction, getPartnerId(activeCouple, user.id));

  let couple = withdrawPendingProposal(transaction, activeCouple);
  couple = cancelOpenRound(transaction, couple);
  for (const { id, status } of activeCouple.questionnaires) {
    if (status === 'open') couple = cancelOpenQuestionnaire(transaction, couple, id);
  }

  writeUser(transaction, leaveCouple(partner, couple.id));
  return {
    user: writeUser(transaction, leaveCouple(user, couple.id)),
    couple: writeCouple(transaction, {
      ...couple,
      status: 'unlinked',
      unlinkedAt: Date.now(),
      members: mapValues(couple.members, (member) => ({ ...member, traits: null })),
    }),
  };
}
