import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants/colors';

import { ToneContext } from '../tone';

export function FeatureStack({ tone }: { tone: ColorName }): ReactNode {
  return (
    <ToneContext value={tone}>
      <Stack screenOptions={{ headerShown: false }} />
    </ToneContext>
  );
}
