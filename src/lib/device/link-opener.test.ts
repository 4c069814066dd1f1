import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { deviceLinkOpener } from './link-opener';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

describe('device link opener', () => {
  it('opens a web page in the in-app browser', async () => {
    await deviceLinkOpener.openWebPage('https://example.com/');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com/');
  });

  it("opens the app's system settings", async () => {
    await deviceLinkOpener.openAppSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it("opens Android's location switch", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await deviceLinkOpener.openLocationSettings();
    platform.restore();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
