import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { WriterScreen } from '@/components/featureScreens';
import { OpenRoundGate } from '@/components/quiz/OpenRoundGate';

export default function QuizWriterRoute(): ReactNode {
  return (
    <CoupleGate feature="quiz">
      <OpenRoundGate stage="writing">{(round) => <WriterScreen round={round} />}</OpenRoundGate>
    </CoupleGate>
  );
}
