import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { GuessScreen } from '@/components/featureScreens';
import { OpenRoundGate } from '@/components/quiz/OpenRoundGate';

export default function QuizAnswerRoute(): ReactNode {
  return (
    <CoupleGate feature="quiz">
      <OpenRoundGate stage="answering">{(round) => <GuessScreen round={round} />}</OpenRoundGate>
    </CoupleGate>
  );
}
