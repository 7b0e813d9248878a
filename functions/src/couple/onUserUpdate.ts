import { onDocumentUpdated } from 'firebase-functions/firestore';

import { syncMember } from './member';

export const onUserUpdate = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params }) => {
    const isRenamed = data?.before.get('displayName') !== data?.after.get('displayName');
    if (isRenamed) await syncMember(params.userId);
  },
);
