import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createDeviceSplashScreen } from './splash-screen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

describe('device splash screen', () => {
  it('does not hide by itself', () => {
    createDeviceSplashScreen();
    expect(preventAutoHideAsync).toHaveBeenCalled();
  });

  it('hides on request', () => {
    createDeviceSplashScreen().hideSplashScreen();
    expect(hide).toHaveBeenCalledTimes(1);
  });
});
