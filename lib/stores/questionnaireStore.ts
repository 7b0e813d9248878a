import type { CallableRequest } from '@/domain/callables';
import type { Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import {
  questionnaireDraftSchema,
  questionnaireSchema,
  type Questionnaire,
} from '@/domain/questionnaire/questionnaire';
import type { AnswerSet } from '@/domain/rules/draft';
import type { RuleAnswer } from '@/domain/rules/item';

import { CACHE_BUDGETS } from './cacheBudgets';
import { CachedCollection } from './core/cachedCollection';
import { DeviceStore } from './core/deviceStore';
import { getBudgetPerCouple } from './coupleStore';
import { sendCommand } from './sendCommand';

export const questionnaires = new CachedCollection<Couple, Questionnaire>({
  name: 'questionnaires',
  schema: questionnaireSchema,
  getPath: paths.questionnaires,
  getRevision: (couple) => couple.questionnairesRevision,
  getBudgetBytes: () => getBudgetPerCouple(CACHE_BUDGETS.questionnaires),
});

export const questionnaireDrafts = new DeviceStore<AnswerSet>({
  area: 'drafts',
  name: 'questionnaires',
  schema: questionnaireDraftSchema,
});

/** By topic, so that unsent answers carry over when a cancelled questionnaire is run again. */
export function getQuestionnaireDraftId({
  coupleId,
  topic,
}: Pick<Questionnaire, 'coupleId' | 'topic'>): string {
  return `${coupleId}/${topic}`;
}

export async function startQuestionnaire(
  request: CallableRequest<'startQuestionnaire'>,
): Promise<void> {
  const { questionnaire } = await sendCommand('startQuestionnaire', request);
  questionnaires.insert(request.coupleId, questionnaire);
}

export async function submitQuestionnaire(
  questionnaire: Questionnaire,
  answers: RuleAnswer[],
): Promise<void> {
  const { coupleId, id: questionnaireId, questionIds } = questionnaire;
  const items = answers.filter(({ key }) => questionIds.includes(key));
  const reply = await sendCommand('submitQuestionnaire', { coupleId, questionnaireId, items });
  questionnaires.insert(coupleId, reply.questionnaire);
  questionnaireDrafts.set(getQuestionnaireDraftId(questionnaire), null);
}
