import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { CompareScreen } from '@/components/featureScreens';

export default function CompareRoute(): ReactNode {
  return (
    <CoupleGate feature="rules">
      <CompareScreen />
    </CoupleGate>
  );
}
