import type { User } from 'firebase/auth';

import type { Credentials } from '@/domain/account/credentials';
import type { Identity } from '@/domain/account/identity';
import { RefusalError } from '@/domain/refusal';

import { loadFirebase, subscribeWhenLoaded, type Observer, type Unsubscribe } from './client';
import type { FirebaseClient } from './createClient';
import { getLanguage } from '../i18n/i18n';

type AuthClient = Pick<FirebaseClient, 'auth' | 'authSdk'>;

async function loadAuth(): Promise<AuthClient> {
  const { auth, authSdk } = await loadFirebase();
  // Selects the language of verification and reset mail.
  auth.languageCode = getLanguage();
  return { auth, authSdk };
}

async function requireCurrentUser(): Promise<AuthClient & { user: User }> {
  const client = await loadAuth();
  const user = client.auth.currentUser;
  if (!user) throw new RefusalError('signedOut');
  return { ...client, user };
}

function toIdentity({ uid, email, emailVerified }: User): Identity {
  return { id: uid, email: email ?? '', isEmailVerified: emailVerified };
}

export function watchIdentity({ onValue, onError }: Observer<Identity | null>): Unsubscribe {
  return subscribeWhenLoaded(
    ({ auth, authSdk }) =>
      authSdk.onAuthStateChanged(auth, (user) => onValue(user && toIdentity(user))),
    onError,
  );
}

/** Reloads the account. A change since `known` also renews the token, which is what rules read. */
export async function fetchIdentity(known: Identity): Promise<Identity> {
  const { user } = await requireCurrentUser();
  await user.reload();
  const identity = toIdentity(user);
  if (identity.isEmailVerified === known.isEmailVerified && identity.email === known.email)
    return known;
  await user.getIdToken(true);
  return identity;
}

export async function signIn({ email, password }: Credentials): Promise<Identity> {
  const { auth, authSdk } = await loadAuth();
  return toIdentity((await authSdk.signInWithEmailAndPassword(auth, email, password)).user);
}

export async function signUp({ email, password }: Credentials): Promise<Identity> {
  const { auth, authSdk } = await loadAuth();
  return toIdentity((await authSdk.createUserWithEmailAndPassword(auth, email, password)).user);
}

export async function signOut(): Promise<void> {
  const { auth, authSdk } = await loadAuth();
  await authSdk.signOut(auth);
}

export async function sendVerificationMail(): Promise<void> {
  const { user, authSdk } = await requireCurrentUser();
  await authSdk.sendEmailVerification(user);
}

export async function sendPasswordResetMail(email: string): Promise<void> {
  const { auth, authSdk } = await loadAuth();
  await authSdk.sendPasswordResetEmail(auth, email);
}

export async function reauthenticate(password: string): Promise<void> {
  const { user, authSdk } = await requireCurrentUser();
  const credential = authSdk.EmailAuthProvider.credential(user.email ?? '', password);
  await authSdk.reauthenticateWithCredential(user, credential);
}

/** The address changes only when the link in the mail is opened. */
export async function sendEmailChangeMail(newEmail: string): Promise<void> {
  const { user, authSdk } = await requireCurrentUser();
  await authSdk.verifyBeforeUpdateEmail(user, newEmail);
}

export async function deleteCurrentUser(): Promise<void> {
  const { user, authSdk } = await requireCurrentUser();
  await authSdk.deleteUser(user);
}
