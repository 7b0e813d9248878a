import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { ResultsScreen } from '@/components/featureScreens';

export default function QuizResultsRoute(): ReactNode {
  const { roundId } = useLocalSearchParams<{ roundId: string }>();
  return (
    <CoupleGate feature="quiz">
      <ResultsScreen roundId={roundId} />
    </CoupleGate>
  );
}
