import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppVisibility, Locale, VisibilityMonitor } from '@/modules/device/device-state';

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

export function createDeviceVisibilityMonitor(): VisibilityMonitor {
  const store = createStore<AppVisibility>(() => 'foreground');
  // iOS reports `inactive` under a permission dialog or Control Centre, where the app keeps running.
  AppState.addEventListener('change', (status) => {
    if (status === 'background') store.setState('background');
    if (status === 'active') store.setState('foreground');
  });
  return store;
}
