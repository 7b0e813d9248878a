import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Text } from './Text';

export function Quote({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-1 border-l-2 border-outline pl-3">
      <Caption>{label}</Caption>
      <Text>{children}</Text>
    </View>
  );
}
