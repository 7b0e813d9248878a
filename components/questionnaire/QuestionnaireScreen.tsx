import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getQuestionnaireStage } from '@/domain/questionnaire/questionnaire';
import type { Topic } from '@/domain/rules/topics';
import { useUnavailable } from '@/lib/stores/core/loadable';
import { useDocument } from '@/lib/stores/core/useCollection';
import { questionnaires } from '@/lib/stores/questionnaireStore';

import { AnswerScreen } from './AnswerScreen';
import { CancelQuestionnaireButton } from './CancelQuestionnaireButton';
import { ComparisonScreen } from './ComparisonScreen';
import { StartScreen } from './StartScreen';
import { useCoupleContext } from '../couple/CoupleContext';
import { RuleDraftGate } from '../rules/editor/RuleDraftGate';
import { useRuleLabels } from '../rules/useRuleLabels';
import { FallbackScreen, Screen } from '../shared/screen/Screen';
import { ShareButton } from '../shared/ShareButton';
import { StatusCard } from '../shared/StatusCard';

export function QuestionnaireScreen({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const { getTopicLabel } = useRuleLabels();
  const { couple, userId, partnerName: name } = useCoupleContext();
  const summary = couple.questionnaires.find((candidate) => candidate.topic === topic);
  const stage = getQuestionnaireStage(summary, userId);
  const state = useDocument(questionnaires, couple.id, 'id', summary?.id ?? null);
  const unavailable = useUnavailable();

  if (!summary) return <StartScreen topic={topic} />;
  if (state.status !== 'ready')
    return <FallbackScreen title={t('questionnaire.title')} state={state} />;
  const questionnaire = state.value;
  // The couple announces a reveal just before the sync delivers the answers.
  if (questionnaire?.status !== summary.status)
    return <FallbackScreen title={t('questionnaire.title')} state={unavailable} />;

  const screenProps = { title: getTopicLabel(topic, questionnaire.household), questionnaire };
  if (stage === 'answering') return <AnswerScreen {...screenProps} />;
  if (stage === 'revealed') {
    return (
      <RuleDraftGate household={questionnaire.household}>
        {(draft) => <ComparisonScreen {...screenProps} draft={draft} />}
      </RuleDraftGate>
    );
  }
  return (
    <Screen title={screenProps.title}>
      <StatusCard
        icon="hourglass-outline"
        title={t('questionnaire.stages.waiting')}
        description={t('questionnaire.privacy', { name })}
      >
        <ShareButton message={t('questionnaire.shareMessage')} />
        <CancelQuestionnaireButton questionnaire={questionnaire} />
      </StatusCard>
    </Screen>
  );
}
