import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls once large text or the keyboard would leave the content above it no room. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      className="max-h-[60%] shrink-0 grow-0 border-t border-divider"
    >
      <View className="gap-2 px-gutter py-3">{children}</View>
    </ScrollView>
  );
}
