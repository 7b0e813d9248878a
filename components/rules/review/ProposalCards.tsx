import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DAY_MS } from '@/domain/shared/time';
import { openInTab } from '@/lib/navigation';
import { useLatestProposal } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { NavigationCard } from '../../shared/NavigationCard';
import { useNow } from '../../shared/useNow';
import { getProposalHref } from '../routes';

const REJECTION_NOTICE_LIFETIME_MS = 7 * DAY_MS;

export function PendingProposalCard(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerName: name } = useCoupleContext();
  const proposal = couple.pendingProposal;
  if (!proposal) return null;
  const isUsersTurn = proposal.proposerId !== userId;
  return (
    <NavigationCard
      tone="rules"
      icon={isUsersTurn ? 'reader-outline' : 'hourglass-outline'}
      title={
        isUsersTurn ? t('rules.review.invitation', { name }) : t('rules.review.waiting', { name })
      }
      isUsersTurn={isUsersTurn}
      onPress={() => openInTab(getProposalHref(couple.id, proposal.id))}
    />
  );
}

/** Without this card, a proposer would see their pending proposal vanish with no explanation. */
export function RejectedProposalCard(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerName } = useCoupleContext();
  const proposal = useLatestProposal(couple.id);
  const isRecent = useNow() - (proposal?.decidedAt ?? 0) < REJECTION_NOTICE_LIFETIME_MS;
  if (proposal?.status !== 'rejected' || proposal.proposerId !== userId || !isRecent) return null;
  return (
    <NavigationCard
      tone="rules"
      icon="chatbox-ellipses-outline"
      title={t('rules.review.rejectedBy', { name: partnerName })}
      description={t('rules.review.rejectedHelp')}
      onPress={() => openInTab(getProposalHref(couple.id, proposal.id))}
    />
  );
}
