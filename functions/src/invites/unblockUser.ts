import { getBlockPath } from './blockDocument';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const unblockUser = defineCallable('unblockUser', async ({ blockedId }, caller) => {
  await getDatabase().doc(getBlockPath(caller.id, blockedId)).delete();
  return {};
});
