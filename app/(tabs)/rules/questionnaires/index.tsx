import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { TopicListScreen } from '@/components/featureScreens';

export default function QuestionnaireTopicsRoute(): ReactNode {
  return (
    <CoupleGate feature="rules">
      <TopicListScreen />
    </CoupleGate>
  );
}
