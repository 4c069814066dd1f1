import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import type { LinkOpener } from '@/modules/device/device-actions';

export const deviceLinkOpener: LinkOpener = {
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
