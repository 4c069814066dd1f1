import type { Grade } from '@/modules/model/grade';
import type { Coordinates } from '@/modules/model/position';
import type { FailureReason } from '@/modules/model/speed-result';

export type ComparisonCell = {
  southWest: Coordinates;
  northEast: Coordinates;
  change: 'better' | 'same' | 'worse';
};

export type MarkerContent = { coordinates: Coordinates } & (
  | { kind: 'sample'; grade: Grade | null; isImprecise: boolean }
  | {
      kind: 'speedSample';
      downMbps: number | null;
      isLowerBound: boolean;
      failureReason: FailureReason | null;
    }
  | { kind: 'stall'; durationMs: number }
  | { kind: 'degradedSegment' }
  | { kind: 'position' }
);

/** One thing on the map, without colors or text. A null grade is a stretch that was not graded. */
export type RouteOverlay = { id: string } & (
  | MarkerContent
  | { kind: 'line' | 'gap'; grade: Grade | null; path: readonly Coordinates[] }
  | ({ kind: 'cell' } & ComparisonCell)
);
