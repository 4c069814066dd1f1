import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import type { SplashScreen } from '@/modules/device/device-actions';

/** Keeps the splash screen up, which would otherwise give way to the app's empty root view. */
export function createDeviceSplashScreen(): SplashScreen {
  void preventAutoHideAsync();
  return { hideSplashScreen: hide };
}
