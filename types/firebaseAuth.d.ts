import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Exported by the SDK's React Native build, but missing from its public types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
