import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CoupleGate } from '@/components/couple/CoupleGate';
import { ExportScreen } from '@/components/featureScreens';

export default function ExportRoute(): ReactNode {
  const { versionNo } = useLocalSearchParams<{ versionNo: string }>();
  return (
    <CoupleGate feature="rules">
      <ExportScreen versionNo={Number(versionNo)} />
    </CoupleGate>
  );
}
