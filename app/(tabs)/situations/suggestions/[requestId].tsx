import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SuggestionScreen } from '@/components/featureScreens';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { idSchema } from '@/domain/shared/primitives';

export default function SuggestionRoute(): ReactNode {
  const requestId = idSchema.safeParse(useLocalSearchParams().requestId).data;
  return requestId ? <SuggestionScreen requestId={requestId} /> : <NotFoundScreen />;
}
