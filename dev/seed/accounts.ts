import { randomUUID } from 'node:crypto';

import type { NewUser } from '@/domain/account/user';
import { paths } from '@/domain/paths';
import { scoreTraits, type PersonalityResult } from '@/domain/personality/result';
import { z } from 'zod/v3';

import { getOrigin } from '../endpoints';
import { TEST_PASSWORD } from '../logins';
import { fetchMail, getRecipient, openMailLink } from '../mailbox';
import { postJson } from '../postJson';
import { adminDatabase } from './adminDatabase';

export interface Account {
  id: string;
  email: string;
  displayName: string;
  idToken: string;
}

export interface AccountOptions {
  displayName?: string;
  email?: string;
  isVerified?: boolean;
}

const sessionSchema = z.object({ localId: z.string(), idToken: z.string() });

export function callAuthApi(method: string, body: object): Promise<unknown> {
  return postJson(
    `${getOrigin('auth')}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=demo`,
    body,
  );
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@example.test`;
}

export async function openLatestMail(
  email: string,
  newPassword: string = TEST_PASSWORD,
): Promise<void> {
  const mail = (await fetchMail()).find((candidate) => getRecipient(candidate) === email);
  if (!mail) throw new Error(`No mail for email=${email}`);
  await openMailLink(mail, newPassword);
}

/** Signs up, verifies the address and writes the profile, as the app does. */
export async function createAccount({
  displayName = 'Sam',
  email = createUniqueEmail(),
  isVerified = true,
}: AccountOptions = {}): Promise<Account> {
  const credentials = { email, password: TEST_PASSWORD, returnSecureToken: true };
  const signUp = sessionSchema.parse(await callAuthApi('signUp', credentials));
  if (isVerified) {
    await callAuthApi('sendOobCode', { requestType: 'VERIFY_EMAIL', idToken: signUp.idToken });
    await openLatestMail(email);
  }
  const { localId: id, idToken } = sessionSchema.parse(
    await callAuthApi('signInWithPassword', credentials),
  );
  const user: NewUser = {
    id,
    email,
    displayName,
    birthYear: 1993,
    gender: 'undisclosed',
    createdAt: Date.now(),
  };
  await adminDatabase.doc(paths.user(id)).set(user);
  return { id, email, displayName, idToken };
}

export async function takePersonalityTest({ id }: Account, answers: number[]): Promise<void> {
  const result: PersonalityResult = {
    userId: id,
    answers,
    traits: scoreTraits(answers),
    takenAt: Date.now(),
  };
  await adminDatabase.doc(paths.personalityResult(id)).set(result);
}
