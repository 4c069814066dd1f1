import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking, Platform } from 'react-native';

import { deviceKeepAwake, deviceLinkOpener } from './device-actions';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe('device keep-awake', () => {
  it('deactivates the tag that it activated', () => {
    deviceKeepAwake.setKeepAwake(true);
    deviceKeepAwake.setKeepAwake(false);
    const [activatedTag] = jest.mocked(activateKeepAwakeAsync).mock.lastCall!;
    expect(deactivateKeepAwake).toHaveBeenCalledWith(activatedTag);
  });

  it('logs a rejection instead of leaving it unhandled', async () => {
    const logWarning = jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(new Error('No current activity'));
    deviceKeepAwake.setKeepAwake(false);
    await jest.runAllTimersAsync();
    expect(logWarning).toHaveBeenCalledWith('setKeepAwake(false) failed', expect.any(Error));
  });
});

describe('device link opener', () => {
  it.each([
    ['android', 'geo:52.370000,-4.890000?q=52.370000,-4.890000(Dead%20zone%201)'],
    ['ios', 'https://maps.apple.com/?ll=52.370000,-4.890000&q=Dead%20zone%201'],
  ] as const)('opens the maps app of %s', async (platformName, expectedUrl) => {
    const platform = jest.replaceProperty(Platform, 'OS', platformName);
    await deviceLinkOpener.openMapsApp({ lat: 52.37, lon: -4.89 }, 'Dead zone 1');
    platform.restore();
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrl);
  });

  it("opens Android's location switch", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await deviceLinkOpener.openLocationSettings();
    platform.restore();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
