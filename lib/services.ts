import type { ComponentType } from 'react';

import type { FirebaseClient } from './firebase/createClient';

/** Renders one banner at its own height. It receives nothing about the user. */
export type AdBanner = ComponentType;

export interface AppServices {
  AdBanner?: AdBanner;
  /** Runs once, after the Firebase client is created and before its first request. */
  configureFirebase?: (client: FirebaseClient) => void;
}

let appServices: AppServices = {};

/** For an entry point to call before the first render. */
export function provideServices(services: AppServices): void {
  appServices = services;
}

export function getServices(): AppServices {
  return appServices;
}
