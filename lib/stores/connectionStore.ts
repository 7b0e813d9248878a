import { create } from 'zustand';

import { reportUnexpectedError } from '../crashReports';
import { getFailureCode } from '../failure';
import { loadFirebase } from '../firebase/client';

export type Connection = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  hasNetwork: boolean;
  /** Follows the profile listener. Signed out there is none, and the backend counts as online. */
  backend: Connection;
  hasSyncFailed: boolean;
  /** Incremented by a retry, which restarts every listener and sync. */
  syncAttempt: number;
}

export const useConnectionStore = create<ConnectionState>(() => ({
  hasNetwork: true,
  backend: 'online',
  hasSyncFailed: false,
  syncAttempt: 0,
}));

export function useConnection(): Connection {
  return useConnectionStore(({ hasNetwork, backend }) => (hasNetwork ? backend : 'offline'));
}

export function useHasSyncFailed(): boolean {
  return useConnectionStore(({ hasSyncFailed }) => hasSyncFailed);
}

export function useSyncAttempt(): number {
  return useConnectionStore(({ syncAttempt }) => syncAttempt);
}

export function setBackendConnected(isConnected: boolean): void {
  const { backend } = useConnectionStore.getState();
  if (isConnected) useConnectionStore.setState({ backend: 'online' });
  else if (backend === 'online') useConnectionStore.setState({ backend: 'connecting' });
}

/** A lost connection is not a failure: the sync runs again when the app is back online. */
export function reportSyncFailure(error: unknown): void {
  if (getFailureCode(error) === 'unreachable') return;
  reportUnexpectedError(error);
  useConnectionStore.setState({ hasSyncFailed: true });
}

export function retrySync(): void {
  useConnectionStore.setState(({ syncAttempt }) => ({
    hasSyncFailed: false,
    syncAttempt: syncAttempt + 1,
  }));
}

/** Restarts Firestore's streams, which skips its backoff and abandons a hanging request. */
export function reconnectBackend(): void {
  loadFirebase()
    .then(async ({ firestore, firestoreSdk }) => {
      await firestoreSdk.disableNetwork(firestore);
      await firestoreSdk.enableNetwork(firestore);
    })
    .catch(reportUnexpectedError);
}
