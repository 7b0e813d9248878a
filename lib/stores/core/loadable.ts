import { useCallback, useEffect, useState } from 'react';

import { reportUnexpectedError } from '@/lib/crashReports';
import type { Observer, Unsubscribe } from '@/lib/firebase/client';

import { retrySync, useConnection, useHasSyncFailed, useSyncAttempt } from '../connectionStore';

export type Unavailable =
  { status: 'loading' | 'offline' } | { status: 'failed'; retry: () => void };
export type Loadable<Value> = { status: 'ready'; value: Value } | Unavailable;

type Subscribe<Value> = (observer: Observer<Value>) => Unsubscribe;

export function createReady<Value>(value: Value): Loadable<Value> {
  return { status: 'ready', value };
}

/** Why a value that the background sync delivers has not arrived. */
export function useUnavailable(): Unavailable {
  const connection = useConnection();
  const hasSyncFailed = useHasSyncFailed();
  if (connection === 'offline') return { status: 'offline' };
  return hasSyncFailed ? { status: 'failed', retry: retrySync } : { status: 'loading' };
}

/** Follows `subscribe`, which must be memoized, while the app is online. Null subscribes to nothing. */
export function useLiveValue<Value>(subscribe: Subscribe<Value> | null): Loadable<Value> {
  const connection = useConnection();
  const isOnline = connection === 'online';
  const attempt = useSyncAttempt();
  const [result, setResult] = useState<{
    source: unknown;
    attempt: number;
    state: Loadable<Value>;
  }>();

  useEffect(() => {
    if (!isOnline || !subscribe) return undefined;
    const setState = (state: Loadable<Value>): void =>
      setResult({ source: subscribe, attempt, state });
    return subscribe({
      onValue: (value) => setState(createReady(value)),
      onError: (error) => {
        reportUnexpectedError(error);
        setState({ status: 'failed', retry: retrySync });
      },
    });
  }, [subscribe, isOnline, attempt]);

  const state = result?.source === subscribe ? result.state : undefined;
  if (state?.status === 'ready') return state;
  if (connection === 'offline') return { status: 'offline' };
  return state && result?.attempt === attempt ? state : { status: 'loading' };
}

/** Calls `fetchValue`, which must be memoized, each time the app comes online. */
export function useFetchedValue<Value>(fetchValue: (() => Promise<Value>) | null): Loadable<Value> {
  const subscribe = useCallback<Subscribe<Value>>(
    ({ onValue, onError }) => {
      let isCancelled = false;
      fetchValue?.().then(
        (value) => {
          if (!isCancelled) onValue(value);
        },
        (error: unknown) => {
          if (!isCancelled) onError(error);
        },
      );
      return () => {
        isCancelled = true;
      };
    },
    [fetchValue],
  );
  return useLiveValue(fetchValue && subscribe);
}
