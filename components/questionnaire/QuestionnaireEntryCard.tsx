import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUsersQuestionnaireTurn } from '@/domain/questionnaire/questionnaire';

import { useCoupleContext } from '../couple/CoupleContext';
import { NavigationCard } from '../shared/NavigationCard';

export function QuestionnaireEntryCard(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  return (
    <NavigationCard
      icon="git-merge-outline"
      title={t('questionnaire.title')}
      description={t('questionnaire.tagline')}
      isUsersTurn={isUsersQuestionnaireTurn(couple.questionnaires, userId)}
      onPress={() => router.push('/rules/questionnaires')}
    />
  );
}
