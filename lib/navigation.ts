import { router, useNavigation, type Href } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';

import { useSessionStore } from './stores/sessionStore';
import { users } from './stores/userStore';

/** Opens a screen in another tab, with that tab's root beneath it so that Back stays in the tab. */
export function openInTab(href: Href): void {
  router.navigate(href, { withAnchor: true });
}

/** Returns a function that opens a tab's root. `router.navigate` would push a second root. */
export function useOpenTab(): (tab: 'rules' | 'quiz' | 'situations') => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (tab) => navigation.navigate(tab, { screen: 'index', pop: true });
}

/** Opens the first screen that the session allows; the router ignores a protected route. */
export function goHome(): void {
  const { identity } = useSessionStore.getState();
  if (identity) router.replace(users.get(identity.id) ? '/' : '/profile-setup');
  else router.replace('/sign-in');
}

/** A screen that was opened by a direct link may have nothing beneath it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}
