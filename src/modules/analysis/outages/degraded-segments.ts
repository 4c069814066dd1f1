import { completeSteps, forEachInSteps, type Steps } from '@/lib/utils/steps';
import {
  convertToGradedEvent,
  type GradedSurvey,
  isWifiLostSample,
} from '@/modules/grading/grade-window';
import { buildTrack, type TrackPoint, type TrackPosition } from '@/modules/location/track';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { Coordinates } from '@/modules/model/position';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';

import {
  createDegradedRangeDetector,
  type DegradationKind,
  type DegradedRange,
  getRangeDurationMs,
  type OutageRangeTotals,
} from './degraded-ranges';

/** A segment continues across one of a drive's speed tests, but not across a longer gap. */
const MAX_PROBE_GAP_MS = 15_000;

/** A segment without a position is placed at a fix that is at most this long before or after it. */
const MAX_NEARBY_FIX_GAP_MS = 30_000;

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
  getOutageTotals: () => OutageRangeTotals;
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

/** Uses wall time, because the phone can travel during a pause. */
function findNearbyPosition(points: readonly TrackPoint[], range: DegradedRange): TrackPosition[] {
  const maxIndexGap = MAX_NEARBY_FIX_GAP_MS / SAMPLE_INTERVAL_MS;
  const { index: firstIndex } = range.first;
  const { index: lastIndex } = range.last;
  const minTimestamp = getPoint(points, firstIndex).sample.timestamp - MAX_NEARBY_FIX_GAP_MS;
  const maxTimestamp = getPoint(points, lastIndex).sample.timestamp + MAX_NEARBY_FIX_GAP_MS;
  const position = [
    ...points.slice(Math.max(0, firstIndex - maxIndexGap), firstIndex).reverse(),
    ...points.slice(lastIndex + 1, lastIndex + 1 + maxIndexGap),
  ].find(
    ({ position, sample: { timestamp } }) =>
      position !== null && timestamp >= minTimestamp && timestamp <= maxTimestamp,
  )?.position;
  return position ? [{ ...position, isEstimated: true }] : [];
}

function createSegment(
  survey: GradedSurvey,
  points: readonly TrackPoint[],
  range: DegradedRange,
): DegradedSegment {
  const firstIndex = range.first.index;
  const lastIndex = range.last.index;
  const nextPosition = points[lastIndex + 1]?.position;
  const endIndex = nextPosition && !nextPosition.isStart ? lastIndex + 1 : lastIndex;
  const start = getPoint(points, firstIndex);
  const end = getPoint(points, endIndex);
  const ownPositions = points
    .slice(firstIndex, endIndex + 1)
    .flatMap(({ position }) => position ?? []);
  const positions = ownPositions.length > 0 ? ownPositions : findNearbyPosition(points, range);
  const lengthM =
    start.position && end.position && end.position.distanceM - start.position.distanceM;
  const events = points
    .slice(firstIndex, lastIndex + 1)
    .map(({ sample }) => convertToGradedEvent(survey, sample));
  const samples = filterEvents(events, 'sample').filter(isGradableSample);

  return {
    kind: range.kind,
    startTimestamp: start.sample.timestamp,
    startElapsedMs: start.sample.elapsedMs,
    durationMs: getRangeDurationMs(range),
    lengthM,
    worstLatencyMs: getWorstLatencyMs(samples),
    probeCount: samples.length,
    lostProbeCount: samples.filter(({ latencyMs }) => latencyMs === null).length,
    path: (lengthM === 0 ? positions.slice(0, 1) : positions).map(({ coordinates }) => coordinates),
    isPositionEstimated: positions.some(({ isEstimated }) => isEstimated),
    samples,
  };
}

export function createDegradedSegmentDetector(survey: GradedSurvey): DegradedSegmentDetector {
  const rangeDetector = createDegradedRangeDetector();
  let sampleCount = 0;
  let lastProbeElapsedMs = 0;

  function addProbe(sample: Sample, index: number): void {
    const { elapsedMs, latencyMs } = sample;
    const isOffline = sample.probeFailure === 'offline' || isWifiLostSample(survey, sample);
    if (elapsedMs - lastProbeElapsedMs > MAX_PROBE_GAP_MS) rangeDetector.breakSeries();
    lastProbeElapsedMs = elapsedMs;
    rangeDetector.addProbe({ index, elapsedMs, latencyMs, isOffline });
  }

  function addSample(sample: Sample): void {
    const index = sampleCount++;
    const hasResponse = sample.latencyMs !== null || sample.probeFailure === 'serviceError';
    if (isGradableSample(sample)) addProbe(sample, index);
    else if (hasResponse) rangeDetector.endOutage();
  }

  return {
    addEvent: (storedEvent) => {
      const event = convertToGradedEvent(survey, storedEvent);
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'pause') rangeDetector.breakSeries();
    },
    ranges: rangeDetector.ranges,
    getOutageTotals: rangeDetector.getOutageTotals,
  };
}

/** Returns the segments oldest first. In a room, time off its Wi-Fi is an outage. */
export function* findDegradedSegmentsInSteps(
  survey: GradedSurvey,
  events: readonly TestEvent[],
  track: readonly TrackPoint[],
): Steps<DegradedSegment[]> {
  const detector = createDegradedSegmentDetector(survey);
  yield* forEachInSteps(events, detector.addEvent);
  const segments: DegradedSegment[] = [];
  for (const range of detector.ranges) {
    segments.push(createSegment(survey, track, range));
    yield;
  }
  return segments;
}

export function findDegradedSegments(
  survey: GradedSurvey,
  events: readonly TestEvent[],
): DegradedSegment[] {
  return completeSteps(findDegradedSegmentsInSteps(survey, events, buildTrack(events)));
}

/** Returns the outages and then the slow segments, each longest first. */
export function sortBySeverity(segments: readonly DegradedSegment[]): DegradedSegment[] {
  const getKindRank = ({ kind }: DegradedSegment): number => (kind === 'outage' ? 0 : 1);
  return [...segments].sort(
    (first, second) =>
      getKindRank(first) - getKindRank(second) || second.durationMs - first.durationMs,
  );
}
