import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { colors } from '@/constants/colors';
import { useSessionStore } from '@/lib/stores/sessionStore';
import { useOptionalUser } from '@/lib/stores/userStore';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.canvas },
};

export function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore(({ identity }) => identity !== null);
  // While this device deletes the account, its form stays on screen to show the outcome.
  const isDeleted = useSessionStore(
    (state) => state.profileAbsence === 'deleted' && !state.isDeletingAccount,
  );
  const hasProfile = useOptionalUser() !== null && !isDeleted;
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && !hasProfile}>
          <Stack.Screen name="profile-setup" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
