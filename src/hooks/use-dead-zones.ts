import { useMemo } from 'react';

import { type DeadZoneAnalysis, findDeadZones } from '@/modules/dead-zones/dead-zones';

import { type TripLoad, useTrips } from './use-trips';

/** The dead zones of all trips. `analysis` is null while they load. */
export function useDeadZones(): TripLoad & { analysis: DeadZoneAnalysis | null } {
  const tripLoad = useTrips();
  const { trips } = tripLoad;
  const analysis = useMemo(() => trips && findDeadZones(trips), [trips]);
  return { ...tripLoad, analysis };
}
