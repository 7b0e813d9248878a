import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuizRound } from '@/domain/quiz/round';
import { usePartnerQuestions } from '@/lib/stores/quizStore';

import { QuestionSequence } from './QuestionSequence';
import { useCoupleContext } from '../couple/CoupleContext';
import { FailureNotice } from '../shared/action/FailureNotice';
import { LoadBoundary } from '../shared/LoadBoundary';
import { Screen } from '../shared/screen/Screen';

export function GuessScreen({ round }: { round: QuizRound }): ReactNode {
  const { t } = useTranslation();
  const { couple, partnerName: name } = useCoupleContext();
  const questions = usePartnerQuestions({ coupleId: couple.id, roundId: round.id });
  const isCancelled =
    couple.openQuizRound?.id !== round.id && couple.lastDoneQuizRoundId !== round.id;
  return (
    <Screen title={t('quiz.about', { name })} subtitle={t('quiz.guessHelp')}>
      {isCancelled ? (
        <FailureNotice failure={couple.status === 'active' ? 'roundClosed' : 'notLinked'} />
      ) : (
        <LoadBoundary state={questions}>
          {(value) => <QuestionSequence key={round.id} round={round} initialQuestions={value} />}
        </LoadBoundary>
      )}
    </Screen>
  );
}
