import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/utils/clock';
import {
  canReceiveFixes,
  type LocationAccess,
  type LocationFix,
  type LocationProvider,
} from '@/modules/device/location-provider';
import { createStreetPath, TRAVEL_SPEEDS_MPS, type TravelMode } from '@dev/sample-data/street-grid';

const FIX_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;
const PATH_SEED = 1;

export type FakeLocationState = {
  access: LocationAccess;
  /** What `access` becomes when the permission prompt is shown. */
  promptAnswer: LocationAccess;
  movement: TravelMode | 'still';
  accuracyM: number;
  hasReception: boolean;
};

export type FakeLocationProvider = LocationProvider & StoreApi<FakeLocationState>;

/** A phone that follows the street grid. It keeps moving while nothing watches it. */
export function createFakeLocationProvider(clock: Clock): FakeLocationProvider {
  const store = createStore<FakeLocationState>(() => ({
    access: 'granted',
    promptAnswer: 'granted',
    movement: 'walk',
    accuracyM: 5,
    hasReception: true,
  }));
  // One path serves both speeds, so changing `movement` never makes the phone jump.
  const getCoordinates = createStreetPath('walk', PATH_SEED);
  let distanceM = 0;
  let distanceTimeMs = clock.getMonotonicTimeMs();

  function advanceDistance({ movement }: FakeLocationState): void {
    const speedMps = movement === 'still' ? 0 : TRAVEL_SPEEDS_MPS[movement];
    const nowMs = clock.getMonotonicTimeMs();
    distanceM += (speedMps * (nowMs - distanceTimeMs)) / 1000;
    distanceTimeMs = nowMs;
  }

  function createFix(state: FakeLocationState): LocationFix {
    advanceDistance(state);
    const accuracyM = state.access === 'approximate' ? APPROXIMATE_ACCURACY_M : state.accuracyM;
    return { ...getCoordinates(distanceM), altM: 2, accuracyM };
  }

  store.subscribe((_state, previousState) => advanceDistance(previousState));

  return {
    ...store,
    getAccess: async () => store.getState().access,

    requestAccess: async () => {
      const { access, promptAnswer } = store.getState();
      if (access === 'notAsked') store.setState({ access: promptAnswer });
      return store.getState().access;
    },

    watchFixes: (onFix) => {
      let cancelTimeout = clock.startTimeout(deliverFix, 0);

      function deliverFix(): void {
        const state = store.getState();
        // As in expo-location's LocationsStreamer.swift, losing access ends a watch permanently.
        if (!canReceiveFixes(state.access)) return;
        cancelTimeout = clock.startTimeout(deliverFix, FIX_INTERVAL_MS);
        if (state.hasReception) onFix(createFix(state));
      }

      return () => cancelTimeout();
    },
  };
}
