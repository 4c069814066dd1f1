import type { Grade } from '@/modules/model/grade';
import { hasCoordinates } from '@/modules/model/position';
import type { TestEvent } from '@/modules/model/test-event';

import { isWorseGrade } from './grade-severity';
import type { RouteMarker } from './marker-layer';
import type { MarkerContent } from './route-overlay';
import type { RoutePoint } from './route-points';
import { calculateWorldDistance, MAX_ZOOM, unprojectPoint } from './world-geometry';

/** Samples get their own markers once they are this many screen points apart. */
const MIN_SAMPLE_SPACING = 24;

function isDegraded(grade: Grade | null): boolean {
  return isWorseGrade(grade, 'fair');
}

/** Zoomed out, the line shows only the prevailing grade, so each drop to poor keeps its marker. */
function calculateMinZoom(point: RoutePoint, previousPoint: RoutePoint | null): number {
  if (previousPoint === null || point.isImprecise) return 0;

  const { grade } = point.sample;
  const previousGrade = point.precedingGap === null ? previousPoint.sample.grade : null;
  if (isDegraded(grade) && isWorseGrade(grade, previousGrade)) return 0;

  const spacing = calculateWorldDistance(previousPoint.fix, point.fix);
  return Math.min(Math.log2(MIN_SAMPLE_SPACING / spacing), MAX_ZOOM);
}

/** Returns the marker of `point`, and one for an outage without a position before it. */
export function listPointMarkers(
  point: RoutePoint,
  previousPoint: RoutePoint | null,
): RouteMarker[] {
  const { fix, sample, isImprecise, precedingGap } = point;
  const markers: RouteMarker[] = [
    {
      content: { kind: 'sample', coordinates: fix.coordinates, grade: sample.grade, isImprecise },
      minZoom: calculateMinZoom(point, previousPoint),
    },
  ];

  if (previousPoint !== null && precedingGap !== null && isDegraded(precedingGap.grade)) {
    const { x, y } = previousPoint.vertex;
    const coordinates = unprojectPoint({ x: (x + fix.x) / 2, y: (y + fix.y) / 2 });
    markers.push({
      content: { kind: 'sample', coordinates, grade: precedingGap.grade, isImprecise: true },
      minZoom: 0,
    });
  }
  return markers;
}

/** Returns the marker of a speed sample, a stall or a speed test, if the event has a position. */
export function createResultMarker(event: TestEvent): MarkerContent | null {
  if (event.kind === 'sample' || !('lat' in event) || !hasCoordinates(event)) return null;

  const coordinates = { lat: event.lat, lon: event.lon };
  switch (event.kind) {
    case 'speedSample': {
      const { speedDownMbps: downMbps, isDownLowerBound: isLowerBound, failureReason } = event;
      return { kind: 'speedSample', coordinates, downMbps, isLowerBound, failureReason };
    }
    case 'stall':
      return { kind: 'stall', coordinates, durationMs: event.durationMs };
    case 'position':
      return { kind: 'position', coordinates };
  }
}
