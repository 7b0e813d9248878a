import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NavigationCard } from '@/components/shared/NavigationCard';
import { Screen } from '@/components/shared/screen/Screen';
import { Section } from '@/components/shared/Section';
import { SITUATION_ICONS } from '@/components/situations/situationIcons';
import { situationKindSchema } from '@/domain/situations/definitions';
import { useDeviceValue } from '@/lib/stores/core/deviceStore';
import { latestRequestIds } from '@/lib/stores/situationsStore';
import { useUser } from '@/lib/stores/userStore';

export default function SituationsRoute(): ReactNode {
  const { t } = useTranslation();
  const latestRequestId = useDeviceValue(latestRequestIds, useUser().id);
  return (
    <Screen isRoot showsAd title={t('situations.title')} subtitle={t('situations.help')}>
      <View className="gap-3">
        {situationKindSchema.options.map((kind) => (
          <NavigationCard
            key={kind}
            icon={SITUATION_ICONS[kind]}
            title={t(`situations.kinds.${kind}.title`)}
            description={t(`situations.kinds.${kind}.description`)}
            onPress={() => router.push(`/situations/${kind}`)}
          />
        ))}
      </View>
      <Section title={t('situations.yours')}>
        {latestRequestId ? (
          <NavigationCard
            icon="time-outline"
            title={t('situations.latest')}
            onPress={() => router.push(`/situations/suggestions/${latestRequestId}`)}
          />
        ) : null}
        <NavigationCard
          icon="bookmark-outline"
          title={t('situations.saved')}
          onPress={() => router.push('/situations/saved')}
        />
      </Section>
    </Screen>
  );
}
