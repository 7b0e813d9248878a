import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import markImage from '@/assets/mark.png';

import { Text } from '../shared/Text';

const MARK_SIZE = { width: 72, height: 72 };

export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3">
      <Image source={markImage} alt="" aria-hidden style={MARK_SIZE} />
      <Text variant="title" color="thread" className="shrink">
        {t('shell.appName')}
      </Text>
    </View>
  );
}
