import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint } from '@/constants/colors';

import { useTone } from '../tone';

/** The canvas with the feature's gradient, and a centered column for wide windows. */
export function Backdrop({ children }: { children: ReactNode }): ReactNode {
  const tone = useTone();
  return (
    <View className="flex-1 bg-canvas">
      <LinearGradient
        colors={[getTint(tone, 0.16), getTint(tone, 0)]}
        locations={[0, 0.45]}
        style={StyleSheet.absoluteFill}
      />
      <View className="w-full max-w-content flex-1 self-center">{children}</View>
    </View>
  );
}
