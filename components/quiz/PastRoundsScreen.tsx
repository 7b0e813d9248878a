import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getScore, type QuizRound } from '@/domain/quiz/round';
import { formatDate } from '@/domain/shared/format';
import { useDocumentList } from '@/lib/stores/core/useCollection';
import { useLanguage } from '@/lib/stores/languageStore';
import { quizRounds } from '@/lib/stores/quizStore';

import { useCoupleContext } from '../couple/CoupleContext';
import { NavigationCard } from '../shared/NavigationCard';
import { CollectionScreen } from '../shared/screen/CollectionScreen';
import { StatusCard } from '../shared/StatusCard';

function RoundRow({ round }: { round: QuizRound }): ReactNode {
  const { t } = useTranslation();
  const scores = Object.entries(useCoupleContext().names).flatMap(([memberId, name]) => {
    const score = getScore(round, memberId);
    return score === null ? [] : t('quiz.score', { name, score });
  });
  return (
    <NavigationCard
      icon="sparkles-outline"
      title={formatDate(round.createdAt, useLanguage())}
      description={scores.join('\n')}
      onPress={() =>
        router.push({
          pathname: '/quiz/rounds/[roundId]',
          params: { roundId: round.id, coupleId: round.coupleId },
        })
      }
    />
  );
}

export function PastRoundsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <CollectionScreen
      title={t('quiz.pastRounds')}
      list={useDocumentList(quizRounds, useCoupleContext().couple)}
      isListed={({ status }) => status === 'done'}
      renderRow={(round) => <RoundRow round={round} />}
      emptyState={
        <StatusCard
          icon="time-outline"
          title={t('quiz.noRounds')}
          description={t('quiz.noRoundsHelp')}
        />
      }
    />
  );
}
