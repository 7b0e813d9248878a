import type { Couple } from '@/domain/couple/couple';
import type { Questionnaire } from '@/domain/questionnaire/questionnaire';
import { RefusalError } from '@/domain/refusal';
import { incrementRevision } from '@/domain/shared/revision';
import type { Transaction } from 'firebase-admin/firestore';

import { getQuestionnairePath, getResponsePath, readQuestionnaire } from './questionnaireDocument';
import { runCoupleTransaction, writeCouple } from '../couple/coupleDocument';
import { deleteDocument, updateDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Deletes the unrevealed answers. Returns the changed couple, which the caller must write. */
export function cancelOpenQuestionnaire(
  transaction: Transaction,
  couple: Couple,
  questionnaireId: string,
): Couple {
  const request = { coupleId: couple.id, questionnaireId };
  const questionnairesRevision = incrementRevision(couple.questionnairesRevision);
  updateDocument<Questionnaire>(transaction, getQuestionnairePath(request), {
    status: 'cancelled',
    revision: questionnairesRevision.revision,
  });
  for (const memberId of couple.memberIds) {
    deleteDocument(transaction, getResponsePath(request, memberId));
  }
  const questionnaires = couple.questionnaires.filter(({ id }) => id !== questionnaireId);
  return { ...couple, questionnaires, questionnairesRevision };
}

export const cancelQuestionnaire = defineCallable('cancelQuestionnaire', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const questionnaire = await readQuestionnaire(transaction, request);
    if (questionnaire?.status === 'cancelled') return { couple };
    if (questionnaire?.status !== 'open') throw new RefusalError('questionnaireClosed');
    const nextCouple = cancelOpenQuestionnaire(transaction, couple, questionnaire.id);
    return { couple: writeCouple(transaction, nextCouple) };
  }),
);
