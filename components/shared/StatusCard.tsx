import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/colors';

import { Card } from './Card';
import { IconBox, type IconName } from './Icon';
import { Caption, Text } from './Text';

interface StatusCardProps {
  icon: IconName;
  title: string;
  description: string;
  tone?: ColorName;
  /** What to do next. */
  children?: ReactNode;
}

/** The one layout of empty, locked, waiting, finished and error states. */
export function StatusCard({
  icon,
  title,
  description,
  tone,
  children,
}: StatusCardProps): ReactNode {
  return (
    <Card tone={tone}>
      <View aria-live="polite" className="items-center gap-3 py-3">
        <IconBox name={icon} color={tone} />
        <Text variant="heading" headingLevel={2} className="max-w-full text-center">
          {title}
        </Text>
        <Caption className="max-w-full text-center">{description}</Caption>
      </View>
      {children}
    </Card>
  );
}
