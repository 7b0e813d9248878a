import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTint, type ColorName } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  info: { color: 'neutral', icon: 'information-circle-outline' },
  success: { color: 'success', icon: 'checkmark-circle-outline' },
  warning: { color: 'warning', icon: 'alert-circle-outline' },
  error: { color: 'danger', icon: 'alert-circle-outline' },
} satisfies Record<string, { color: ColorName; icon: IconName }>;

interface NoticeProps {
  kind?: keyof typeof KINDS;
  message: string;
  children?: ReactNode;
}

/** Every kind but `info` is announced to screen readers. */
export function Notice({ kind = 'info', message, children }: NoticeProps): ReactNode {
  const { color, icon } = KINDS[kind];
  const isAnnounced = kind !== 'info';
  useAnnouncement(isAnnounced ? message : null);
  return (
    <View
      role={isAnnounced ? 'alert' : undefined}
      className="flex-row gap-3 rounded-field px-4 py-3"
      style={{ backgroundColor: getTint(color, 0.1) }}
    >
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-1">
        <Text variant="caption">{message}</Text>
        {children}
      </View>
    </View>
  );
}
