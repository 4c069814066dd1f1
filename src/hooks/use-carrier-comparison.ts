import { skipToken, useQuery } from '@tanstack/react-query';

import { createTimeSlicer } from '@/lib/utils/time-slicer';
import {
  type CarrierComparison,
  type CarrierPair,
  compareCarriers,
} from '@/modules/analysis/carriers/carrier-comparison';
import type { Trip } from '@/modules/trips/trip-record';

import { useServices } from './app-context';

/** Returns null until it is computed. As a query, it is computed once for all open screens. */
export function useCarrierComparison(
  trips: readonly Trip[] | null,
  carriers: CarrierPair | null,
): CarrierComparison | null {
  const { clock } = useServices();
  const tripVersions = trips?.map(({ test, sections }) => [
    test.id,
    test.updatedAt,
    sections.length,
  ]);
  const query = useQuery({
    queryKey: ['carrierComparison', carriers, tripVersions],
    queryFn:
      trips && carriers
        ? ({ signal }) => compareCarriers(trips, carriers, createTimeSlicer(clock, signal))
        : skipToken,
    staleTime: Infinity,
    gcTime: 0,
    throwOnError: true,
  });
  return query.data ?? null;
}
