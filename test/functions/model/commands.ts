import { randomUUID } from 'node:crypto';

import { createQuestions } from '@/dev/seed/quiz';
import { createCustomAnswer, createSubmitRequest, SAMPLE_HOUSEHOLD } from '@/dev/seed/rules';
import { createCoupleId } from '@/domain/couple/coupleId';

/** Relative frequencies, chosen so that runs reach approvals, reveals and finished rounds. */
export const COMMAND_WEIGHTS = {
  sendInvite: 8,
  acceptInvite: 10,
  declineInvite: 1,
  cancelInvite: 2,
  unlinkCouple: 1,
  submitProposal: 8,
  approveProposal: 8,
  rejectProposal: 2,
  withdrawProposal: 2,
  markReviewed: 1,
  startQuizRound: 3,
  submitQuizQuestions: 8,
  answerQuizQuestion: 8,
  cancelQuizRound: 1,
  startQuestionnaire: 2,
  submitQuestionnaire: 4,
  cancelQuestionnaire: 1,
};

/** The requests of one command, built from `state` as the actor's app would build them. */
export function createRequests({ name, actor, other, isVariant }, state) {
  const [actorUser, otherUser] = [actor, other].map(({ id }) =>
    state.users.find((user) => user.id === id),
  );
  const coupleId = actorUser.coupleId ?? createCoupleId(actor.id, other.id);
  const couple = state.couples.find(({ id }) => id === coupleId);
  const proposalId = couple?.pendingProposal?.id ?? couple?.activeVersionId ?? 'none';
  const roundId = couple?.openQuizRound?.id ?? 'none';
  const questionnaireId = couple?.questionnaires[0]?.id ?? 'none';

  switch (name) {
    case 'sendInvite':
      return [{ inviteId: randomUUID(), toEmail: other.email }];
    case 'acceptInvite':
    case 'declineInvite':
      return [{ inviteId: otherUser.outgoingInvite?.id ?? 'none', blocksSender: false }];
    case 'cancelInvite':
      return [{ inviteId: actorUser.outgoingInvite?.id ?? 'none' }];
    case 'unlinkCouple':
      return [{ coupleId, linkedAt: couple?.linkedAt ?? 0 }];
    case 'submitProposal':
      return [
        createSubmitRequest(coupleId, {
          baseVersionNo: couple?.activeVersionNo ?? 0,
          items: [createCustomAnswer('Rule', randomUUID())],
          counterToId: isVariant ? proposalId : null,
        }),
      ];
    case 'approveProposal':
    case 'rejectProposal':
    case 'withdrawProposal':
      return [{ coupleId, proposalId, reason: '' }];
    case 'markReviewed':
      return [{ coupleId, lastReviewedAt: couple?.lastReviewedAt ?? 0 }];
    case 'startQuizRound':
      return [{ coupleId, roundId: randomUUID() }];
    case 'submitQuizQuestions':
    case 'cancelQuizRound':
      return [{ coupleId, roundId, questions: createQuestions(actor) }];
    case 'answerQuizQuestion': {
      const promptIds = couple?.rounds.find(({ id }) => id === roundId)?.promptIds ?? ['none'];
      const authorId = coupleId.split('_').find((id) => id !== actor.id);
      return promptIds.map((promptId) => ({
        coupleId,
        roundId,
        authorId,
        promptId,
        chosenIndex: isVariant ? 1 : 0,
      }));
    }
    case 'startQuestionnaire':
      return [
        { coupleId, questionnaireId: randomUUID(), topic: 'money', household: SAMPLE_HOUSEHOLD },
      ];
    case 'submitQuestionnaire':
    case 'cancelQuestionnaire':
      return [{ coupleId, questionnaireId, items: [] }];
  }
}
