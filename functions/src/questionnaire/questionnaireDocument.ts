import type { Couple } from '@/domain/couple/couple';
import { paths } from '@/domain/paths';
import type { QuestionnaireReply, QuestionnaireRequest } from '@/domain/questionnaire/callables';
import type { QuestionnaireSummary } from '@/domain/questionnaire/coupleFields';
import {
  privateResponseSchema,
  questionnaireSchema,
  type Questionnaire,
} from '@/domain/questionnaire/questionnaire';
import type { RuleItem } from '@/domain/rules/item';
import { incrementRevision } from '@/domain/shared/revision';
import type { Transaction } from 'firebase-admin/firestore';

import { writeCouple } from '../couple/coupleDocument';
import { readDocument, writeDocument } from '../shared/database';

export function getQuestionnairePath({ coupleId, questionnaireId }: QuestionnaireRequest): string {
  return `${paths.questionnaires(coupleId)}/${questionnaireId}`;
}

export function getResponsePath(request: QuestionnaireRequest, memberId: string): string {
  return `${paths.questionnaireResponses(request.coupleId, request.questionnaireId)}/${memberId}`;
}

export function readQuestionnaire(
  transaction: Transaction,
  request: QuestionnaireRequest,
): Promise<Questionnaire | null> {
  return readDocument(transaction, getQuestionnairePath(request), questionnaireSchema);
}

/** Null unless `memberId` has submitted and is waiting for the partner. */
export async function readPrivateResponse(
  transaction: Transaction,
  request: QuestionnaireRequest,
  memberId: string,
): Promise<RuleItem[] | null> {
  const path = getResponsePath(request, memberId);
  const response = await readDocument(transaction, path, privateResponseSchema);
  return response?.items ?? null;
}

/** Writes the questionnaire with the next revision, and makes it the couple's latest of its topic. */
export function writeQuestionnaire(
  transaction: Transaction,
  couple: Couple,
  { submittedIds, ...content }: Omit<Questionnaire, 'revision'> & QuestionnaireSummary,
): QuestionnaireReply {
  const { id, topic, status } = content;
  const questionnairesRevision = incrementRevision(couple.questionnairesRevision);
  const questionnaire = { ...content, revision: questionnairesRevision.revision };
  const questionnaires = [
    ...couple.questionnaires.filter((summary) => summary.topic !== topic),
    { id, topic, status, submittedIds },
  ];
  const path = getQuestionnairePath({ coupleId: couple.id, questionnaireId: id });
  writeDocument(transaction, path, questionnaire);
  return {
    questionnaire,
    couple: writeCouple(transaction, { ...couple, questionnaires, questionnairesRevision }),
  };
}
