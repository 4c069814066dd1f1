import { getLocales } from 'expo-localization';

import { getDeviceLocale } from './locale';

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
