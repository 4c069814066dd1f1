import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '@/modules/format/locale';

export function getDeviceLocale(): Locale {
  const [{ languageTag, regionCode, measurementSystem }] = getLocales();
  const [{ timeZone, uses24hourClock }] = getCalendars();
  return {
    languageTag,
    regionCode,
    timeZone,
    uses24HourClock: uses24hourClock ?? true,
    usesMiles: measurementSystem === 'us' || measurementSystem === 'uk',
  };
}
