import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isVersion, type RuleProposal } from '@/domain/rules/proposal';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { Notice } from '../../shared/Notice';
import { SpringEntrance } from '../../shared/SpringEntrance';
import { StatusCard } from '../../shared/StatusCard';
import { Text } from '../../shared/Text';
import { useAnnouncement } from '../../shared/useAnnouncement';
import { STATUS_APPEARANCES } from '../proposalStatus';
import { useRuleLabels } from '../useRuleLabels';
import { EditProposalButton } from './EditProposalButton';
import { ProposalThread } from './ProposalThread';
import { ProposerActions } from './ProposerActions';

export function ProposalStatusCard({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerName } = useCoupleContext();
  const { status } = proposal;
  const description = useRuleLabels().getProposalSummary(proposal);
  const cardProps = { ...STATUS_APPEARANCES[status], description };
  const thread = <ProposalThread proposal={proposal} />;
  useAnnouncement(status === 'pending' ? null : description);

  if (status === 'pending' && proposal.reviewerId === userId) {
    return (
      <>
        <Text color="muted">{description}</Text>
        {thread}
      </>
    );
  }
  if (status === 'pending') {
    return (
      <StatusCard {...cardProps} title={t('rules.review.waiting', { name: partnerName })}>
        {thread}
        <ProposerActions proposal={proposal} />
      </StatusCard>
    );
  }
  if (isVersion(proposal)) {
    return (
      <SpringEntrance>
        <StatusCard {...cardProps} title={t('rules.review.agreed', { number: proposal.versionNo })}>
          {thread}
          {couple.status === 'active' && (
            <Button label={t('rules.review.seeRules')} onPress={() => router.dismissTo('/rules')} />
          )}
        </StatusCard>
      </SpringEntrance>
    );
  }
  return (
    <StatusCard {...cardProps} title={t(`rules.statuses.${status}`)}>
      {status === 'superseded' && (
        <Notice kind="warning" message={t('failures.proposalSuperseded')} />
      )}
      {thread}
      {couple.status === 'active' && (
        <EditProposalButton
          variant="secondary"
          proposal={proposal}
          label={t('rules.review.reopen')}
        />
      )}
    </StatusCard>
  );
}
