import { initializeApp } from 'firebase/app';
import * as authSdk from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';
import * as functionsSdk from 'firebase/functions';

import { FUNCTIONS_REGION } from '@/domain/shared/callable';

import { settings } from '../settings';
import { authPersistence } from './authPersistence';

/** Includes the SDK modules, so that no other file imports them into the start-up bundle. */
export interface FirebaseClient {
  auth: authSdk.Auth;
  authSdk: typeof authSdk;
  firestore: firestoreSdk.Firestore;
  firestoreSdk: typeof firestoreSdk;
  functions: functionsSdk.Functions;
  functionsSdk: typeof functionsSdk;
}

export function createClient(): FirebaseClient {
  const app = initializeApp({
    apiKey: settings.FIREBASE_API_KEY,
    projectId: settings.FIREBASE_PROJECT_ID,
    appId: settings.FIREBASE_APP_ID,
  });
  // The SDK logs being offline as an error. Real failures reach the listeners and promises.
  firestoreSdk.setLogLevel('silent');
  return {
    auth: authSdk.initializeAuth(app, { persistence: authPersistence }),
    authSdk,
    firestore: firestoreSdk.getFirestore(app),
    firestoreSdk,
    functions: functionsSdk.getFunctions(app, FUNCTIONS_REGION),
    functionsSdk,
  };
}
