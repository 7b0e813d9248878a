import { RefusalError } from '@/domain/refusal';

import { requireCouple } from './coupleDocument';
import { unlinkMembers } from './unlinkMembers';
import { requireUser } from '../account/userDocument';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const unlinkCouple = defineCallable('unlinkCouple', ({ coupleId, linkedAt }, caller) =>
  getDatabase().runTransaction(async (transaction) => {
    const couple = await requireCouple(transaction, coupleId, caller.id);
    const user = await requireUser(transaction, caller.id);
    if (couple.status === 'unlinked') return { user, couple };
    if (couple.linkedAt !== linkedAt) throw new RefusalError('idConflict');
    return unlinkMembers(transaction, couple, user);
  }),
);
