import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleProposal } from '@/domain/rules/proposal';
import { useProposal, useVersion } from '@/lib/stores/rulesStore';

import { ProposalStatusCard } from './ProposalStatusCard';
import { ReviewerActions } from './ReviewerActions';
import { useCoupleContext } from '../../couple/CoupleContext';
import { SeenOutcomeMarker } from '../../couple/SeenOutcomeMarker';
import { FallbackScreen, Screen } from '../../shared/screen/Screen';
import { ProposalDiff } from '../diff/ProposalDiff';

function ProposalReview({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  const isPending = proposal.status === 'pending';
  const agreed = useVersion(couple.id, isPending ? couple.activeVersionNo : proposal.baseVersionNo);
  // Nobody may approve before the diff is on screen.
  const canDecide = isPending && proposal.reviewerId === userId && agreed.status === 'ready';

  return (
    <Screen
      title={proposal.counterToId ? t('rules.review.counterTitle') : t('rules.review.title')}
      contentKey={proposal.status}
      footer={canDecide && <ReviewerActions proposal={proposal} />}
    >
      <ProposalStatusCard proposal={proposal} />
      <ProposalDiff
        proposed={proposal}
        agreed={agreed}
        counterToId={proposal.counterToId}
        showsLegalNotes={isPending}
      />
      <SeenOutcomeMarker outcomeId={proposal.id} />
    </Screen>
  );
}

export function ProposalScreen({ proposalId }: { proposalId: string }): ReactNode {
  const { t } = useTranslation();
  const state = useProposal(useCoupleContext().couple.id, proposalId);
  if (state.status !== 'ready' || !state.value)
    return <FallbackScreen title={t('rules.review.title')} state={state} />;
  return <ProposalReview key={proposalId} proposal={state.value} />;
}
