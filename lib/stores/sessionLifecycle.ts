import { z } from 'zod/v3';

import { identitySchema, type Identity } from '@/domain/account/identity';
import { getCoupleIds } from '@/domain/account/user';

import { useConnectionStore } from './connectionStore';
import { reportUnexpectedError } from '../crashReports';
import { signOut } from '../firebase/auth';
import { deleteExportedFiles } from '../platform/fileExport';
import { reminderScheduler } from '../platform/reminders';
import { readEntry, removeEntries, writeEntry } from '../storage/entries';
import {
  getAreaPrefix,
  IDENTITY_KEY,
  PENDING_SIGN_OUT_KEY,
  USER_DATA_PREFIX,
} from '../storage/keys';
import { flushWrites } from '../storage/writeBuffer';
import { closeSessionScope, getSessionScope, openSessionScope } from './core/sessionScope';
import { couples } from './coupleStore';
import { SIGNED_OUT_STATE, useSessionStore } from './sessionStore';
import { users } from './userStore';

/** Opens the stored session with what Home needs, without any network request. */
export async function restoreSession(): Promise<void> {
  const identity = await readEntry(IDENTITY_KEY, identitySchema).catch(() => null);
  if (identity) {
    openSessionScope(identity.id);
    const user = await users.load(identity.id);
    if (user) await Promise.all(getCoupleIds(user).map((coupleId) => couples.load(coupleId)));
    useConnectionStore.setState({ backend: 'connecting' });
  } else if (await readEntry(PENDING_SIGN_OUT_KEY, z.boolean()).catch(() => true)) {
    signOutOfFirebase().catch(reportUnexpectedError);
  }
  useSessionStore.setState({ identity });
}

/** Also removes whatever another user left on the device. */
export async function startSession(identity: Identity): Promise<void> {
  await removeEntries(USER_DATA_PREFIX, getAreaPrefix(identity.id, 'drafts'));
  await writeEntry(IDENTITY_KEY, identity);
  openSessionScope(identity.id);
  useConnectionStore.setState({ backend: 'connecting', hasSyncFailed: false });
  useSessionStore.setState({ ...SIGNED_OUT_STATE, identity, isConfirmed: true });
}

/** Removes the user's data from the device, except under `keptPrefix`, and stops further writes. */
async function wipeUserData(keptPrefix?: string): Promise<void> {
  getSessionScope().isActive = false;
  // A buffered write that ran after the wipe would bring data back.
  flushWrites();
  await removeEntries(USER_DATA_PREFIX, keptPrefix);
  deleteExportedFiles();
  await reminderScheduler?.cancel();
}

/** The session stays open, so that the user can still delete the sign-in account. */
export function markProfileDeleted(): Promise<void> {
  useSessionStore.setState({ profileAbsence: 'deleted' });
  return wipeUserData();
}

/** An expired session keeps the drafts. */
export async function endSession(reason: 'signedOut' | 'expired'): Promise<void> {
  const hasExpired = reason === 'expired';
  const keptPrefix = hasExpired ? getAreaPrefix(getSessionScope().userId, 'drafts') : undefined;
  closeSessionScope();
  useSessionStore.setState({ ...SIGNED_OUT_STATE, hasExpired });
  useConnectionStore.setState({ backend: 'online', hasSyncFailed: false });
  await Promise.all([writeEntry(IDENTITY_KEY, null), wipeUserData(keptPrefix)]);
}

/** The SDK queues this behind its start-up request, so the next launch may have to finish it. */
export async function signOutOfFirebase(): Promise<void> {
  await writeEntry(PENDING_SIGN_OUT_KEY, true);
  await signOut();
  await writeEntry(PENDING_SIGN_OUT_KEY, null);
}
