import { createMovementFilter } from '@/modules/location/movement-filter';
import type { Coordinates } from '@/modules/model/position';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { SurveyType } from '@/modules/model/test-record';
import { SAMPLE_INTERVAL_MS } from '@/modules/survey/survey-timing';

import {
  createDegradedRangeDetector,
  type DegradationKind,
  type DegradedRange,
} from './degraded-ranges';

/** A stretch continues across one of a drive's speed tests, but not across a longer gap. */
const MAX_PROBE_GAP_MS = 15_000;

/** One stretch of poor or no connection, from its first degraded probe to the next probe after it. */
export type DegradedSegment = {
  kind: DegradationKind;
  startTimestamp: number;
  startElapsedMs: number;
  durationMs: number;
  /** Null when either end has no position. */
  lengthM: number | null;
  /** Null when no probe had a reply. */
  worstLatencyMs: number | null;
  probeCount: number;
  lostProbeCount: number;
  /** The known positions, from the start to the end. */
  path: Coordinates[];
};

type DegradedSegmentDetector = {
  /** Takes a survey's events in stored order, at a constant cost. */
  addEvent: (event: TestEvent) => void;
  /** Includes a stretch that has not ended. Has a constant cost. */
  getSegmentCount: () => number;
  listSegments: () => DegradedSegment[];
};

/** `distanceM` is the survey's distance so far. */
type RoutePoint = {
  sample: Sample;
  coordinates: Coordinates | null;
  distanceM: number;
  isAfterPause: boolean;
};

function getPoint(points: readonly RoutePoint[], index: number): RoutePoint {
  const point = points[index];
  if (point === undefined)
    throw new RangeError(`index=${index} is outside ${points.length} points`);
  return point;
}

function getWorstLatencyMs(samples: readonly Sample[]): number | null {
  let worstLatencyMs: number | null = null;
  for (const { latencyMs } of samples) {
    if (latencyMs !== null) worstLatencyMs = Math.max(latencyMs, worstLatencyMs ?? 0);
  }
  return worstLatencyMs;
}

function createSegment(points: readonly RoutePoint[], range: DegradedRange): DegradedSegment {
  const { kind, firstIndex, lastIndex } = range;
  const nextPoint = points[lastIndex + 1];
  const endIndex = nextPoint === undefined || nextPoint.isAfterPause ? lastIndex : lastIndex + 1;
  const start = getPoint(points, firstIndex);
  const end = getPoint(points, endIndex);
  const endElapsedMs = getPoint(points, lastIndex).sample.elapsedMs + SAMPLE_INTERVAL_MS;
  const samples = points
    .slice(firstIndex, lastIndex + 1)
    .map(({ sample }) => sample)
    .filter(isGradableSample);

  return {
    kind,
    startTimestamp: start.sample.timestamp,
    startElapsedMs: start.sample.elapsedMs,
    durationMs: endElapsedMs - start.sample.elapsedMs,
    lengthM: start.coordinates && end.coordinates && end.distanceM - start.distanceM,
    worstLatencyMs: getWorstLatencyMs(samples),
    probeCount: samples.length,
    lostProbeCount: samples.filter(({ latencyMs }) => latencyMs === null).length,
    path: points.slice(firstIndex, endIndex + 1).flatMap(({ coordinates }) => coordinates ?? []),
  };
}

export function createDegradedSegmentDetector(surveyType: SurveyType): DegradedSegmentDetector {
  const movementFilter = createMovementFilter(surveyType);
  const rangeDetector = createDegradedRangeDetector();
  const points: RoutePoint[] = [];
  let distanceM = 0;
  let lastProbeElapsedMs = 0;
  let isAfterPause = false;

  function addProbe({ elapsedMs, latencyMs, probeFailure }: Sample, index: number): void {
    if (elapsedMs - lastProbeElapsedMs > MAX_PROBE_GAP_MS) rangeDetector.breakSeries();
    lastProbeElapsedMs = elapsedMs;
    rangeDetector.addProbe({ index, latencyMs, isOffline: probeFailure === 'offline' });
  }

  function addSample(sample: Sample): void {
    const step = movementFilter.addSample(sample);
    distanceM += step.distanceM;
    points.push({ sample, coordinates: step.coordinates, distanceM, isAfterPause });
    isAfterPause = false;

    const hasResponse = sample.latencyMs !== null || sample.probeFailure === 'serviceError';
    if (isGradableSample(sample)) addProbe(sample, points.length - 1);
    else if (hasResponse) rangeDetector.endOutage();
  }

  function addPause(): void {
    movementFilter.breakRoute();
    rangeDetector.breakSeries();
    isAfterPause = true;
  }

  return {
    addEvent: (event) => {
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'pause') addPause();
    },
    getSegmentCount: () => rangeDetector.ranges.length,
    listSegments: () => rangeDetector.ranges.map((range) => createSegment(points, range)),
  };
}

export function findDegradedSegments(
  events: readonly TestEvent[],
  surveyType: SurveyType,
): DegradedSegment[] {
  const detector = createDegradedSegmentDetector(surveyType);
  events.forEach(detector.addEvent);
  return detector.listSegments();
}
