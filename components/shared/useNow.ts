import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/domain/shared/time';

/** The current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs: number = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const updateNow = (): void => setNow(Date.now());
    const timer = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
