import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { isUsersQuestionnaireTurn } from '@/domain/questionnaire/questionnaire';
import { isUsersQuizTurn } from '@/domain/quiz/stage';
import { useActiveCouple } from '@/lib/stores/coupleStore';
import { useIncomingInvites } from '@/lib/stores/invitesStore';
import { useUser } from '@/lib/stores/userStore';

import { Icon } from '../shared/Icon';
import { Text } from '../shared/Text';

const TABS = [
  { route: '(home)', feature: 'home', icon: 'home' },
  { route: 'rules', feature: 'rules', icon: 'document-text' },
  { route: 'quiz', feature: 'quiz', icon: 'chatbubbles' },
  { route: 'situations', feature: 'situations', icon: 'bulb' },
  { route: 'settings', feature: 'settings', icon: 'settings' },
] as const;

type Tab = (typeof TABS)[number];

/** Five labels share the width, so they grow less than other text. */
const MAX_LABEL_SCALE = 1.2;

/** The tabs in which something waits for the user. */
function useUsersTurns(): Partial<Record<Tab['feature'], boolean>> {
  const userId = useUser().id;
  const couple = useActiveCouple();
  const hasInvite = useIncomingInvites().length > 0;
  if (!couple) return { home: hasInvite };
  const hasProposal =
    couple.pendingProposal !== null && couple.pendingProposal.proposerId !== userId;
  const hasQuestionnaire = isUsersQuestionnaireTurn(couple.questionnaires, userId);
  return { rules: hasProposal || hasQuestionnaire, quiz: isUsersQuizTurn(couple, userId) };
}

interface TabButtonProps {
  tab: Tab;
  isSelected: boolean;
  isUsersTurn: boolean;
  onPress: () => void;
}

function TabButton({ tab, isSelected, isUsersTurn, onPress }: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`${tab.feature}.title`);
  const color = isSelected ? 'thread' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={isUsersTurn ? t('shell.tabWithTurn', { title }) : title}
      onPress={onPress}
      className="min-h-control flex-1 items-center justify-center gap-1 py-2 active:opacity-70"
    >
      <View className="h-6 w-6 items-center justify-center">
        <Icon name={isSelected ? tab.icon : `${tab.icon}-outline`} color={color} />
        {isUsersTurn && (
          <View className="absolute -right-1 -top-0.5 h-3 w-3 rounded-full border-2 border-surface bg-thread" />
        )}
      </View>
      <Text
        variant="tab"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="web:text-[length:min(theme(fontSize.tab),13px,3.5vw)] web:leading-snug"
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    </Pressable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const usersTurns = useUsersTurns();
  const selectedRoute = state.routes[state.index];

  function selectTab({ route }: Tab): void {
    // A stack returns to its root when its selected tab is pressed again.
    if (selectedRoute?.name === route)
      navigation.emit({ type: 'tabPress', target: selectedRoute.key, canPreventDefault: true });
    else navigation.navigate(route);
  }

  return (
    <View
      role="navigation"
      className="border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map((tab) => (
          <TabButton
            key={tab.route}
            tab={tab}
            isSelected={selectedRoute?.name === tab.route}
            isUsersTurn={usersTurns[tab.feature] ?? false}
            onPress={() => selectTab(tab)}
          />
        ))}
      </View>
    </View>
  );
}
