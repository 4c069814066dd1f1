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
  it("opens Android's location switch", async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await deviceLinkOpener.openLocationSettings();
    platform.restore();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
});
