import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/shared/time';

import { purgeAccount } from './purgeAccount';
import { createAuthTrigger } from '../shared/authTrigger';
import { defineCallable } from '../shared/defineCallable';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount = defineCallable('deleteAccount', async (_request, caller) => {
  if (Date.now() - caller.authenticatedAt > MAX_SIGN_IN_AGE_MS) {
    throw new RefusalError('recentSignInRequired');
  }
  await purgeAccount(caller.id);
  return {};
});

/** Covers an account that is deleted outside the app, such as in the Firebase console. */
export const onUserDelete = createAuthTrigger().onDelete(({ uid }) => purgeAccount(uid));
