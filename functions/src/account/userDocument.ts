import { userSchema, type User } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { RefusalError } from '@/domain/refusal';
import type { Transaction } from 'firebase-admin/firestore';

import { readDocument, writeDocument } from '../shared/database';

export function readUser(transaction: Transaction, userId: string): Promise<User | null> {
  return readDocument(transaction, paths.user(userId), userSchema);
}

/** Refuses a caller without a profile, which includes a deleted account with an unexpired token. */
export async function requireUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await readUser(transaction, userId);
  if (!user) throw new RefusalError('profileMissing');
  return user;
}

/** Writes `user` with the next `revision` and returns what was written. */
export function writeUser(transaction: Transaction, user: User): User {
  const nextUser = { ...user, revision: user.revision + 1 };
  writeDocument(transaction, paths.user(user.id), nextUser);
  return nextUser;
}
