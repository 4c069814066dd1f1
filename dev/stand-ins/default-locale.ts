import type { Locale } from '@/modules/device/device-state';

export const DEFAULT_LOCALE: Locale = {
  languageTag: 'en-GB',
  regionCode: 'NL',
  timeZone: 'Europe/Amsterdam',
  uses24HourClock: true,
  usesMiles: false,
};
