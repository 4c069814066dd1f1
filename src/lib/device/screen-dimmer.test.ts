import { AppState, type AppStateStatus, Platform } from 'react-native';

import { createFakeLogger } from '@dev/stand-ins/fake-logger';

import { createDeviceScreenDimmer } from './screen-dimmer';

/** Null is Android's BRIGHTNESS_OVERRIDE_NONE. */
let mockBrightness: number | null;

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockBrightness,
  setBrightnessAsync: async (brightness: number) => void (mockBrightness = brightness),
  restoreSystemBrightnessAsync: async () => void (mockBrightness = null),
}));

async function dimScreen(platform: 'ios' | 'android') {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', platform);
  mockBrightness = platform === 'ios' ? 0.7 : null;
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const { setDimmed } = createDeviceScreenDimmer(createFakeLogger());
  const setAppState: (state: AppStateStatus) => void = addEventListener.mock.lastCall![1];
  setDimmed(true);
  await readBrightness();
  return { setDimmed, setAppState };
}

async function readBrightness() {
  await jest.advanceTimersByTimeAsync(0);
  return mockBrightness;
}

describe('the screen dimmer', () => {
  it.each(['ios', 'android'] as const)('dims on %s', async (platform) => {
    await dimScreen(platform);
    expect(await readBrightness()).toBe(0.02);
  });

  it('returns control to the system on Android', async () => {
    (await dimScreen('android')).setDimmed(false);
    expect(await readBrightness()).toBeNull();
  });

  it('restores the user’s brightness on iOS, also after rapid changes', async () => {
    const { setDimmed } = await dimScreen('ios');
    [true, false, true, false].forEach((isDimmed) => setDimmed(isDimmed));
    expect(await readBrightness()).toBe(0.7);
  });

  it('restores it before the app reaches the background', async () => {
    (await dimScreen('ios')).setAppState('inactive');
    expect(await readBrightness()).toBe(0.7);
  });
});
