import '../global.css';

import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';

import { OverlayHost } from '@/components/shared/overlays/overlayHost';
import { MissingSettingsScreen } from '@/components/shell/MissingSettingsScreen';
import { RootNavigator } from '@/components/shell/RootNavigator';
import { reportUnexpectedError, startCrashReports } from '@/lib/crashReports';
import { prepareFonts } from '@/lib/platform/fonts';
import { missingSettings } from '@/lib/settings';
import { restoreLanguage } from '@/lib/stores/languageStore';
import { restoreSession } from '@/lib/stores/sessionLifecycle';
import { useAccountSync } from '@/lib/stores/useAccountSync';
import { useConnectionMonitor } from '@/lib/stores/useConnectionMonitor';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

startCrashReports();
void preventAutoHideAsync();

function SessionSync(): null {
  useConnectionMonitor();
  useAccountSync();
  return null;
}

export default function RootLayout(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const fonts = prepareFonts().catch(reportUnexpectedError);
    void Promise.all([restoreLanguage(), restoreSession(), fonts]).then(() => setIsReady(true));
  }, []);

  // The navigator waits for the stored session, or a direct link would be redirected to sign-in.
  if (!isReady) return null;
  if (missingSettings.length > 0) return <MissingSettingsScreen />;
  return (
    <OverlayHost>
      <StatusBar style="light" />
      <SessionSync />
      <RootNavigator />
    </OverlayHost>
  );
}
