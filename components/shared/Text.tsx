import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';
import type { Language } from '@/domain/shared/language';
import { useLanguage } from '@/lib/stores/languageStore';

/** English is set in Inter; Japanese in the system font, without tracking. */
const VARIANT_CLASSES = {
  numeral: { en: 'text-numeral font-inter-light', ja: 'text-numeral font-inter-light' },
  title: { en: 'text-title font-inter-light tracking-tight', ja: 'text-title font-light' },
  heading: { en: 'text-heading font-inter', ja: 'text-heading' },
  strong: { en: 'text-body font-inter-semibold', ja: 'text-body font-semibold' },
  body: { en: 'text-body font-inter', ja: 'text-body' },
  input: { en: 'text-input font-inter', ja: 'text-input' },
  caption: { en: 'text-caption font-inter', ja: 'text-caption' },
  label: {
    en: 'text-label font-inter-semibold uppercase tracking-widest',
    ja: 'text-label font-semibold',
  },
  tab: { en: 'text-tab font-inter', ja: 'text-tab' },
} satisfies Record<string, Record<Language, string>>;

type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  headingLevel?: 1 | 2 | 3;
}

export function useTextClass(variant: TextVariant): string {
  return VARIANT_CLASSES[variant][useLanguage()];
}

export function Text({
  variant = 'body',
  color = 'text',
  headingLevel,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const language = useLanguage();
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      accessibilityLanguage={language}
      lineBreakStrategyIOS="standard"
      className={`min-w-0 ${VARIANT_CLASSES[variant][language]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="muted" {...props} />;
}
