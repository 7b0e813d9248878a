import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isVersion, type RuleProposal } from '@/domain/rules/proposal';
import { useDocumentList } from '@/lib/stores/core/useCollection';
import { ruleProposals } from '@/lib/stores/rulesStore';

import { useCoupleContext } from '../../couple/CoupleContext';
import { Button } from '../../shared/Button';
import { NavigationCard } from '../../shared/NavigationCard';
import { Quote } from '../../shared/Quote';
import { CollectionScreen } from '../../shared/screen/CollectionScreen';
import { StatusCard } from '../../shared/StatusCard';
import { Caption } from '../../shared/Text';
import { STATUS_APPEARANCES } from '../proposalStatus';
import { getProposalHref, getVersionHref } from '../routes';
import { useRuleLabels } from '../useRuleLabels';

function HistoryRow({ proposal }: { proposal: RuleProposal }): ReactNode {
  const { t } = useTranslation();
  const { getProposalSummary } = useRuleLabels();
  const { id, coupleId, status, versionNo, counterToId, counteredById, rejectReason } = proposal;
  return (
    <NavigationCard
      {...STATUS_APPEARANCES[status]}
      title={versionNo ? t('rules.version', { number: versionNo }) : t(`rules.statuses.${status}`)}
      description={getProposalSummary(proposal)}
      onPress={() =>
        router.push(isVersion(proposal) ? getVersionHref(proposal) : getProposalHref(coupleId, id))
      }
    >
      {counterToId ? <Caption color="rules">{t('rules.history.isCounter')}</Caption> : null}
      {counteredById ? <Caption color="rules">{t('rules.history.wasCountered')}</Caption> : null}
      {rejectReason ? <Quote label={t('rules.review.reason')}>{rejectReason}</Quote> : null}
    </NavigationCard>
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { couple, partnerName } = useCoupleContext();
  return (
    <CollectionScreen
      title={t('rules.history.title')}
      subtitle={
        couple.status === 'unlinked' ? t('rules.historyWith', { name: partnerName }) : undefined
      }
      list={useDocumentList(ruleProposals, couple)}
      renderRow={(proposal) => <HistoryRow proposal={proposal} />}
      emptyState={
        <StatusCard
          icon="time-outline"
          title={t('rules.history.empty')}
          description={t('rules.history.emptyHelp')}
        />
      }
    >
      {couple.activeVersionNo > 1 && (
        <Button
          variant="secondary"
          icon="git-compare-outline"
          label={t('rules.history.compare')}
          onPress={() =>
            router.push({ pathname: '/rules/compare', params: { coupleId: couple.id } })
          }
        />
      )}
    </CollectionScreen>
  );
}
