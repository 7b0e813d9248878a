import type { Credentials } from '@/domain/account/credentials';

import { reportUnexpectedError } from '../crashReports';
import { getSdkErrorCode } from '../failure';
import * as auth from '../firebase/auth';
import { loadFirebase } from '../firebase/client';
import { callFunction } from '../firestore/callFunction';
import { listKeys, writeEntry } from '../storage/entries';
import { getAreaPrefix, IDENTITY_KEY } from '../storage/keys';
import { hasDraftInMemory } from './core/deviceStore';
import { getSessionScope } from './core/sessionScope';
import {
  endSession,
  markProfileDeleted,
  signOutOfFirebase,
  startSession,
} from './sessionLifecycle';
import { useSessionStore } from './sessionStore';

export { sendVerificationMail } from '../firebase/auth';

/** Starts loading the SDK while the user types. */
export function prepareSignIn(): void {
  loadFirebase().catch(reportUnexpectedError);
}

export async function signIn(credentials: Credentials): Promise<void> {
  await startSession(await auth.signIn(credentials));
}

export async function signUp(credentials: Credentials): Promise<void> {
  const identity = await auth.signUp(credentials);
  // The account exists either way, and Home offers to send the mail again.
  await auth.sendVerificationMail().catch(reportUnexpectedError);
  await startSession(identity);
}

export async function signOut(): Promise<void> {
  await endSession('signedOut');
  await signOutOfFirebase();
}

/** Succeeds for an unknown address too, so that the form reveals no account. */
export async function requestPasswordReset(email: string): Promise<void> {
  try {
    await auth.sendPasswordResetMail(email);
  } catch (error) {
    if (getSdkErrorCode(error) !== 'auth/user-not-found') throw error;
  }
}

export async function requestEmailChange({ email, password }: Credentials): Promise<void> {
  await auth.reauthenticate(password);
  await auth.sendEmailChangeMail(email);
}

export async function refreshIdentity(): Promise<void> {
  const scope = getSessionScope();
  const knownIdentity = useSessionStore.getState().identity;
  if (!knownIdentity) return;
  const identity = await auth.fetchIdentity(knownIdentity);
  if (identity === knownIdentity || !scope.isActive) return;
  useSessionStore.setState({ identity });
  await writeEntry(IDENTITY_KEY, identity);
}

export async function deleteAccount(password: string): Promise<void> {
  await auth.reauthenticate(password);
  useSessionStore.setState({ isDeletingAccount: true });
  try {
    await callFunction('deleteAccount', {});
    // The listener may report this only after the next step has failed.
    await markProfileDeleted();
    await auth.deleteCurrentUser();
    await endSession('signedOut');
  } finally {
    useSessionStore.setState({ isDeletingAccount: false });
  }
}

export async function hasDrafts(): Promise<boolean> {
  if (hasDraftInMemory()) return true;
  return (await listKeys(getAreaPrefix(getSessionScope().userId, 'drafts'))).length > 0;
}
