import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { VersionScreen } from '@/components/featureScreens';

export default function VersionRoute(): ReactNode {
  const { versionNo } = useLocalSearchParams<{ versionNo: string }>();
  return (
    <CoupleGate feature="rules">
      <VersionScreen versionNo={Number(versionNo)} />
    </CoupleGate>
  );
}
