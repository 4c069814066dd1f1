import dayjs from 'dayjs';

import { getTestCarrier, isSameCarrier, listCarriers } from '@/modules/model/carrier';

import type { Trip } from './trip-record';

/** An absent field accepts every trip. A null `carrier` accepts the trips whose carrier is unknown. */
export type TripFilter = { carrier?: string | null; periodDays?: number };

export function filterTrips(
  trips: readonly Trip[],
  { carrier, periodDays }: TripFilter,
  nowMs: number,
): Trip[] {
  return trips.filter(
    ({ test }) =>
      (periodDays === undefined || dayjs(nowMs).diff(test.startedAt, 'day') < periodDays) &&
      (carrier === undefined || isSameCarrier(getTestCarrier(test), carrier)),
  );
}

/** Returns each carrier of `trips` once, and then null if a trip's carrier is unknown. */
export function listTripCarriers(trips: readonly Trip[]): (string | null)[] {
  const tests = trips.map(({ test }) => test);
  const hasUnknownCarrier = tests.some((test) => getTestCarrier(test) === null);
  return [...listCarriers(tests), ...(hasUnknownCarrier ? [null] : [])];
}
