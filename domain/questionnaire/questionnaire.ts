import { z } from 'zod/v3';

import type { QuestionnaireSummary } from './coupleFields';
import { coupleIdSchema } from '../couple/coupleId';
import { householdSchema } from '../rules/household';
import { ruleItemSchema } from '../rules/item';
import { topicSchema } from '../rules/topics';
import { countSchema, idSchema, timestampSchema } from '../shared/primitives';

/** One run of "Answer apart": a topic's questions, answered privately by each member. */
export const questionnaireSchema = z.object({
  id: idSchema,
  coupleId: coupleIdSchema,
  topic: topicSchema,
  household: householdSchema,
  questionIds: z.array(idSchema),
  status: z.enum(['open', 'revealed', 'cancelled']),
  /** Keyed by user id. Empty until both members have submitted. */
  responses: z.record(z.array(ruleItemSchema)),
  createdAt: timestampSchema,
  revision: countSchema,
});
export type Questionnaire = z.infer<typeof questionnaireSchema>;

/** The first member's answers, which only the server can read until the reveal. */
export const privateResponseSchema = z.object({ items: z.array(ruleItemSchema) });

export const questionnaireDraftSchema = z.object({
  items: z.array(ruleItemSchema),
  skippedQuestionIds: z.array(idSchema),
});

export type QuestionnaireStage = 'notStarted' | 'answering' | 'waiting' | 'revealed';

export function getQuestionnaireStage(
  summary: QuestionnaireSummary | undefined,
  userId: string,
): QuestionnaireStage {
  if (!summary) return 'notStarted';
  if (summary.status === 'revealed') return 'revealed';
  return summary.submittedIds.includes(userId) ? 'waiting' : 'answering';
}

export function getUnansweredQuestionnaires(
  summaries: QuestionnaireSummary[],
  userId: string,
): QuestionnaireSummary[] {
  return summaries.filter((summary) => getQuestionnaireStage(summary, userId) === 'answering');
}

export function isUsersQuestionnaireTurn(
  summaries: QuestionnaireSummary[],
  userId: string,
): boolean {
  return getUnansweredQuestionnaires(summaries, userId).length > 0;
}
