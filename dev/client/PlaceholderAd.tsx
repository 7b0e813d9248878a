import { Caption } from '@/components/shared/Text';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function PlaceholderAd(): ReactNode {
  return (
    <View
      testID="ad-banner"
      className="min-h-control items-center justify-center border-t border-divider bg-canvas"
    >
      <Caption>Ad placeholder</Caption>
    </View>
  );
}
