import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { getTint, type ColorName } from '@/constants/colors';

import { useTone } from './tone';

interface CardProps {
  children: ReactNode;
  /** Defaults to the screen's tone. */
  tone?: ColorName;
  onPress?: () => void;
  /** Names the card as a group of controls. */
  groupLabel?: string;
  className?: string;
}

export function Card({
  children,
  tone,
  onPress,
  groupLabel,
  className = '',
}: CardProps): ReactNode {
  const style = { borderColor: getTint(useTone(tone), 0.25) };
  const cardClass = `gap-3 rounded-card border bg-card p-5 ${className}`;
  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={() => onPress()}
        className={`${cardClass} active:opacity-80`}
        style={style}
      >
        {children}
      </Pressable>
    );
  }
  return (
    <View
      role={groupLabel ? 'group' : undefined}
      aria-label={groupLabel}
      className={cardClass}
      style={style}
    >
      {children}
    </View>
  );
}
