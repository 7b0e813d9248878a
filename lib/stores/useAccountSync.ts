import { useEffect } from 'react';

import type { Identity } from '@/domain/account/identity';
import type { User } from '@/domain/account/user';

import { reportUnexpectedError } from '../crashReports';
import { signOut } from './accountStore';
import {
  reportSyncFailure,
  setBackendConnected,
  useConnection,
  useSyncAttempt,
} from './connectionStore';
import { watchIdentity } from '../firebase/auth';
import { hasDeletionMarker, updateUser, watchUser } from '../firestore/users';
import { getSessionScope } from './core/sessionScope';
import { endSession, markProfileDeleted } from './sessionLifecycle';
import { useIdentity, useSessionStore } from './sessionStore';
import { applyUser, useOptionalUser, users } from './userStore';

function handleAuthState(authIdentity: Identity | null): void {
  const { identity, isDeletingAccount } = useSessionStore.getState();
  if (!identity || isDeletingAccount) return;
  if (authIdentity?.id === identity.id) useSessionStore.setState({ isConfirmed: true });
  else endSession('expired').catch(reportUnexpectedError);
}

async function handleMissingProfile(userId: string): Promise<void> {
  const scope = getSessionScope();
  if (!scope.isActive) return;
  // Only account deletion removes a profile.
  const hadProfile = users.get(userId) !== null;
  if (hadProfile && !useSessionStore.getState().isDeletingAccount) return signOut();

  const isDeleted = hadProfile || (await hasDeletionMarker(userId));
  if (!scope.isActive) return;
  if (isDeleted) await markProfileDeleted();
  else useSessionStore.setState({ profileAbsence: 'notCreated' });
}

function handleProfile(userId: string, user: User | null): void {
  if (user) applyUser(user);
  else handleMissingProfile(userId).catch(reportSyncFailure);
}

function handleProfileError(error: unknown): void {
  // A refusal is an answer, so the backend is reachable.
  setBackendConnected(true);
  reportSyncFailure(error);
}

/** Follows the sign-in state and the profile. The profile listener also reports connectivity. */
export function useAccountSync(): void {
  const identity = useIdentity();
  const userId = identity?.id;
  const isConfirmed = useSessionStore((state) => state.isConfirmed);
  const attempt = useSyncAttempt();

  useEffect(() => {
    if (!userId) return undefined;
    return watchIdentity({ onValue: handleAuthState, onError: reportSyncFailure });
  }, [userId, attempt]);

  useEffect(() => {
    if (!userId || !isConfirmed) return undefined;
    return watchUser(userId, {
      onValue: (user) => handleProfile(userId, user),
      onConnectionChange: setBackendConnected,
      onError: handleProfileError,
    });
  }, [userId, isConfirmed, attempt]);

  // A corrected address reaches the profile once it is verified.
  const profileEmail = useOptionalUser()?.email;
  const isOnline = useConnection() === 'online';
  useEffect(() => {
    if (isOnline && identity?.isEmailVerified && profileEmail && profileEmail !== identity.email) {
      updateUser(identity.id, { email: identity.email }).catch(reportUnexpectedError);
    }
  }, [identity, profileEmail, isOnline]);
}
