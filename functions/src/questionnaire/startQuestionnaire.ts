import { RefusalError } from '@/domain/refusal';
import { getOfferedQuestions } from '@/domain/rules/bank';
import { isSameHousehold } from '@/domain/rules/household';

import { readQuestionnaire, writeQuestionnaire } from './questionnaireDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

export const startQuestionnaire = defineCallable('startQuestionnaire', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const { topic, household } = request;
    const questionnaire = await readQuestionnaire(transaction, request);
    if (questionnaire?.topic === topic && isSameHousehold(questionnaire.household, household)) {
      return { couple, questionnaire };
    }
    if (questionnaire) throw new RefusalError('idConflict');
    if (
      couple.questionnaires.some((summary) => summary.topic === topic && summary.status === 'open')
    ) {
      throw new RefusalError('questionnaireOpen');
    }

    const questions = getOfferedQuestions(household).filter((question) => question.topic === topic);
    return writeQuestionnaire(transaction, couple, {
      id: request.questionnaireId,
      coupleId: couple.id,
      topic,
      household,
      questionIds: questions.map(({ id }) => id),
      status: 'open',
      submittedIds: [],
      responses: {},
      createdAt: Date.now(),
    });
  }),
);
