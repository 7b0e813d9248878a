import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';
import { getBlockPath } from './blockDocument';

export const unblockUser = defineCallable('unblockUser', async ({ blockedId }, caller) => {
  await getDatabase().doc(getBlockPath(caller.id, blockedId)).delete();
  return {};
});
