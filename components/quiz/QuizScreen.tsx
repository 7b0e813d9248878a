import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasHistory } from '@/domain/couple/history';
import { getQuizStage, type QuizStage } from '@/domain/quiz/stage';
import { startQuizRound } from '@/lib/stores/quizStore';
import { sendCommand } from '@/lib/stores/sendCommand';

import { RoundSteps } from './RoundSteps';
import { useCoupleContext } from '../couple/CoupleContext';
import { ActionButton } from '../shared/action/ActionButton';
import { useAction } from '../shared/action/useAction';
import { useRequestId } from '../shared/action/useRequestId';
import { Button } from '../shared/Button';
import type { IconName } from '../shared/Icon';
import { NavigationCard } from '../shared/NavigationCard';
import { ConfirmButton } from '../shared/overlays/ConfirmButton';
import { Screen } from '../shared/screen/Screen';
import { ShareButton } from '../shared/ShareButton';
import { StatusCard } from '../shared/StatusCard';

const STAGE_ICONS: Record<QuizStage, IconName> = {
  notStarted: 'chatbubbles-outline',
  writing: 'create-outline',
  waiting: 'hourglass-outline',
  answering: 'help-circle-outline',
  results: 'sparkles-outline',
};

function StartRoundButton(): ReactNode {
  const { t } = useTranslation();
  const { id: coupleId, lastDoneQuizRoundId, quizRoundsRevision } = useCoupleContext().couple;
  const getRequestId = useRequestId();
  const start = useAction(async () => {
    await startQuizRound({ coupleId, roundId: getRequestId(quizRoundsRevision.revision) });
    router.push('/quiz/write');
  });
  return (
    <ActionButton
      action={start}
      variant={lastDoneQuizRoundId ? 'secondary' : 'primary'}
      label={t('quiz.start')}
    />
  );
}

export function QuizScreen(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId, partnerName: name } = useCoupleContext();
  const { id: coupleId, openQuizRound, lastDoneQuizRoundId } = couple;
  const stage = getQuizStage(couple, userId);
  return (
    <Screen isRoot title={t('quiz.title')}>
      <RoundSteps couple={couple} />
      <StatusCard
        icon={STAGE_ICONS[stage]}
        title={t(`quiz.stages.${stage}`)}
        description={t(`quiz.stageHelp.${stage}`, { name })}
      >
        {stage === 'writing' && (
          <Button label={t('quiz.openWriter')} onPress={() => router.push('/quiz/write')} />
        )}
        {stage === 'answering' && (
          <Button label={t('quiz.openAnswers')} onPress={() => router.push('/quiz/answer')} />
        )}
        {stage === 'waiting' && <ShareButton message={t('quiz.shareMessage')} />}
        {stage === 'results' && (
          <Button
            label={t('quiz.seeResults')}
            onPress={() => router.push(`/quiz/rounds/${lastDoneQuizRoundId}`)}
          />
        )}
        {openQuizRound ? (
          <ConfirmButton
            key={openQuizRound.id}
            variant="link"
            label={t('quiz.cancel')}
            title={t('quiz.cancelTitle')}
            message={t('quiz.cancelHelp')}
            confirmLabel={t('quiz.confirmCancel')}
            isDestructive
            onConfirm={() =>
              sendCommand('cancelQuizRound', { coupleId, roundId: openQuizRound.id })
            }
          />
        ) : (
          <StartRoundButton />
        )}
      </StatusCard>
      {hasHistory(couple, 'quiz') && (
        <NavigationCard
          icon="time-outline"
          title={t('quiz.pastRounds')}
          onPress={() => router.push('/quiz/history')}
        />
      )}
    </Screen>
  );
}
