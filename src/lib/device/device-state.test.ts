import { getLocales } from 'expo-localization';
import { AppState, type AppStateStatus } from 'react-native';

import { createDeviceVisibilityMonitor, getDeviceLocale } from './device-state';

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ timeZone: 'America/Sao_Paulo', uses24hourClock: true }],
}));

function getLocaleFor(systemLocale: object) {
  jest.mocked(getLocales).mockReturnValue([
    {
      languageTag: 'pt-BR',
      languageCode: 'pt',
      regionCode: 'BR',
      measurementSystem: 'metric',
      ...systemLocale,
    },
  ] as never);
  return getDeviceLocale();
}

describe('getDeviceLocale', () => {
  it('combines the first locale with the first calendar', () => {
    expect(getLocaleFor({})).toEqual({
      languageTag: 'pt-BR',
      regionCode: 'BR',
      timeZone: 'America/Sao_Paulo',
      uses24HourClock: true,
      usesMiles: false,
    });
  });

  it.each(['us', 'uk'])('uses miles in the %s measurement system', (measurementSystem) => {
    expect(getLocaleFor({ measurementSystem }).usesMiles).toBe(true);
  });
});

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
