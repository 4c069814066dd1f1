import { createJumpDetector } from '@/modules/location/jump-detector';
import { hasCoordinates } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';

import type { RoutePoint } from './route-points';

/** Searches from the end, because a result is recorded shortly after it begins. */
function findPrecedingPoint(points: readonly RoutePoint[], elapsedMs: number): RoutePoint | null {
  for (let index = points.length - 1; index >= 0; index--) {
    const point = points[index];
    if (point !== undefined && point.sample.elapsedMs <= elapsedMs) return point;
  }
  return null;
}

/** Moves a drive's stall or speed sample that began during an impossible jump onto the route. */
export function correctResultPosition(event: TestEvent, points: readonly RoutePoint[]): TestEvent {
  if (event.kind !== 'stall' && event.kind !== 'speedSample') return event;
  const point = findPrecedingPoint(points, event.elapsedMs);
  if (point === null || !hasCoordinates(event)) return event;

  const { classifyFix } = createJumpDetector('drive');
  const { coordinates } = point.fix;
  classifyFix({
    coordinates,
    accuracyM: point.sample.accuracyM ?? 0,
    elapsedMs: point.sample.elapsedMs,
  });
  const plausibility = classifyFix({
    coordinates: event,
    accuracyM: event.accuracyM ?? 0,
    elapsedMs: event.elapsedMs,
  });
  return plausibility === 'outlier' ? { ...event, ...coordinates } : event;
}
