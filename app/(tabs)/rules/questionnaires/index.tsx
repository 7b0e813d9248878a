import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { TopicListScreen } from '@/components/questionnaire/TopicListScreen';

export default function QuestionnaireTopicsRoute(): ReactNode {
  return (
    <CoupleGate feature="rules">
      <TopicListScreen />
    </CoupleGate>
  );
}
