export const LANGUAGE_KEY = 'koyubi/language';
export const IDENTITY_KEY = 'koyubi/identity';
export const PENDING_SIGN_OUT_KEY = 'koyubi/pendingSignOut';
export const USER_DATA_PREFIX = 'koyubi/users/';

/** A forced sign-out wipes `cache` and keeps `drafts`. */
export type StorageArea = 'cache' | 'drafts';

export function getAreaPrefix(userId: string, area: StorageArea): string {
  return `${USER_DATA_PREFIX}${userId}/${area}/`;
}
