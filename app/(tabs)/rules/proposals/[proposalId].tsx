import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { ProposalScreen } from '@/components/featureScreens';

export default function ProposalRoute(): ReactNode {
  const { proposalId } = useLocalSearchParams<{ proposalId: string }>();
  return (
    <CoupleGate feature="rules">
      <ProposalScreen proposalId={proposalId} />
    </CoupleGate>
  );
}
