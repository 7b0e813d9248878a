import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="gap-3 pt-2">
      <Text variant="label" color="muted" headingLevel={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
