import { useMemo } from 'react';

import { useServices } from '@/hooks/app-context';
import { type DeadZoneAnalysis, findDeadZones } from '@/modules/dead-zones/dead-zones';
import { buildDeadZoneRoute } from '@/modules/map/dead-zone-route';
import type { Route } from '@/modules/map/route';
import { filterTrips, type TripFilter } from '@/modules/trips/trip-filter';
import type { Trip } from '@/modules/trips/trip-record';

export type FilteredZones = { analysis: DeadZoneAnalysis; route: Route };

/** Returns null while `trips` is null. */
export function useFilteredZones(trips: readonly Trip[] | null, filter: TripFilter): FilteredZones | null {
  const { clock } = useServices();
  return useMemo(() => {
    if (trips === null) return null;
    const filteredTrips = filterTrips(trips, filter, clock.getWallTimeMs());
    const analysis = findDeadZones(filteredTrips);
    return { analysis, route: buildDeadZoneRoute(filteredTrips, analysis) };
  }, [trips, filter, clock]);
}
