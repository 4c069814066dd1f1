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
} from '@/modules/location/location-provider';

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

function convertLocation({ coords }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    altM: coords.altitude,
    accuracyM: coords.accuracy,
  };
}

function warnOfWatchFailure(error: unknown): void {
  console.warn('watchPositionAsync failed', error);
}

export const deviceLocationProvider: LocationProvider = {
  getAccess,

  requestAccess: async () => {
    await requestForegroundPermissionsAsync();
    return getAccess();
  },

  watchFixes: (onFix) => {
    let isWatching = true;
    let isFirstLocation = true;

    // A watch can begin with a cached location. Later timestamps are not compared with the phone's
    // clock, since Android may take them from the satellites.
    function deliverLocation(location: LocationObject): void {
      const isStale = isFirstLocation && Date.now() - location.timestamp > MAX_CACHED_FIX_AGE_MS;
      isFirstLocation = false;
      if (isWatching && !isStale) onFix(convertLocation(location));
    }

    const pendingSubscription = watchPositionAsync(
      WATCH_OPTIONS,
      deliverLocation,
      warnOfWatchFailure,
    ).catch(warnOfWatchFailure);

    return () => {
      isWatching = false;
      void pendingSubscription.then((subscription) => subscription?.remove());
    };
  },
};
