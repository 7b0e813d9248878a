import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { QuizScreen } from '@/components/featureScreens';

export default function QuizRoute(): ReactNode {
  return (
    <CoupleGate feature="quiz" isRoot>
      <QuizScreen />
    </CoupleGate>
  );
}
