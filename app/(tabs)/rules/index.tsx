import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { RulesScreen } from '@/components/featureScreens';

export default function RulesRoute(): ReactNode {
  return (
    <CoupleGate feature="rules" isRoot showsAd>
      <RulesScreen />
    </CoupleGate>
  );
}
