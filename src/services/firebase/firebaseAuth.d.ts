import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this function from its React Native entry, whose typings are shadowed.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
