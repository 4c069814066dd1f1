import type { DriveResult, Located } from '@/modules/location/located-events';
import type { Grade } from '@/modules/model/grade';
import { hasCoordinates } from '@/modules/model/position';

import { isWorseGrade } from './grade-severity';
import type { RouteMarker } from './marker-layer';
import type { MarkerContent } from './route-overlay';
import type { RoutePoint } from './route-points';
import { calculateWorldDistance, MAX_ZOOM } from './world-geometry';

/** Samples get their own markers once they are this many screen points apart. */
const MIN_SAMPLE_SPACING = 24;

function isDegraded(grade: Grade | null): boolean {
  return isWorseGrade(grade, 'fair');
}

/** Zoomed out, the line shows only the prevailing grade, so each change to poor keeps its marker. */
function calculateMinZoom(point: RoutePoint, previousPoint: RoutePoint | null): number {
  if (previousPoint === null || point.isImprecise) return 0;

  const { grade } = point.sample;
  const previousGrade = point.lineKind === 'gap' ? null : previousPoint.sample.grade;
  if (isDegraded(grade) && isWorseGrade(grade, previousGrade)) return 0;

  const spacing = calculateWorldDistance(previousPoint.fix, point.fix);
  return Math.min(Math.log2(MIN_SAMPLE_SPACING / spacing), MAX_ZOOM);
}

export function createPointMarker(
  point: RoutePoint,
  previousPoint: RoutePoint | null,
): RouteMarker {
  const { fix, sample } = point;
  const isImprecise = point.isImprecise || point.isEstimated;
  return {
    content: { kind: 'sample', coordinates: fix.coordinates, grade: sample.grade, isImprecise },
    minZoom: calculateMinZoom(point, previousPoint),
  };
}

/** Returns null for a result without a position. */
export function createResultMarker(result: Located<DriveResult>): MarkerContent | null {
  if (!hasCoordinates(result)) return null;

  const position = {
    coordinates: { lat: result.lat, lon: result.lon },
    isEstimated: result.isPositionEstimated,
  };
  if (result.kind === 'stall') return { kind: 'stall', ...position, durationMs: result.durationMs };

  const { speedDownMbps: downMbps, isDownLowerBound: isLowerBound, failureReason } = result;
  return { kind: 'speedSample', ...position, downMbps, isLowerBound, failureReason };
}
