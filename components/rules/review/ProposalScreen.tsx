import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RuleProposal } from '@/domain/rules/proposal';
import { useProposal, useVersion } from '@/lib/stores/rulesStore';

import { ProposalStatusCard } from './ProposalStatusCard';
import { ReviewerActions } from './ReviewerActions';
import { useCoupleContext } from '../../couple/CoupleContext';
import { ChoiceGroup } from '../../shared/ChoiceGroup';
import { LoadBoundary } from '../../shared/LoadBoundary';
import { FallbackScreen, Screen } from '../../shared/screen/Screen';
import { RuleDiff } from '../diff/RuleDiff';

const BASELINES = ['agreed', 'original'] as const;

function ProposalReview({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  const isPending = proposal.status === 'pending';
  const [baseline, setBaseline] = useState<(typeof BASELINES)[number]>('agreed');
  const baselines = {
    agreed: useVersion(couple.id, isPending ? couple.activeVersionNo : proposal.baseVersionNo),
    original: useProposal(couple.id, proposal.counterToId),
  };
  // Nobody may approve before the diff is on screen.
  const canDecide =
    isPending && proposal.reviewerId === userId && baselines.agreed.status === 'ready';

  return (
    <Screen
      title={proposal.counterToId ? t('rules.review.counterTitle') : t('rules.review.title')}
      contentKey={proposal.status}
      footer={canDecide && <ReviewerActions proposal={proposal} />}
    >
      <ProposalStatusCard proposal={proposal} />
      {proposal.counterToId ? (
        <ChoiceGroup
          label={t('rules.review.compareWith')}
          options={BASELINES.map((value) => ({
            value,
            label: t(`rules.review.baselines.${value}`),
          }))}
          value={baseline}
          onChange={setBaseline}
        />
      ) : null}
      <LoadBoundary state={baselines[baseline]}>
        {(before) => <RuleDiff before={before} after={proposal} showsLegalNotes={isPending} />}
      </LoadBoundary>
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
