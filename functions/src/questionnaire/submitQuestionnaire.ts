import { getPartnerId } from '@/domain/couple/couple';
import { RefusalError } from '@/domain/refusal';
import { buildItems } from '@/domain/rules/buildItems';
import { areSameAnswers } from '@/domain/rules/item';

import {
  getResponsePath,
  readPrivateResponse,
  readQuestionnaire,
  writeQuestionnaire,
} from './questionnaireDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { deleteDocument, writeDocument } from '../shared/database';
import { defineCallable } from '../shared/defineCallable';

/** Stores the first member's answers privately. The second member's submission reveals both. */
export const submitQuestionnaire = defineCallable('submitQuestionnaire', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const partnerId = getPartnerId(couple, caller.id);
    const [questionnaire, ownPrivateItems, partnerItems] = await Promise.all([
      readQuestionnaire(transaction, request),
      readPrivateResponse(transaction, request, caller.id),
      readPrivateResponse(transaction, request, partnerId),
    ]);
    if (!questionnaire || questionnaire.status === 'cancelled') {
      throw new RefusalError('questionnaireClosed');
    }
    const submittedItems = questionnaire.responses[caller.id] ?? ownPrivateItems;
    if (submittedItems) {
      if (!areSameAnswers(submittedItems, request.items))
        throw new RefusalError('alreadySubmitted');
      return { couple, questionnaire };
    }
    if (request.items.some(({ key }) => !questionnaire.questionIds.includes(key))) {
      throw new RefusalError('invalidRequest');
    }

    const items = buildItems(request.items, couple.memberIds);
    if (!partnerItems) {
      writeDocument(transaction, getResponsePath(request, caller.id), { items });
      return writeQuestionnaire(transaction, couple, {
        ...questionnaire,
        status: 'open',
        submittedIds: [caller.id],
      });
    }
    deleteDocument(transaction, getResponsePath(request, partnerId));
    return writeQuestionnaire(transaction, couple, {
      ...questionnaire,
      status: 'revealed',
      submittedIds: couple.memberIds,
      responses: { [caller.id]: items, [partnerId]: partnerItems },
    });
  }),
);
