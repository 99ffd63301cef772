import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Only Firebase's React Native build has this, and the default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}
