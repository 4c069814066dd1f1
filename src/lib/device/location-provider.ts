import {
  Accuracy,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  type LocationObject,
  type LocationOptions,
  requestForegroundPermissionsAsync,
  watchPositionAsync,
} from 'expo-location';

import type {
  LocationAccess,
  LocationFix,
  LocationProvider,
} from '@/modules/device/location-provider';

import { deviceLogger } from './logger';

const MAX_CACHED_FIX_AGE_MS = 2000;

const WATCH_OPTIONS: LocationOptions = {
  accuracy: Accuracy.BestForNavigation,
  // By default, Android reports nothing until the phone has moved.
  distanceInterval: 0,
  timeInterval: 1000,
  // Android's dialog would send the app to the background, which pauses the survey.
  mayShowUserSettingsDialog: false,
};

async function getAccess(): Promise<LocationAccess> {
  // Checked first, because iOS reports the permission as denied while the services are off.
  if (!(await hasServicesEnabledAsync())) return 'servicesOff';

  const { granted, status, ios, android } = await getForegroundPermissionsAsync();
  if (!granted) return status === 'undetermined' ? 'notAsked' : 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

/**
 * Returns null for an invalid location. Both platforms copy the system's fields without checking
 * them (`exportLocation` in LocationUtils.swift, `LocationObjectCoords` in LocationResults.kt).
 */
function convertLocation({ coords }: LocationObject): LocationFix | null {
  const { latitude: lat, longitude: lon } = coords;
  const accuracyM = coords.accuracy ?? 0;
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  const isUnset = lat === 0 && lon === 0;
  // iOS marks invalid coordinates, or an invalid altitude, with a negative accuracy.
  if (!isInRange || isUnset || accuracyM < 0) return null;

  const altM = (coords.altitudeAccuracy ?? 0) < 0 ? null : convertOptionalField(coords.altitude);
  return { lat, lon, altM, accuracyM: convertOptionalField(accuracyM) };
}

/** Android reports 0 for a field that the location does not have. */
function convertOptionalField(value: number | null): number | null {
  return value !== 0 && Number.isFinite(value) ? value : null;
}

function logWatchFailure(error: unknown): void {
  deviceLogger.logError('watchPositionAsync failed', error);
}

export const deviceLocationProvider: LocationProvider = {
  getAccess,

  requestAccess: async () => {
    await requestForegroundPermissionsAsync();
    return getAccess();
  },

  watchFixes: (onFix) => {
    let isWatching = true;
    let previousTimestamp: number | null = null;

    // A watch can begin with a cached location, and repeat it. Later timestamps are not compared
    // with the phone's clock, since Android may take them from the satellites.
    function deliverLocation(location: LocationObject): void {
      const isStale =
        previousTimestamp === null
          ? Math.abs(Date.now() - location.timestamp) > MAX_CACHED_FIX_AGE_MS
          : location.timestamp === previousTimestamp;
      previousTimestamp = location.timestamp;
      const fix = convertLocation(location);
      if (isWatching && !isStale && fix !== null) onFix(fix);
    }

    const pendingSubscription = watchPositionAsync(
      WATCH_OPTIONS,
      deliverLocation,
      logWatchFailure,
    ).catch(logWatchFailure);

    return () => {
      isWatching = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
