import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonalityResults } from '@/components/featureScreens';
import { Button } from '@/components/shared/Button';
import { LoadBoundary } from '@/components/shared/LoadBoundary';
import { Screen } from '@/components/shared/screen/Screen';
import { StatusCard } from '@/components/shared/StatusCard';
import { usePersonalityResult } from '@/lib/stores/personalityStore';

export default function PersonalityRoute(): ReactNode {
  const { t } = useTranslation();
  const introduction = (
    <StatusCard
      icon="color-filter-outline"
      title={t('personality.intro')}
      description={t('personality.introHelp')}
    >
      <Button label={t('personality.start')} onPress={() => router.push('/personality/test')} />
    </StatusCard>
  );
  return (
    <Screen title={t('personality.title')}>
      <LoadBoundary state={usePersonalityResult()}>
        {(result) => (result ? <PersonalityResults traits={result.traits} /> : introduction)}
      </LoadBoundary>
    </Screen>
  );
}
