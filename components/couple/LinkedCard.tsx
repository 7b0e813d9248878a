import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatDate } from '@/domain/shared/format';
import { useLanguage } from '@/lib/stores/languageStore';

import { useCoupleContext } from './CoupleContext';
import { Card } from '../shared/Card';
import { IconBox } from '../shared/Icon';
import { SpringEntrance } from '../shared/SpringEntrance';
import { Caption, Text } from '../shared/Text';

export function LinkedCard(): ReactNode {
  const { t } = useTranslation();
  const { couple, userName, partnerName } = useCoupleContext();
  const date = formatDate(couple.linkedAt, useLanguage());
  return (
    <SpringEntrance>
      <Card className="flex-row items-center">
        <IconBox name="infinite-outline" />
        <View className="flex-1 gap-1">
          <Text variant="heading">{t('couple.names', { userName, partnerName })}</Text>
          <Caption>{t('couple.linkedSince', { date })}</Caption>
        </View>
      </Card>
    </SpringEntrance>
  );
}
