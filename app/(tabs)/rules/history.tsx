import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { HistoryScreen } from '@/components/rules/history/HistoryScreen';

export default function HistoryRoute(): ReactNode {
  return (
    <CoupleGate feature="rules">
      <HistoryScreen />
    </CoupleGate>
  );
}
