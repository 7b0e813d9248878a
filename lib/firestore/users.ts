import type { Profile } from '@/domain/account/profile';
import { userSchema, type NewUser, type User } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { emptySchema } from '@/domain/shared/callable';

import { fetchDocument, runOwnerWrite, watchDocument, type SnapshotObserver } from './documents';
import type { Unsubscribe } from '../firebase/client';

export function watchUser(userId: string, observer: SnapshotObserver<User | null>): Unsubscribe {
  return watchDocument({ path: paths.user(userId), schema: userSchema }, observer);
}

/** Does nothing if the document exists, as it does on a retry after a lost reply. */
export function createUser(user: NewUser): Promise<void> {
  return runOwnerWrite(async (transaction, getReference) => {
    const snapshot = await transaction.get(getReference(paths.user(user.id)));
    if (!snapshot.exists()) transaction.set(getReference(paths.user(user.id)), user);
  });
}

export function updateUser(userId: string, changes: Profile | Pick<User, 'email'>): Promise<void> {
  return runOwnerWrite((transaction, getReference) => {
    transaction.update(getReference(paths.user(userId)), changes);
  });
}

export async function hasDeletionMarker(userId: string): Promise<boolean> {
  return (await fetchDocument({ path: paths.deletedUser(userId), schema: emptySchema })) !== null;
}
