import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Caption } from './Text';

/** `children` mount only when opened. */
export function Disclosure({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        className="min-h-touch flex-row items-center gap-2 active:opacity-70"
      >
        <Caption className="shrink">{label}</Caption>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} color="muted" size="small" />
      </Pressable>
      {isOpen && children}
    </View>
  );
}
