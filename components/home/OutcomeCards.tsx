import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openInTab } from '@/lib/navigation';
import { useUnseenOutcomeIds } from '@/lib/stores/outcomesStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { QuestionnaireStatusCard } from '../questionnaire/QuestionnaireStatusCard';
import { getProposalHref } from '../rules/routes';
import { NavigationCard } from '../shared/NavigationCard';

function OutcomeCard({ outcomeId }: { outcomeId: string }): ReactNode {
  const { t } = useTranslation();
  const { couple } = useCoupleContext();

  const summary = couple.questionnaires.find(({ id }) => id === outcomeId);
  if (summary) return <QuestionnaireStatusCard summary={summary} />;

  if (outcomeId === couple.activeVersionId) {
    return (
      <NavigationCard
        tone="success"
        icon="checkmark-done-outline"
        title={t('rules.review.agreed', { number: couple.activeVersionNo })}
        onPress={() => openInTab(getProposalHref(couple.id, outcomeId))}
      />
    );
  }
  return (
    <NavigationCard
      tone="quiz"
      icon="sparkles-outline"
      title={t('quiz.resultsReady')}
      onPress={() => openInTab(`/quiz/rounds/${outcomeId}`)}
    />
  );
}

/** There are no push notifications, so this is how a user learns what their partner completed. */
export function OutcomeCards(): ReactNode {
  return useUnseenOutcomeIds(useCoupleContext().couple).map((outcomeId) => (
    <OutcomeCard key={outcomeId} outcomeId={outcomeId} />
  ));
}
