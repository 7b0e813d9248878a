import { RefusalError } from '@/domain/refusal';
import { MINUTE_MS } from '@/domain/shared/time';

import { purgeAccount } from './purgeAccount';
import { defineCallable } from '../shared/defineCallable';

const MAX_SIGN_IN_AGE_MS = 5 * MINUTE_MS;

export const deleteAccount = defineCallable('deleteAccount', async (_request, caller) => {
  if (Date.now() - caller.authenticatedAt > MAX_SIGN_IN_AGE_MS) {
    throw new RefusalError('recentSignInRequired');
  }
  await purgeAccount(caller.id);
  return {};
});
