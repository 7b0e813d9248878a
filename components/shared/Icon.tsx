import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors, getTint, type ColorName } from '@/constants/colors';
import { iconSizes } from '@/constants/layout';

import { useTone } from './tone';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  /** Defaults to the screen's tone. */
  color?: ColorName;
  size?: keyof typeof iconSizes;
}

/** Decorative: the text beside it carries the meaning. */
export function Icon({ name, color, size = 'medium' }: IconProps): ReactNode {
  const tone = useTone(color);
  // Left to load its own font, Ionicons raises an unhandled rejection in an offline browser.
  const [isFontLoaded] = useFonts(Ionicons.font);
  if (!isFontLoaded) return <View style={{ width: iconSizes[size], height: iconSizes[size] }} />;
  return <Ionicons aria-hidden name={name} size={iconSizes[size]} color={colors[tone]} />;
}

export function IconBox({ name, color }: Omit<IconProps, 'size'>): ReactNode {
  const tone = useTone(color);
  return (
    <View
      className="h-touch w-touch items-center justify-center rounded-icon"
      style={{ backgroundColor: getTint(tone, 0.12) }}
    >
      <Icon name={name} color={tone} />
    </View>
  );
}
