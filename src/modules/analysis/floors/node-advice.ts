import { findMaxBy, findMinBy } from '@/lib/utils/extremes';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { isUnmeasured, summarizePoints } from '@/modules/model/point-totals';
import type { PlanPosition } from '@/modules/model/site';

import { type FloorAssessment, gradeProblem, isWeakPoint } from './floor-assessment';
import { calculatePlanDistance } from '../heat-map/plan-geometry';

/** Shares of the download beside the router. docs/floor-plans.md explains them. */
const EQUAL_SPEED_MIN_RATIO = 2 / 3;
const FAST_MIN_RATIO = 1 / 3;
const WEAK_MAX_RATIO = 1 / 5;

/** A node's distance from the weakest point, as a share of the router's. */
const MAX_NODE_DISTANCE_RATIO = 0.8;

/** A fraction of the plan's longer side. A nearer point is at the edge of the weak area. */
const MIN_NODE_DISTANCE = 0.12;

export type NodeAdvice =
  | { kind: 'addNode'; point: MeasurementPoint }
  | {
      kind:
        | 'uniformSpeed'
        | 'problemAtRouter'
        | 'routerUnmarked'
        | 'needsReference'
        | 'needsIntermediatePoint';
    };

type AdviceInput = FloorAssessment & {
  points: readonly MeasurementPoint[];
  weakestPoint: MeasurementPoint;
  referencePoint: MeasurementPoint | null;
  routerPosition: PlanPosition | null;
  aspectRatio: number;
};

function findNodePoint(
  { points, weakestPoint, aspectRatio }: AdviceInput,
  routerPosition: PlanPosition,
  minDownMbps: number,
): MeasurementPoint | null {
  const getDistance = (first: PlanPosition, second: PlanPosition): number =>
    calculatePlanDistance(first, second, aspectRatio);
  const routerDistance = getDistance(routerPosition, weakestPoint.position);
  const candidates = points.filter(
    (point) =>
      !point.isReferenceMeasurement &&
      !isUnmeasured(point) &&
      (point.downMbps ?? 0) >= minDownMbps &&
      getDistance(point.position, routerPosition) < routerDistance &&
      getDistance(point.position, weakestPoint.position) >= MIN_NODE_DISTANCE &&
      getDistance(point.position, weakestPoint.position) <=
        routerDistance * MAX_NODE_DISTANCE_RATIO &&
      !isWeakPoint(point),
  );
  return findMinBy(candidates, ({ position }) => getDistance(position, weakestPoint.position));
}

function isSpeedUniform({ points, referencePoint, problem }: AdviceInput): boolean {
  if (referencePoint === null || (problem !== null && problem !== 'lowDownload')) return false;
  const minDownMbps = (referencePoint.downMbps ?? 0) * EQUAL_SPEED_MIN_RATIO;
  return (
    points.some((point) => !point.isReferenceMeasurement) &&
    points.every((point) => !isUnmeasured(point) && (point.downMbps ?? 0) >= minDownMbps)
  );
}

function isProblemAtRouter({ problem, weakestPoint, referencePoint }: AdviceInput): boolean {
  if (problem === null || referencePoint === null) return false;
  const [referenceGrade, weakestGrade] = [referencePoint, weakestPoint].map((point) =>
    gradeProblem(summarizePoints([point]), problem),
  );
  return referenceGrade === weakestGrade;
}

/** Says whether a mesh node would help, and where. Null when the floor is fast enough without one. */
export function getNodeAdvice(input: AdviceInput): NodeAdvice | null {
  if (isSpeedUniform(input)) return { kind: 'uniformSpeed' };
  if (isProblemAtRouter(input)) return { kind: 'problemAtRouter' };

  const { points, problem, weakestPoint, referencePoint, routerPosition } = input;
  // On a floor without the router, the fastest point is where the Wi-Fi arrives.
  const sourcePoint = referencePoint ?? findMaxBy(points, ({ downMbps }) => downMbps);
  const sourceMbps = sourcePoint?.downMbps ?? 0;
  if (problem === null && (weakestPoint.downMbps ?? 0) > sourceMbps * WEAK_MAX_RATIO) return null;

  const point =
    sourcePoint &&
    findNodePoint(input, routerPosition ?? sourcePoint.position, sourceMbps * FAST_MIN_RATIO);
  if (point !== null) return { kind: 'addNode', point };
  if (routerPosition === null) return { kind: 'routerUnmarked' };
  return { kind: referencePoint === null ? 'needsReference' : 'needsIntermediatePoint' };
}
