import { useMemo } from 'react';

import { useServices, useStores } from '@/hooks/app-context';
import type { DeadZoneAnalysis } from '@/modules/dead-zones/dead-zones';
import { buildDeadZoneRoute } from '@/modules/map/dead-zone-route';
import type { Route } from '@/modules/map/route';
import { filterTrips, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

export type FilteredZones = { analysis: DeadZoneAnalysis; route: Route };

/** Returns null while `trips` is null. */
export function useFilteredZones(
  trips: readonly Trip[] | null,
  filter: TripFilter,
): FilteredZones | null {
  const { clock } = useServices();
  const { getDeadZones } = useStores().tripStore.getState();
  return useMemo(() => {
    if (trips === null) return null;
    const filteredTrips = filterTrips(trips, filter, clock.getWallTimeMs());
    const analysis = getDeadZones(filteredTrips);
    return { analysis, route: buildDeadZoneRoute(filteredTrips, analysis) };
  }, [trips, filter, clock, getDeadZones]);
}
