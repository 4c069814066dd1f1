import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceVisibilityMonitor } from './visibility-monitor';

function getVisibilityAfter(statuses: AppStateStatus[]) {
  const monitor = createDeviceVisibilityMonitor();
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  statuses.forEach((status) => listener(status));
  return monitor.getState();
}

describe('device visibility monitor', () => {
  it('reports background when the user leaves the app', () => {
    expect(getVisibilityAfter(['inactive', 'background'])).toBe('background');
  });

  it('stays in the foreground under a system dialog', () => {
    expect(getVisibilityAfter(['inactive'])).toBe('foreground');
  });

  it('reports foreground when the user returns', () => {
    expect(getVisibilityAfter(['background', 'active'])).toBe('foreground');
  });
});
