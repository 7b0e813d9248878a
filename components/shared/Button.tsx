import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { colors, type ColorName } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'min-h-control bg-thread px-5', color: 'canvas' },
  secondary: { className: 'min-h-control border border-outline px-5', color: 'text' },
  danger: { className: 'min-h-control border border-danger/60 bg-danger/10 px-5', color: 'danger' },
  link: { className: 'min-h-touch min-w-touch', color: 'thread' },
} satisfies Record<string, { className: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityHint?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityHint,
  className = '',
}: ButtonProps): ReactNode {
  const { className: variantClass, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-full py-2 active:opacity-70 ${variantClass} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} size="small" />}
      <Text
        variant={variant === 'link' ? 'body' : 'strong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'> & { icon: IconName }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className="h-touch w-touch items-center justify-center rounded-full bg-text/5 active:opacity-70"
    >
      <Icon name={icon} color="text" />
    </Pressable>
  );
}
