import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

describe('device haptics', () => {
  it('plays an impact for a start', () => {
    deviceHaptics.playHaptic('start');
    expect(impactAsync).toHaveBeenLastCalledWith('medium');
  });

  it.each([
    ['success', 'success'],
    ['failure', 'error'],
  ] as const)('plays a %s as the %s notification', (pattern, expectedType) => {
    deviceHaptics.playHaptic(pattern);
    expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
  });
});
