import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Couple } from '@/domain/couple/couple';
import { type CoupleFeature, hasHistory } from '@/domain/couple/history';
import { getQuizStage } from '@/domain/quiz/stage';
import { useOpenTab } from '@/lib/navigation';
import { useActiveCouple, usePastCouples } from '@/lib/stores/coupleStore';
import { useUser } from '@/lib/stores/userStore';

import { FeatureTile } from './FeatureTile';
import type { IconName } from '../shared/Icon';

interface CoupleTileProps {
  feature: CoupleFeature;
  icon: IconName;
  getStatus: (couple: Couple) => string;
}

/** The tile of a feature that needs a link. */
function CoupleTile({ feature, icon, getStatus }: CoupleTileProps): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const isLinked = useUser().coupleId !== null;
  const couple = useActiveCouple();
  const hasPastHistory = usePastCouples().some((pastCouple) => hasHistory(pastCouple, feature));
  const tileProps = {
    tone: feature,
    title: t(`${feature}.title`),
    onPress: (): void => openTab(feature),
  };

  if (isLinked) {
    const status = couple ? getStatus(couple) : t('common.loading');
    return <FeatureTile {...tileProps} icon={icon} status={status} />;
  }
  return hasPastHistory ? (
    <FeatureTile {...tileProps} icon="archive-outline" status={t('home.historyOnly')} />
  ) : (
    <FeatureTile {...tileProps} icon="lock-closed-outline" status={t('home.locked')} />
  );
}

export function FeatureTiles(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const userId = useUser().id;

  return (
    <View className="flex-row flex-wrap gap-3">
      <CoupleTile
        feature="rules"
        icon="document-text-outline"
        getStatus={({ activeVersionNo: number }) =>
          number > 0 ? t('rules.version', { number }) : t('home.noRules')
        }
      />
      <CoupleTile
        feature="quiz"
        icon="chatbubbles-outline"
        getStatus={(couple) => t(`quiz.stages.${getQuizStage(couple, userId)}`)}
      />
      <FeatureTile
        tone="situations"
        icon="bulb-outline"
        title={t('situations.title')}
        status={t('home.situationsHint')}
        onPress={() => openTab('situations')}
      />
      <FeatureTile
        tone="personality"
        icon="color-filter-outline"
        title={t('personality.title')}
        status={t('home.personalityHint')}
        onPress={() => router.push('/personality')}
      />
    </View>
  );
}
