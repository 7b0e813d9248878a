import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationCard } from '../shared/NavigationCard';

export function HelpCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <NavigationCard
      icon="help-buoy-outline"
      title={t('safety.title')}
      description={t('safety.invitation')}
      onPress={() => router.push('/help')}
    />
  );
}
