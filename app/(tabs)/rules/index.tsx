import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { RulesScreen } from '@/components/rules/RulesScreen';

export default function RulesRoute(): ReactNode {
  return (
    <CoupleGate feature="rules" isRoot showsAd>
      <RulesScreen />
    </CoupleGate>
  );
}
