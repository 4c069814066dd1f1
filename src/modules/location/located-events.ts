import { type Coordinates, hasCoordinates, UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample, SpeedSample, StallEvent } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';

import { calculateDistanceM, interpolateCoordinates } from './distance';
import type { TrackPoint } from './track';

/** No vehicle travels farther between two samples. */
const MAX_SAMPLE_SPACING_M = 250;

export type DriveResult = SpeedSample | StallEvent;

/** An event whose position fields are on the route. An estimate has no altitude or accuracy. */
export type Located<Event> = Event & { isPositionEstimated: boolean };

type LocatedEvent = Located<Sample | DriveResult> | Exclude<TestEvent, Sample | DriveResult>;

export function isDriveResult(event: TestEvent): event is DriveResult {
  return event.kind === 'speedSample' || event.kind === 'stall';
}

function keepPosition<Event>(event: Event): Located<Event> {
  return { ...event, isPositionEstimated: false };
}

function replacePosition<Event>(event: Event, estimate?: Coordinates): Located<Event> {
  return {
    ...event,
    ...UNKNOWN_POSITION,
    ...estimate,
    isPositionEstimated: estimate !== undefined,
  };
}

/** Returns the index of the first point after `elapsedMs`, by binary search. */
function findNextIndex(points: readonly TrackPoint[], elapsedMs: number): number {
  let lowIndex = 0;
  let highIndex = points.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((points[middleIndex]?.sample.elapsedMs ?? Infinity) > elapsedMs) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}

/** Keeps the position of `event` if the track confirms it, and otherwise estimates it by time. */
export function locateEvent<Event extends Sample | DriveResult>(
  points: readonly TrackPoint[],
  event: Event,
): Located<Event> {
  const nextIndex = findNextIndex(points, event.elapsedMs);
  const nextPoint = points[nextIndex];
  const point = points[nextIndex - 1] ?? nextPoint;
  if (point === undefined) return keepPosition(event);
  if (point.position === null) return replacePosition(event);

  const { coordinates, isEstimated } = point.position;
  const isConfirmed =
    !isEstimated &&
    hasCoordinates(event) &&
    calculateDistanceM(coordinates, event) <= MAX_SAMPLE_SPACING_M;
  if (isConfirmed) return keepPosition(event);
  if (nextPoint === point || !nextPoint?.position || nextPoint.position.isStart) {
    return replacePosition(event, coordinates);
  }

  const startMs = point.sample.elapsedMs;
  const fraction = (event.elapsedMs - startMs) / (nextPoint.sample.elapsedMs - startMs);
  return replacePosition(
    event,
    interpolateCoordinates(coordinates, nextPoint.position.coordinates, fraction),
  );
}

/**
 * Returns `events` with each sample, stall and speed sample on the route of `points`.
 * A missing or wrong position is estimated, or is null if no fix precedes it or none follows it.
 */
export function locateEvents(
  points: readonly TrackPoint[],
  events: readonly TestEvent[],
): LocatedEvent[] {
  return events.map((event) =>
    event.kind === 'sample' || isDriveResult(event) ? locateEvent(points, event) : event,
  );
}
