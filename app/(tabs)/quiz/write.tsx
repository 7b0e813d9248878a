import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { OpenRoundGate } from '@/components/quiz/OpenRoundGate';
import { WriterScreen } from '@/components/quiz/WriterScreen';

export default function QuizWriterRoute(): ReactNode {
  return (
    <CoupleGate feature="quiz">
      <OpenRoundGate stage="writing">{(round) => <WriterScreen round={round} />}</OpenRoundGate>
    </CoupleGate>
  );
}
