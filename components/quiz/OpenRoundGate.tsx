import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizRound } from '@/domain/quiz/round';
import { getQuizStage } from '@/domain/quiz/stage';
import { useQuizRound } from '@/lib/stores/quizStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { Button } from '../shared/Button';
import { FallbackScreen, Screen } from '../shared/screen/Screen';
import { StatusCard } from '../shared/StatusCard';

interface OpenRoundGateProps {
  stage: 'writing' | 'answering';
  children: (round: QuizRound) => ReactNode;
}

/** Provides the round that is at `stage`, and keeps it on screen after it moves on or closes. */
export function OpenRoundGate({ stage, children }: OpenRoundGateProps): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerName: name } = useCoupleContext();
  const currentStage = getQuizStage(couple, userId);
  const currentRoundId = (currentStage === stage && couple.openQuizRound?.id) || null;
  const [roundId, setRoundId] = useState(currentRoundId);
  if (currentRoundId && currentRoundId !== roundId) setRoundId(currentRoundId);
  const state = useQuizRound(couple.id, roundId);

  if (state.status !== 'ready') return <FallbackScreen title={t('quiz.title')} state={state} />;
  if (state.value) return children(state.value);
  return (
    <Screen title={t('quiz.title')}>
      <StatusCard
        icon="chatbubbles-outline"
        title={t(`quiz.stages.${currentStage}`)}
        description={t(`quiz.stageHelp.${currentStage}`, { name })}
      >
        <Button label={t('quiz.goToQuiz')} onPress={() => router.dismissTo('/quiz')} />
      </StatusCard>
    </Screen>
  );
}
