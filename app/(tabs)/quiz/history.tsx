import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { PastRoundsScreen } from '@/components/featureScreens';

export default function PastRoundsRoute(): ReactNode {
  return (
    <CoupleGate feature="quiz">
      <PastRoundsScreen />
    </CoupleGate>
  );
}
