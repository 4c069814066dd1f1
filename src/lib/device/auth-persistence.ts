import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// Only Firebase's React Native build exports this function, and its published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Keeps the sign-in across launches. Firebase's default on a phone is memory only. */
export function createDeviceAuthPersistence(): Persistence {
  return getReactNativePersistence(AsyncStorage);
}
