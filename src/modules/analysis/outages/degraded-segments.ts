import { buildTrack, type TrackPoint } from '@/modules/location/track';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { Coordinates } from '@/modules/model/position';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';

import {
  createDegradedRangeDetector,
  type DegradationKind,
  type DegradedRange,
} from './degraded-ranges';

/** A segment continues across one of a drive's speed tests, but not across a longer gap. */
const MAX_PROBE_GAP_MS = 15_000;

/** One segment of poor or no connection, from its first degraded probe to the next probe after it. */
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
  /** The known positions, from the start to the end. A phone at rest has one. */
  path: Coordinates[];
  /** Whether any position of `path` is an estimate. */
  isPositionEstimated: boolean;
  /** The gradable samples. */
  samples: Sample[];
};

type DegradedSegmentDetector = {
  /** Takes a survey's events in stored order, at a constant cost. */
  addEvent: (event: TestEvent) => void;
  /** Ranges of sample indexes, including that of a segment which has not ended. */
  ranges: readonly DegradedRange[];
};

function getPoint(points: readonly TrackPoint[], index: number): TrackPoint {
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

function createSegment(points: readonly TrackPoint[], range: DegradedRange): DegradedSegment {
  const { kind, firstIndex, lastIndex } = range;
  const nextPosition = points[lastIndex + 1]?.position;
  const endIndex = nextPosition && !nextPosition.isStart ? lastIndex + 1 : lastIndex;
  const start = getPoint(points, firstIndex);
  const end = getPoint(points, endIndex);
  const positions = points
    .slice(firstIndex, endIndex + 1)
    .flatMap(({ position }) => position ?? []);
  const lengthM =
    start.position && end.position && end.position.distanceM - start.position.distanceM;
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
    lengthM,
    worstLatencyMs: getWorstLatencyMs(samples),
    probeCount: samples.length,
    lostProbeCount: samples.filter(({ latencyMs }) => latencyMs === null).length,
    path: (lengthM === 0 ? positions.slice(0, 1) : positions).map(({ coordinates }) => coordinates),
    isPositionEstimated: positions.some(({ isEstimated }) => isEstimated),
    samples,
  };
}

export function createDegradedSegmentDetector(): DegradedSegmentDetector {
  const rangeDetector = createDegradedRangeDetector();
  let sampleCount = 0;
  let lastProbeElapsedMs = 0;

  function addProbe({ elapsedMs, latencyMs, probeFailure }: Sample, index: number): void {
    if (elapsedMs - lastProbeElapsedMs > MAX_PROBE_GAP_MS) rangeDetector.breakSeries();
    lastProbeElapsedMs = elapsedMs;
    rangeDetector.addProbe({ index, latencyMs, isOffline: probeFailure === 'offline' });
  }

  function addSample(sample: Sample): void {
    const index = sampleCount++;
    const hasResponse = sample.latencyMs !== null || sample.probeFailure === 'serviceError';
    if (isGradableSample(sample)) addProbe(sample, index);
    else if (hasResponse) rangeDetector.endOutage();
  }

  return {
    addEvent: (event) => {
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'pause') rangeDetector.breakSeries();
    },
    ranges: rangeDetector.ranges,
  };
}

export function findDegradedSegments(events: readonly TestEvent[]): DegradedSegment[] {
  const detector = createDegradedSegmentDetector();
  events.forEach(detector.addEvent);
  const points = buildTrack(events);
  return detector.ranges.map((range) => createSegment(points, range));
}
