import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getQuizStage } from '@/domain/quiz/stage';
import { useOpenTab } from '@/lib/navigation';
import { useActiveCouple } from '@/lib/stores/coupleStore';
import { useUser } from '@/lib/stores/userStore';

import { FeatureTile } from './FeatureTile';

export function FeatureTiles(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const user = useUser();
  const couple = useActiveCouple();
  const fallbackStatus = user.coupleId ? t('common.loading') : t('home.locked');
  const rulesStatus = couple?.activeVersionNo
    ? t('rules.version', { number: couple.activeVersionNo })
    : t('rules.empty');
  return (
    <View className="flex-row flex-wrap gap-3">
      <FeatureTile
        tone="rules"
        icon={user.coupleId ? 'document-text-outline' : 'lock-closed-outline'}
        title={t('rules.title')}
        status={couple ? rulesStatus : fallbackStatus}
        onPress={() => openTab('rules')}
      />
      <FeatureTile
        tone="quiz"
        icon={user.coupleId ? 'chatbubbles-outline' : 'lock-closed-outline'}
        title={t('quiz.title')}
        status={couple ? t(`quiz.stages.${getQuizStage(couple, user.id)}`) : fallbackStatus}
        onPress={() => openTab('quiz')}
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
