import { useCallback } from 'react';

import { useServices, useStores } from '@/hooks/app-context';
import { useStepsResult } from '@/hooks/use-steps-result';
import type { Steps } from '@/lib/utils/steps';
import type { DeadZoneAnalysis } from '@/modules/analysis/dead-zones/dead-zones';
import { buildDeadZoneRouteInSteps } from '@/modules/map/dead-zone-route';
import type { Route } from '@/modules/map/route';
import { filterTrips, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

export type FilteredZones = { analysis: DeadZoneAnalysis; route: Route };
type ZoneSearch = FilteredZones & { filter: TripFilter };

/** Returns null until the first search ends. During a later one, it returns the previous result. */
export function useFilteredZones(
  trips: readonly Trip[] | null,
  filter: TripFilter,
): ZoneSearch | null {
  const { clock } = useServices();
  const { getDeadZonesInSteps } = useStores().tripStore.getState();
  const createSteps = useCallback(
    function* findZones(): Steps<ZoneSearch | null> {
      if (trips === null) return null;
      const filteredTrips = filterTrips(trips, filter, clock.getWallTimeMs());
      const analysis = yield* getDeadZonesInSteps(filteredTrips);
      return { analysis, route: yield* buildDeadZoneRouteInSteps(filteredTrips, analysis), filter };
    },
    [trips, filter, clock, getDeadZonesInSteps],
  );
  return useStepsResult(createSteps);
}
