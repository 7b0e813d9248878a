import { getServices } from '../services';
import type { FirebaseClient } from './createClient';

export type Unsubscribe = () => void;

export interface Observer<Value> {
  onValue: (value: Value) => void;
  onError: (error: unknown) => void;
}

let client: FirebaseClient | undefined;

/** Loads the SDK on first use, so that the first screen renders without it. */
export async function loadFirebase(): Promise<FirebaseClient> {
  const { createClient } = await import('./createClient');
  if (!client) {
    client = createClient();
    getServices().configureFirebase?.(client);
  }
  return client;
}

/** Calls `subscribe` once the SDK has loaded, unless the result was called first. */
export function subscribeWhenLoaded(
  subscribe: (loadedClient: FirebaseClient) => Unsubscribe,
  onError: (error: unknown) => void,
): Unsubscribe {
  let isCancelled = false;
  let unsubscribe: Unsubscribe | undefined;
  loadFirebase()
    .then((loadedClient) => {
      if (!isCancelled) unsubscribe = subscribe(loadedClient);
    })
    .catch(onError);
  return () => {
    isCancelled = true;
    unsubscribe?.();
  };
}
