import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// The package exports this on React Native and leaves it out of its default types.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
