import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getQuestionnaireStage } from '@/domain/questionnaire/questionnaire';
import { TOPICS, type Topic } from '@/domain/rules/topics';

import { useCoupleContext } from '../couple/CoupleContext';
import { useKnownHousehold } from '../rules/useKnownHousehold';
import { useRuleLabels } from '../rules/useRuleLabels';
import type { IconName } from '../shared/Icon';
import { NavigationCard } from '../shared/NavigationCard';
import { Screen } from '../shared/screen/Screen';
import { Section } from '../shared/Section';

const TOPIC_ICONS: Record<Topic, IconName> = {
  money: 'wallet-outline',
  housework: 'basket-outline',
  future: 'telescope-outline',
  divorce: 'trail-sign-outline',
};

export function TopicListScreen(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  const { getTopicLabel } = useRuleLabels();
  const household = useKnownHousehold();
  return (
    <Screen title={t('questionnaire.title')} subtitle={t('questionnaire.help')}>
      <Section title={t('rules.editor.topics')}>
        {TOPICS.map((topic) => {
          const stage = getQuestionnaireStage(
            couple.questionnaires.find((summary) => summary.topic === topic),
            userId,
          );
          return (
            <NavigationCard
              key={topic}
              icon={TOPIC_ICONS[topic]}
              title={getTopicLabel(topic, household)}
              description={t(`questionnaire.stages.${stage}`)}
              isUsersTurn={stage === 'answering'}
              onPress={() => router.push(`/rules/questionnaires/${topic}`)}
            />
          );
        })}
      </Section>
    </Screen>
  );
}
