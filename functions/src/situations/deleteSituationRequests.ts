import { paths } from '@/domain/paths';
import { invalidateRevision } from '@/domain/shared/revision';

import { requireUser, writeUser } from '../account/userDocument';
import { deleteDocuments, getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Deletes all of the caller's requests, saved or not. The daily allowance is unaffected. */
export const deleteSituationRequests = defineCallable(
  'deleteSituationRequests',
  async (_request, caller) => {
    await deleteDocuments(getDatabase().collection(paths.situationRequests(caller.id)));
    return getDatabase().runTransaction(async (transaction) => {
      const user = await requireUser(transaction, caller.id);
      const situationRequestsRevision = invalidateRevision(user.situationRequestsRevision);
      return { user: writeUser(transaction, { ...user, situationRequestsRevision }) };
    });
  },
);
