import { identitySchema, type Identity } from '@/domain/account/identity';
import { getCoupleIds } from '@/domain/account/user';

import { useConnectionStore } from './connectionStore';
import { deleteExportedFiles } from '../platform/fileExport';
import { reminderScheduler } from '../platform/reminders';
import { readEntry, removeEntries, writeEntry } from '../storage/entries';
import { getAreaPrefix, IDENTITY_KEY, USER_DATA_PREFIX } from '../storage/keys';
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

/** Wipes the user's data from the device. An expired session keeps the drafts. */
export async function endSession(reason: 'signedOut' | 'expired'): Promise<void> {
  const { userId } = getSessionScope();
  const hasExpired = reason === 'expired';
  closeSessionScope();
  // A write that ran after the wipe would bring data back.
  flushWrites();
  useSessionStore.setState({ ...SIGNED_OUT_STATE, hasExpired });
  useConnectionStore.setState({ backend: 'online', hasSyncFailed: false });
  await writeEntry(IDENTITY_KEY, null);
  await removeEntries(USER_DATA_PREFIX, hasExpired ? getAreaPrefix(userId, 'drafts') : undefined);
  deleteExportedFiles();
  await reminderScheduler?.cancel();
}
