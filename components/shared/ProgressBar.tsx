import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/colors';

import { useTone } from './tone';

/** Decorative: the text beside it states the count. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const backgroundColor = colors[useTone()];
  return (
    <View className="h-1 overflow-hidden rounded-full bg-divider">
      <View className="h-1 rounded-full" style={{ width: `${fraction * 100}%`, backgroundColor }} />
    </View>
  );
}
