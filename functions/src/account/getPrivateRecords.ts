import { blockSchema, outgoingInviteSchema } from '@/domain/invites/invite';

import { requireUser } from './userDocument';
import { readCouple } from '../couple/coupleDocument';
import { queryBlocks } from '../invites/blockDocument';
import { querySentInvites } from '../invites/inviteDocument';
import { readPrivateResponse } from '../questionnaire/questionnaireDocument';
import { readAnswers, readQuestions } from '../quiz/privateDocuments';
import { getDatabase } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

export const getPrivateRecords = defineCallable('getPrivateRecords', (_request, caller) =>
  getDatabase().runTransaction(
    async (transaction) => {
      const { coupleId } = await requireUser(transaction, caller.id);
      const couple = coupleId ? await readCouple(transaction, coupleId) : null;
      const round = couple?.openQuizRound && {
        coupleId: couple.id,
        roundId: couple.openQuizRound.id,
      };
      const invites = await transaction.get(querySentInvites(caller.id));
      const blocks = await transaction.get(queryBlocks('blockerId', caller.id));
      const responses = await Promise.all(
        couple?.questionnaires.map(({ id }) =>
          readPrivateResponse(transaction, { coupleId: couple.id, questionnaireId: id }, caller.id),
        ) ?? [],
      );
      return {
        sentInvites: invites.docs.map((snapshot) => outgoingInviteSchema.parse(snapshot.data())),
        blocks: blocks.docs.map((snapshot) => blockSchema.parse(snapshot.data())),
        openQuizQuestions: round ? await readQuestions(transaction, round, caller.id) : [],
        openQuizAnswers: round ? await readAnswers(transaction, round, caller.id) : [],
        unrevealedAnswers: responses.flatMap((items) => items ?? []),
      };
    },
    { readOnly: true },
  ),
);
