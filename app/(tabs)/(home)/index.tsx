import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CoupleContext, useCoupleView } from '@/components/couple/CoupleContext';
import { SoloCard } from '@/components/couple/SoloCard';
import { UnlinkedNotice } from '@/components/couple/UnlinkedNotice';
import { CoupleCards } from '@/components/home/CoupleCards';
import { FeatureTiles } from '@/components/home/FeatureTiles';
import { UnavailableCard } from '@/components/shared/LoadBoundary';
import { Screen } from '@/components/shared/screen/Screen';
import { useNow } from '@/components/shared/useNow';
import { useUnavailable } from '@/lib/stores/core/loadable';
import { useActiveCouple } from '@/lib/stores/coupleStore';
import { useUser } from '@/lib/stores/userStore';

function getPartOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

function LinkStatus(): ReactNode {
  const { coupleId } = useUser();
  const coupleView = useCoupleView(useActiveCouple());
  const unavailable = useUnavailable();
  if (!coupleId) {
    return (
      <>
        <UnlinkedNotice />
        <SoloCard />
      </>
    );
  }
  if (!coupleView) return <UnavailableCard state={unavailable} />;
  return (
    <CoupleContext value={coupleView}>
      <CoupleCards />
    </CoupleContext>
  );
}

export default function HomeRoute(): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useUser();
  const partOfDay = getPartOfDay(useNow());
  return (
    <Screen isRoot showsAd title={t(`home.greetings.${partOfDay}`, { name: displayName })}>
      <View className="gap-3">
        <LinkStatus />
        <FeatureTiles />
      </View>
    </Screen>
  );
}
