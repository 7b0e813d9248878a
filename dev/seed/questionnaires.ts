import { randomUUID } from 'node:crypto';

import type { QuestionnaireRequest } from '@/domain/questionnaire/callables';
import type { Topic } from '@/domain/rules/topics';

import { callAs } from './callAs';
import type { LinkedCouple } from './couples';
import { SAMPLE_HOUSEHOLD } from './rules';

export async function startQuestionnaire(
  { coupleId, inviter }: LinkedCouple,
  topic: Topic = 'money',
): Promise<QuestionnaireRequest> {
  const request = { coupleId, questionnaireId: randomUUID() };
  await callAs(inviter, 'startQuestionnaire', { ...request, topic, household: SAMPLE_HOUSEHOLD });
  return request;
}
