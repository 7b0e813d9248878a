import { randomUUID } from 'node:crypto';

import type { CallableRequest } from '@/domain/callables';
import {
  getOfferedQuestions,
  isQuestionRequired,
  findQuestion,
  RULE_QUESTIONS,
} from '@/domain/rules/bank';
import { createBlankAnswer } from '@/domain/rules/buildItems';
import type { Household } from '@/domain/rules/household';
import type { RuleAnswer } from '@/domain/rules/item';
import type { RuleProposal } from '@/domain/rules/proposal';

import { callAs } from './callAs';
import type { LinkedCouple } from './couples';

export type SubmitRequest = CallableRequest<'submitProposal'>;

export const SAMPLE_HOUSEHOLD: Household = { coupleKind: 'married', includesChildren: false };

export function createTemplateAnswer(questionId: string, fields: Partial<RuleAnswer>): RuleAnswer {
  const question = findQuestion(questionId);
  if (!question) throw new Error(`Unknown questionId=${questionId}`);
  return {
    ...createBlankAnswer({ key: questionId, topic: question.topic, source: 'template' }),
    ...fields,
  };
}

export function createCustomAnswer(
  title: string,
  body: string,
  fields: Partial<RuleAnswer> = {},
): RuleAnswer {
  return {
    ...createBlankAnswer({ key: randomUUID(), topic: 'future', source: 'custom' }),
    title,
    body,
    ...fields,
  };
}

/** Answers every question offered to `household`, varying the options and members. */
export function answerAllQuestions(
  household: Household,
  memberIds: readonly string[],
): RuleAnswer[] {
  return getOfferedQuestions(household).map((question, index) => {
    if (question.kind === 'text') {
      const translation = { language: 'ja', title: '', body: question.example.ja } as const;
      return createTemplateAnswer(question.id, { body: question.example.en, translation });
    }
    const option = question.options[index % question.options.length];
    const memberId = option?.namesMember ? memberIds[index % 2] : null;
    return createTemplateAnswer(question.id, { optionId: option?.id, memberId });
  });
}

/** A valid first proposal of one rule, with `overrides` applied. */
export function createSubmitRequest(
  coupleId: string,
  overrides: Partial<SubmitRequest> = {},
): SubmitRequest {
  return {
    coupleId,
    proposalId: randomUUID(),
    baseVersionNo: 0,
    household: SAMPLE_HOUSEHOLD,
    items: [createTemplateAnswer('accounts', { optionId: 'joint' })],
    skippedQuestionIds: RULE_QUESTIONS.filter(isQuestionRequired).map(({ id }) => id),
    message: '',
    counterToId: null,
    ...overrides,
  };
}

/** The inviter submits a proposal. */
export async function submitProposal(
  { coupleId, inviter }: LinkedCouple,
  overrides: Partial<SubmitRequest> = {},
): Promise<SubmitRequest> {
  const request = createSubmitRequest(coupleId, overrides);
  await callAs(inviter, 'submitProposal', request);
  return request;
}

/** The inviter submits a proposal and the invitee approves it. */
export async function agreeOnVersion(
  couple: LinkedCouple,
  overrides: Partial<SubmitRequest> = {},
): Promise<RuleProposal> {
  const { coupleId, proposalId } = await submitProposal(couple, overrides);
  return (await callAs(couple.invitee, 'approveProposal', { coupleId, proposalId })).proposal;
}
