import { useStore } from 'zustand';

import type { Identity } from '@/domain/account/identity';
import type { Profile } from '@/domain/account/profile';
import { userSchema, type User } from '@/domain/account/user';

import { createUser, updateUser } from '../firestore/users';
import { DeviceStore } from './core/deviceStore';
import { getSessionScope } from './core/sessionScope';
import { useIdentity } from './sessionStore';

export const users = new DeviceStore<User>({ area: 'cache', name: 'users', schema: userSchema });

/** Ignores a reply that is older than the last snapshot, or that belongs to an earlier session. */
export function applyUser(user: User): void {
  const isStale = user.revision < (users.get(user.id)?.revision ?? 0);
  if (user.id === getSessionScope().userId && !isStale) users.set(user.id, user);
}

export function useOptionalUser(): User | null {
  const identity = useIdentity();
  return useStore(users.entries, (entries) => (identity && entries[identity.id]?.value) ?? null);
}

/** For screens inside the tabs, which render only while there is a profile. */
export function useUser(): User {
  const user = useOptionalUser();
  if (!user) throw new Error('useUser requires a signed-in user with a profile');
  return user;
}

export async function createProfile({ id, email }: Identity, profile: Profile): Promise<void> {
  const newUser = { ...profile, id, email, createdAt: Date.now() };
  await createUser(newUser);
  if (!users.get(id)) applyUser(userSchema.parse(newUser));
}

export function updateProfile(userId: string, profile: Profile): Promise<void> {
  return updateUser(userId, profile);
}
