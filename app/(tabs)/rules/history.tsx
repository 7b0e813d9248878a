import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { HistoryScreen } from '@/components/featureScreens';

export default function HistoryRoute(): ReactNode {
  return (
    <CoupleGate feature="rules">
      <HistoryScreen />
    </CoupleGate>
  );
}
