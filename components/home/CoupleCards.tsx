import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUsersQuestionnaireTurn } from '@/domain/questionnaire/questionnaire';
import { getQuizStage } from '@/domain/quiz/stage';
import { openInTab } from '@/lib/navigation';

import { useCoupleContext } from '../couple/CoupleContext';
import { LinkedCard } from '../couple/LinkedCard';
import { QuestionnaireEntryCard } from '../questionnaire/QuestionnaireEntryCard';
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
      <PendingProposalCard />
      <RejectedProposalCard />
      {isUsersQuestionnaireTurn(couple.questionnaires, userId) && <QuestionnaireEntryCard />}
      {(quizStage === 'writing' || quizStage === 'answering') && (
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
