import { paths } from '@/domain/paths';

import { createAuthTrigger } from '../shared/authTrigger';
import { getDatabase, rewriteDocuments } from '../shared/database';

/** Records the match only. The address is not verified yet, so this grants no access. */
export const onUserCreate = createAuthTrigger().onCreate(async ({ uid, email }) => {
  if (!email) return;
  const pendingInvites = getDatabase()
    .collection(paths.invites())
    .where('toEmail', '==', email.toLowerCase())
    .where('status', '==', 'pending');
  await rewriteDocuments(pendingInvites, () => ({ toUserId: uid }));
});
