import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getUnansweredQuestionnaires } from '@/domain/questionnaire/questionnaire';
import { getQuizStage, isUsersQuizTurn } from '@/domain/quiz/stage';
import { openInTab } from '@/lib/navigation';

import { OutcomeCards } from './OutcomeCards';
import { useCoupleContext } from '../couple/CoupleContext';
import { LinkedCard } from '../couple/LinkedCard';
import { QuestionnaireStatusCard } from '../questionnaire/QuestionnaireStatusCard';
import { ReviewDueCard } from '../reviewDate/ReviewDueCard';
import { PendingProposalCard, RejectedProposalCard } from '../rules/review/ProposalCards';
import { NavigationCard } from '../shared/NavigationCard';

/** The link status, and whatever waits for either partner. */
export function CoupleCards(): ReactNode {
  const { t } = useTranslation();
  const { couple, userId } = useCoupleContext();
  const quizStage = getQuizStage(couple, userId);

  return (
    <>
      <LinkedCard />
      <OutcomeCards />
      <PendingProposalCard />
      <RejectedProposalCard />
      {getUnansweredQuestionnaires(couple.questionnaires, userId).map((summary) => (
        <QuestionnaireStatusCard key={summary.id} summary={summary} />
      ))}
      {isUsersQuizTurn(couple, userId) && (
        <NavigationCard
          tone="quiz"
          icon="chatbubbles-outline"
          title={t(`quiz.stages.${quizStage}`)}
          isUsersTurn
          onPress={() => openInTab(quizStage === 'writing' ? '/quiz/write' : '/quiz/answer')}
        />
      )}
      <ReviewDueCard />
    </>
  );
}
