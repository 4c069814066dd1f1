import { DAY_MS } from '@/lib/utils/durations';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';
import type { RouteSurvey } from '@/modules/model/test-record';
import { buildTripRecord } from '@/modules/trips/build-trip-record';
import type { Trip } from '@/modules/trips/trip-record';

import { buildSample, buildSurveySummary, buildTest, START_TIMESTAMP } from './record-builders';
import { convertToCoordinates } from './street-grid';

/** Metres north of the grid's origin. */
export type RoadRange = [startM: number, endM: number];
type Corner = [eastM: number, northM: number];

export type TripOptions = {
  /** By default, 5 km north from the origin. */
  corners?: Corner[];
  speedMps?: number;
  carrier?: string | null;
  outages?: RoadRange[];
  wifiRanges?: RoadRange[];
  pausedRanges?: RoadRange[];
  noFixRanges?: RoadRange[];
};

function listPositions(corners: readonly Corner[], stepM: number): Corner[] {
  return corners.flatMap(([toEastM, toNorthM], index) => {
    const [eastM, northM] = corners[index - 1] ?? [toEastM, toNorthM];
    const stepCount = Math.round(Math.hypot(toEastM - eastM, toNorthM - northM) / stepM);
    return Array.from({ length: stepCount }, (_, step): Corner => [
      eastM + ((toEastM - eastM) * step) / stepCount,
      northM + ((toNorthM - northM) * step) / stepCount,
    ]);
  });
}

/** A drive on day `dayIndex`, as the app would have stored it. */
export function recordTrip(
  options: TripOptions,
  dayIndex: number,
): { test: RouteSurvey; events: TestEvent[] } {
  const { speedMps = 15, carrier = 'Example Mobile' } = options;
  const corners = options.corners ?? [
    [0, 0],
    [0, 5000],
  ];
  const startedAt = START_TIMESTAMP + dayIndex * DAY_MS;
  const events: TestEvent[] = [];
  let probeCount = 0;

  listPositions(corners, (speedMps * SAMPLE_INTERVAL_MS) / 1000).forEach(
    ([eastM, northM], index) => {
      const isWithin = (ranges: RoadRange[] = []): boolean =>
        ranges.some(([startM, endM]) => northM >= startM && northM < endM);
      const time = {
        timestamp: startedAt + index * SAMPLE_INTERVAL_MS,
        elapsedMs: probeCount * SAMPLE_INTERVAL_MS,
      };
      const wasPaused = events.at(-1)?.kind === 'pause';
      if (isWithin(options.pausedRanges)) {
        if (!wasPaused) events.push({ kind: 'pause', ...time, reason: 'user' });
        return;
      }
      if (wasPaused) events.push({ kind: 'resume', ...time });
      probeCount += 1;
      events.push(
        buildSample({
          ...time,
          ...(isWithin(options.noFixRanges)
            ? UNKNOWN_POSITION
            : convertToCoordinates({ eastM, northM })),
          networkType: isWithin(options.wifiRanges) ? 'wifi' : 'cellular',
          ...(isWithin(options.outages) && {
            latencyMs: null,
            lost: true,
            probeFailure: 'timeout',
          }),
        }),
      );
    },
  );

  const test = buildTest({
    type: 'drive',
    id: `trip-${dayIndex}`,
    startedAt,
    networkType: 'cellular',
    carrierOrSsid: carrier,
    surveySummary: buildSurveySummary({ probeCount }),
  });
  return { test, events };
}

export function buildTrip(options: TripOptions, dayIndex: number): Trip {
  const { test, events } = recordTrip(options, dayIndex);
  return { ...buildTripRecord(test, events), test };
}
