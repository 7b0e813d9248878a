import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/constants/colors';

import { Text } from './Text';
import { useTone } from './tone';

export function Badge({ label, color }: { label: string; color?: ColorName }): ReactNode {
  const tone = useTone(color);
  return (
    <View
      className="max-w-full self-start rounded-full px-3 py-1"
      style={{ backgroundColor: getTint(tone, 0.14) }}
    >
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}
