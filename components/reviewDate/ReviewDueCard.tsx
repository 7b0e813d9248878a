import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getNextReviewAt } from '@/domain/reviewDate/reviewDate';
import { useOpenTab } from '@/lib/navigation';
import { sendCommand } from '@/lib/stores/sendCommand';

import { useCoupleContext } from '../couple/CoupleContext';
import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { Button } from '../shared/Button';
import { showToast } from '../shared/overlays/overlayHost';
import { StatusCard } from '../shared/StatusCard';
import { useNow } from '../shared/useNow';

/** Renders nothing before the review date. */
export function ReviewDueCard(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { couple } = useCoupleContext();
  const now = useNow();
  const nextReviewAt = getNextReviewAt(couple);
  const markReviewed = useAction(async () => {
    await sendCommand('markReviewed', {
      coupleId: couple.id,
      lastReviewedAt: couple.lastReviewedAt ?? 0,
    });
    showToast(t('reviewDate.marked'));
  });
  if (nextReviewAt === null || now < nextReviewAt) return null;
  return (
    <StatusCard
      tone="rules"
      icon="calendar-outline"
      title={t('reviewDate.due')}
      description={t('reviewDate.dueHelp')}
    >
      <Button label={t('reviewDate.readRules')} onPress={() => openTab('rules')} />
      <ActionButton action={markReviewed} variant="secondary" label={t('reviewDate.stillRight')} />
    </StatusCard>
  );
}
