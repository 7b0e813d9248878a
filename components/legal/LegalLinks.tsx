import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../shared/Button';

export const LEGAL_PAGES = ['privacy', 'terms', 'support'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap justify-center gap-x-5">
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          variant="link"
          label={t(`legal.${page}.title`)}
          onPress={() => router.push(`/legal/${page}`)}
        />
      ))}
    </View>
  );
}
