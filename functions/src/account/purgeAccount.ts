import { paths } from '@/domain/paths';
import { invalidateRevision } from '@/domain/shared/revision';
import { DAY_MS } from '@/domain/shared/time';
import { omit } from 'es-toolkit';

import { readUser } from './userDocument';
import { readCouple, writeCouple } from '../couple/coupleDocument';
import { unlinkMembers } from '../couple/unlinkMembers';
import { purgeInvitesAndBlocks } from '../invites/purge';
import { purgeQuestionnaireResponses } from '../questionnaire/purge';
import { purgeQuizContent } from '../quiz/purge';
import { deleteDocument, getDatabase, writeDocument } from '../shared/database';

/** Far longer than an ID token's hour, so that an interrupted deletion can be finished. */
const DELETION_MARKER_LIFETIME_MS = 30 * DAY_MS;

/** After this transaction, neither a callable nor a direct write can add data for `userId`. */
function closeAccount(userId: string): Promise<void> {
  return getDatabase().runTransaction(async (transaction) => {
    const user = await readUser(transaction, userId);
    const couple = user?.coupleId ? await readCouple(transaction, user.coupleId) : null;
    if (user && couple) await unlinkMembers(transaction, couple, user);
    deleteDocument(transaction, paths.user(userId));
    deleteDocument(transaction, paths.usage(userId));
    writeDocument(transaction, paths.deletedUser(userId), {
      expiresAt: new Date(Date.now() + DELETION_MARKER_LIFETIME_MS),
    });
  });
}

/** Resolves to the number of members who remain. */
function removeMember(coupleId: string, userId: string): Promise<number> {
  return getDatabase().runTransaction(async (transaction) => {
    const couple = await readCouple(transaction, coupleId);
    const members = omit(couple?.members ?? {}, [userId]);
    if (couple?.members[userId]) {
      writeCouple(transaction, {
        ...couple,
        members,
        quizRoundsRevision: invalidateRevision(couple.quizRoundsRevision),
        questionnairesRevision: invalidateRevision(couple.questionnairesRevision),
      });
    }
    return Object.keys(members).length;
  });
}

async function purgeFromCouple(coupleId: string, userId: string): Promise<void> {
  // Content goes first: removeMember makes the partner's device fetch these collections again.
  await purgeQuizContent(coupleId, userId);
  await purgeQuestionnaireResponses(coupleId, userId);
  const remainingMemberCount = await removeMember(coupleId, userId);
  if (remainingMemberCount === 0) {
    await getDatabase().recursiveDelete(getDatabase().doc(paths.couple(coupleId)));
  }
}

/** Deletes all of a user's data. Idempotent, so a second run completes an interrupted one. */
export async function purgeAccount(userId: string): Promise<void> {
  const database = getDatabase();
  await closeAccount(userId);
  const couples = await database
    .collection(paths.couples())
    .where('memberIds', 'array-contains', userId)
    .get();
  await Promise.all([
    ...couples.docs.map(({ id }) => purgeFromCouple(id, userId)),
    purgeInvitesAndBlocks(userId),
    database.recursiveDelete(database.doc(paths.user(userId))),
  ]);
}
