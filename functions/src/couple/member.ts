import type { User } from '@/domain/account/user';
import type { Member } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import { personalityResultSchema, scoreTraits } from '@/domain/personality/result';
import { isEqual } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';

import { readCouple, writeCouple } from './coupleDocument';
import { readUser } from '../account/userDocument';
import { getDatabase, readDocument } from '../shared/database';

/** What a partner may see of `user`. Traits are scored here, not copied from the client. */
export async function readMember(transaction: Transaction, user: User): Promise<Member> {
  const path = paths.personalityResult(user.id);
  const result = await readDocument(transaction, path, personalityResultSchema);
  return { displayName: user.displayName, traits: result && scoreTraits(result.answers) };
}

/** Copies the user's current name and traits to their active couple. Safe in any event order. */
export function syncMember(userId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const user = await readUser(transaction, userId);
    if (!user?.coupleId) return;
    const member = await readMember(transaction, user);
    const couple = await readCouple(transaction, user.coupleId);
    if (couple && !isEqual(couple.members[userId], member)) {
      writeCouple(transaction, { ...couple, members: { ...couple.members, [userId]: member } });
    }
  });
}
