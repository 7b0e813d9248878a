import { useEffect } from 'react';
import { AppState } from 'react-native';

import { reportUnexpectedError } from '../crashReports';
import { refreshIdentity } from './accountStore';
import { useConnection } from './connectionStore';
import { useIdentity } from './sessionStore';

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 20_000;
const BACKOFF_FACTOR = 1.1;

/** Firebase sends no event when an address is verified, so the app polls until it is. */
export function useVerificationPolling(): void {
  const isUnverified = useIdentity()?.isEmailVerified === false;
  const isOnline = useConnection() === 'online';

  useEffect(() => {
    if (!isUnverified || !isOnline) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function checkVerification(): void {
      if (AppState.currentState === 'active') refreshIdentity().catch(reportUnexpectedError);
    }
    function pollVerification(delayMs: number): void {
      checkVerification();
      timer = setTimeout(
        () => pollVerification(Math.min(delayMs * BACKOFF_FACTOR, MAX_DELAY_MS)),
        delayMs,
      );
    }
    pollVerification(FIRST_DELAY_MS);
    // Returning from the mail app is the likeliest moment.
    const subscription = AppState.addEventListener('change', checkVerification);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [isUnverified, isOnline]);
}
