import { getTestCarrier, isSameCarrier } from '@/modules/model/carrier';

import { type DeadZone, hasOutage } from './dead-zones';

const MIN_CLEAR_TRIP_COUNT = 3;

/** A zone has cleared when its earlier failure rate would rarely give this many clear trips. */
const MAX_CHANCE_PROBABILITY = 0.1;

export type ZoneStatus = {
  code: 'active' | 'uncertain' | 'cleared';
  /** The trips that kept their connection since the last one that lost it. */
  clearTripCount: number;
};

/** Ignores the carriers that never failed in `zone`: their trips cannot show that it has cleared. */
export function assessZoneStatus({ passes }: DeadZone): ZoneStatus {
  const failedTests = new Set(passes.filter(hasOutage).map(({ test }) => test));
  const failedCarriers = [...new Set([...failedTests].map(getTestCarrier))];
  const tests = [...new Set(passes.map(({ test }) => test))].filter((test) =>
    failedCarriers.some((carrier) => isSameCarrier(carrier, getTestCarrier(test))),
  );
  const clearTripCount = tests.findIndex((test) => failedTests.has(test));
  if (clearTripCount === 0) return { code: 'active', clearTripCount };

  const clearRatio = 1 - failedTests.size / (tests.length - clearTripCount);
  const hasCleared =
    clearTripCount >= MIN_CLEAR_TRIP_COUNT &&
    clearRatio ** clearTripCount <= MAX_CHANCE_PROBABILITY;
  return { code: hasCleared ? 'cleared' : 'uncertain', clearTripCount };
}
