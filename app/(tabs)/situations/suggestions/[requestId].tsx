import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { SuggestionScreen } from '@/components/situations/SuggestionScreen';
import { idSchema } from '@/domain/shared/primitives';

export default function SuggestionRoute(): ReactNode {
  const requestId = idSchema.safeParse(useLocalSearchParams().requestId).data;
  return requestId ? <SuggestionScreen requestId={requestId} /> : <NotFoundScreen />;
}
