import { useMemo } from 'react';

import type { DeadZoneAnalysis } from '@/modules/dead-zones/dead-zones';

import { useStores } from './app-context';
import { type TripLoad, useTrips } from './use-trips';

/** The dead zones of all trips. `analysis` is null while they load. */
export function useDeadZones(): TripLoad & { analysis: DeadZoneAnalysis | null } {
  const { getDeadZones } = useStores().tripStore.getState();
  const tripLoad = useTrips();
  const { trips } = tripLoad;
  const analysis = useMemo(() => trips && getDeadZones(trips), [trips, getDeadZones]);
  return { ...tripLoad, analysis };
}
