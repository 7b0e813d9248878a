import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Badge } from './Badge';
import { Card } from './Card';
import { Icon, IconBox, type IconName } from './Icon';
import { Caption, Text } from './Text';

interface NavigationCardProps {
  icon: IconName;
  title: string;
  description?: string;
  tone?: ColorName;
  isUsersTurn?: boolean;
  onPress: () => void;
  children?: ReactNode;
}

export function NavigationCard({
  icon,
  title,
  description,
  tone,
  isUsersTurn,
  onPress,
  children,
}: NavigationCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone={tone} onPress={onPress} className="flex-row items-center">
      <IconBox name={icon} color={tone} />
      <View className="flex-1 gap-1">
        {isUsersTurn && <Badge label={t('common.yourTurn')} color="thread" />}
        <Text variant="strong">{title}</Text>
        {description ? <Caption>{description}</Caption> : null}
        {children}
      </View>
      <Icon name="chevron-forward" color="muted" size="small" />
    </Card>
  );
}
