import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Card } from '../shared/Card';
import { IconBox, type IconName } from '../shared/Icon';
import { Caption, Text } from '../shared/Text';
import { useGridCellClass } from '../shared/useGridCellClass';

interface FeatureTileProps {
  tone: ColorName;
  icon: IconName;
  title: string;
  status: string;
  onPress: () => void;
}

export function FeatureTile({ tone, icon, title, status, onPress }: FeatureTileProps): ReactNode {
  const cellClass = useGridCellClass();
  return (
    <Card tone={tone} onPress={onPress} className={cellClass}>
      <IconBox name={icon} color={tone} />
      <View className="gap-1 pt-1">
        <Text variant="strong">{title}</Text>
        <Caption>{status}</Caption>
      </View>
    </Card>
  );
}
