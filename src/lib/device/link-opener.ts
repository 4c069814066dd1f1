import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { LinkOpener } from '@/modules/device/device-actions';

export const deviceLinkOpener: LinkOpener = {
  openWebPage: async (url) => {
    await openBrowserAsync(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
