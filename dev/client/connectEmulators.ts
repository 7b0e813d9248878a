import type { FirebaseClient } from '@/lib/firebase/createClient';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getOrigin, LOOPBACK_HOST, PORTS } from '../endpoints';

/** The emulators run on the machine that serves the bundle. */
export function getBackendHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
}

export function connectEmulators(client: FirebaseClient): void {
  const host = getBackendHost();
  client.authSdk.connectAuthEmulator(client.auth, getOrigin('auth', host), {
    disableWarnings: true,
  });
  client.firestoreSdk.connectFirestoreEmulator(client.firestore, host, PORTS.firestore);
  client.functionsSdk.connectFunctionsEmulator(client.functions, host, PORTS.functions);
}
