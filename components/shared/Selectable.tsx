import type { ReactNode } from 'react';
import { Platform, Pressable } from 'react-native';

export interface SelectableProps {
  role: 'radio' | 'checkbox';
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  className: string;
  children: ReactNode;
}

/** The pressable behind every radio button and checkbox. */
export function Selectable({
  role,
  label,
  isSelected,
  onSelect,
  className,
  children,
}: SelectableProps): ReactNode {
  // In a browser, Pressable handles Space only for buttons.
  function selectOnSpace(event: { key: string; preventDefault: () => void }): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onSelect();
  }
  const keyboardProps: object = Platform.OS === 'web' ? { onKeyDown: selectOnSpace } : {};
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onSelect()}
      className={`min-h-touch min-w-touch active:opacity-70 ${className}`}
      {...keyboardProps}
    >
      {children}
    </Pressable>
  );
}

export function getSelectionClass(isSelected: boolean): string {
  return isSelected ? 'border border-thread bg-thread/10' : 'border border-outline bg-surface';
}
