import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';

import { preloadFeatureScreens } from '@/components/featureScreens';
import { HasTabBarContext } from '@/components/shared/screen/ScreenFrame';
import { BackgroundSync } from '@/components/shell/BackgroundSync';
import { TabBar } from '@/components/shell/TabBar';
import { useOptionalUser } from '@/lib/stores/userStore';

export const unstable_settings = { anchor: '(home)' };

export default function TabsLayout(): ReactNode {
  useEffect(preloadFeatureScreens, []);
  // At sign-out the screens unmount here first, before any of them renders without a user.
  if (!useOptionalUser()) return null;
  return (
    <HasTabBarContext value>
      <BackgroundSync />
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </HasTabBarContext>
  );
}
