import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ExportScreen } from '@/components/agreement/ExportScreen';
import { CoupleGate } from '@/components/couple/CoupleGate';

export default function ExportRoute(): ReactNode {
  const { versionNo } = useLocalSearchParams<{ versionNo: string }>();
  return (
    <CoupleGate feature="rules">
      <ExportScreen versionNo={Number(versionNo)} />
    </CoupleGate>
  );
}
