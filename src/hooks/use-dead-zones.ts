import { useCallback } from 'react';

import type { DeadZoneAnalysis } from '@/modules/analysis/dead-zones/dead-zones';

import { useStores } from './app-context';
import { useStepsResult } from './use-steps-result';
import { type TripLoad, useTrips } from './use-trips';

/** The dead zones of all trips. `analysis` is null while they load. */
export function useDeadZones(): TripLoad & { analysis: DeadZoneAnalysis | null } {
  const { getDeadZonesInSteps } = useStores().tripStore.getState();
  const tripLoad = useTrips();
  const { trips } = tripLoad;
  const analysis = useStepsResult(
    useCallback(() => trips && getDeadZonesInSteps(trips), [trips, getDeadZonesInSteps]),
  );
  return { ...tripLoad, analysis };
}
