import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { FailureReason } from '@/modules/model/speed-result';

/** An `estimatedLine` crosses a segment without fixes, and a `gap` crosses a pause. */
export type LineKind = 'line' | 'estimatedLine' | 'gap';

export type MarkerContent = { coordinates: Coordinates } & (
  | { kind: 'sample'; grade: Grade | null; isImprecise: boolean }
  | {
      kind: 'speedSample';
      downMbps: number | null;
      isLowerBound: boolean;
      failureReason: FailureReason | null;
      isEstimated: boolean;
    }
  | { kind: 'stall'; durationMs: number; isEstimated: boolean }
  | { kind: 'degradedSegment'; isOutage: boolean }
  | { kind: 'deadZone'; zoneNumber: number }
  | { kind: 'position' }
);

/** One thing on the map, without colors or text. A null grade is a segment that was not graded. */
export type RouteOverlay = { id: string } & (
  MarkerContent | { kind: LineKind; grade: Grade | null; path: readonly Coordinates[] }
);
