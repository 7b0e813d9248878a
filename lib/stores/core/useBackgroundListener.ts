import { useEffect } from 'react';

import type { Observer, Unsubscribe } from '@/lib/firebase/client';

import { reportSyncFailure, useSyncAttempt } from '../connectionStore';
import { useSessionStore } from '../sessionStore';

/** Runs `watch(key)` while the session is confirmed and `key` is not null. */
export function useBackgroundListener<Value>(
  key: string | null,
  watch: (key: string, observer: Observer<Value>) => Unsubscribe,
  onValue: (value: Value) => void,
): void {
  const isConfirmed = useSessionStore((state) => state.isConfirmed);
  const attempt = useSyncAttempt();
  useEffect(() => {
    if (key === null || !isConfirmed) return undefined;
    return watch(key, { onValue, onError: reportSyncFailure });
  }, [key, watch, onValue, isConfirmed, attempt]);
}
