import { useNetworkState } from 'expo-network';
import { useEffect } from 'react';

import { reconnectBackend, retrySync, useConnectionStore } from './connectionStore';

/** How long the backend may be silent before the app counts as offline. */
const CONNECT_TIMEOUT_MS = 4000;
const RECONNECT_INTERVAL_MS = 15_000;

/** Tracks the device's network, times out a silent backend and reconnects to it. */
export function useConnectionMonitor(): void {
  const hasNetwork = useNetworkState().isConnected !== false;
  const backend = useConnectionStore((state) => state.backend);

  useEffect(() => {
    const previous = useConnectionStore.getState();
    useConnectionStore.setState({ hasNetwork });
    if (!hasNetwork || previous.hasNetwork) return;
    if (previous.hasSyncFailed) retrySync();
    if (previous.backend !== 'online') reconnectBackend();
  }, [hasNetwork]);

  useEffect(() => {
    if (backend !== 'connecting') return undefined;
    const timer = setTimeout(
      () => useConnectionStore.setState({ backend: 'offline' }),
      CONNECT_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [backend]);

  useEffect(() => {
    if (backend !== 'offline' || !hasNetwork) return undefined;
    const timer = setInterval(reconnectBackend, RECONNECT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [backend, hasNetwork]);
}
