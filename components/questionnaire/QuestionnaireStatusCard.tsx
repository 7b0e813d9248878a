import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuestionnaireSummary } from '@/domain/questionnaire/coupleFields';
import { getQuestionnaireStage } from '@/domain/questionnaire/questionnaire';
import { getTopicTitle } from '@/domain/rules/topics';
import { openInTab } from '@/lib/navigation';
import { useDeviceSelector } from '@/lib/stores/core/deviceStore';
import { useLanguage } from '@/lib/stores/languageStore';
import { questionnaires } from '@/lib/stores/questionnaireStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { NavigationCard } from '../shared/NavigationCard';

/** Leads from Home straight to one topic. */
export function QuestionnaireStatusCard({ summary }: { summary: QuestionnaireSummary }): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  const stage = getQuestionnaireStage(summary, userId);
  const coupleKind = useDeviceSelector(
    questionnaires.snapshots,
    couple.id,
    (snapshot) => snapshot?.documents.find(({ id }) => id === summary.id)?.household.coupleKind,
  );
  const topic = getTopicTitle(summary.topic, coupleKind)[useLanguage()];

  return (
    <NavigationCard
      tone="rules"
      icon="git-merge-outline"
      title={t('questionnaire.titleWithTopic', { topic })}
      description={t(`questionnaire.stages.${stage}`)}
      isUsersTurn={stage === 'answering'}
      onPress={() => openInTab(`/rules/questionnaires/${summary.topic}`)}
    />
  );
}
