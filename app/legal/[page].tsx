import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { LEGAL_PAGES } from '@/components/legal/LegalLinks';
import { LegalScreen } from '@/components/legal/LegalScreen';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';

export default function LegalRoute(): ReactNode {
  const params = useLocalSearchParams<{ page: string }>();
  const page = LEGAL_PAGES.find((candidate) => candidate === params.page);
  return page ? <LegalScreen page={page} /> : <NotFoundScreen />;
}
