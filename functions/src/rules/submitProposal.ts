import type { ParsedRequest } from '@/domain/callables';
import { getPartnerId, type Couple } from '@/domain/couple/couple';
import { RefusalError } from '@/domain/refusal';
import { buildItems } from '@/domain/rules/buildItems';
import { isSameHousehold } from '@/domain/rules/household';
import { areSameAnswers, indexByKey } from '@/domain/rules/item';
import { findOpenRequiredQuestion } from '@/domain/rules/progress';
import { isSameRuleSet, type RuleProposal, type RuleSet } from '@/domain/rules/proposal';

import { readProposal, writeProposal } from './proposalDocument';
import { runCoupleTransaction } from '../couple/coupleDocument';
import { defineCallable } from '../shared/defineCallable';

type SubmitRequest = ParsedRequest<'submitProposal'>;

function isRetry(proposal: RuleProposal, request: SubmitRequest, callerId: string): boolean {
  return (
    proposal.proposerId === callerId &&
    proposal.baseVersionNo === request.baseVersionNo &&
    proposal.message === request.message &&
    isSameHousehold(proposal.household, request.household) &&
    areSameAnswers(proposal.items, request.items)
  );
}

function buildRuleSet(
  request: SubmitRequest,
  couple: Couple,
  activeVersion: RuleSet | null,
): RuleSet {
  const items = buildItems(request.items, couple.memberIds, activeVersion?.items);
  const itemsByKey = indexByKey(items);
  const skippedQuestionIds = request.skippedQuestionIds.filter((id) => !itemsByKey.has(id));
  const ruleSet = { household: request.household, items, skippedQuestionIds };
  if (items.length === 0) throw new RefusalError('noItems');
  if (findOpenRequiredQuestion(ruleSet)) throw new RefusalError('requiredUnanswered');
  return ruleSet;
}

/**
 * With `counterToId`, also rejects that pending proposal. If it was withdrawn in the meantime, the
 * new proposal is an ordinary one.
 */
export const submitProposal = defineCallable('submitProposal', (request, caller) =>
  runCoupleTransaction(request.coupleId, caller.id, async (transaction, couple) => {
    const [existingProposal, activeVersion, pendingProposal] = await Promise.all([
      readProposal(transaction, couple.id, request.proposalId),
      readProposal(transaction, couple.id, couple.activeVersionId),
      readProposal(transaction, couple.id, couple.pendingProposal?.id),
    ]);
    if (existingProposal) {
      if (!isRetry(existingProposal, request, caller.id)) throw new RefusalError('idConflict');
      return { couple, proposal: existingProposal };
    }
    const countersPending =
      pendingProposal?.id === request.counterToId && pendingProposal.reviewerId === caller.id;
    if (pendingProposal && !countersPending) throw new RefusalError('proposalPending');
    if (request.baseVersionNo > couple.activeVersionNo) throw new RefusalError('invalidRequest');

    const ruleSet = buildRuleSet(request, couple, activeVersion);
    if (isSameRuleSet(ruleSet, activeVersion) || isSameRuleSet(ruleSet, pendingProposal)) {
      throw new RefusalError('noChanges');
    }

    const now = Date.now();
    const rejection =
      pendingProposal &&
      writeProposal(transaction, couple, {
        ...pendingProposal,
        status: 'rejected',
        counteredById: request.proposalId,
        decidedAt: now,
      });
    return writeProposal(transaction, rejection?.couple ?? couple, {
      ...ruleSet,
      id: request.proposalId,
      coupleId: couple.id,
      proposerId: caller.id,
      reviewerId: getPartnerId(couple, caller.id),
      baseVersionNo: request.baseVersionNo,
      message: request.message,
      counterToId: pendingProposal?.id ?? null,
      counteredById: null,
      status: 'pending',
      rejectReason: null,
      versionNo: null,
      fingerprint: null,
      createdAt: now,
      decidedAt: null,
    });
  }),
);
