import { findMaxBy, findMinBy } from '@/lib/utils/extremes';
import type { FloorPlanSummary, MeasurementPoint } from '@/modules/model/measurement-point';
import { hasNoConnection, type PointTotals, summarizePoints } from '@/modules/model/point-totals';

import { listPointsOnDistantAccessPoint } from './distant-access-point';
import { assessFloor, type FloorAssessment, type FloorProblem } from './floor-assessment';
import { getNodeAdvice, type NodeAdvice } from './node-advice';
import { calculatePlanDistance } from '../heat-map/plan-geometry';

/** A fraction of the plan's longer side. */
const MAX_LABEL_DISTANCE = 0.2;

export type FloorConclusion = FloorAssessment & {
  totals: PointTotals;
  /** Where `problem` is worst, or else the download is slowest. */
  weakestPoint: MeasurementPoint | null;
  /** The label of `weakestPoint`, or else of a point near it. */
  areaLabel: string | null;
  /** The fastest point beside the router. */
  referencePoint: MeasurementPoint | null;
  /** A point at which the phone stayed on a distant access point; `weakestPoint` if it is one. */
  missedRoamingPoint: MeasurementPoint | null;
  advice: NodeAdvice | null;
};

function findWeakestPoint(
  points: readonly MeasurementPoint[],
  problem: FloorProblem,
): MeasurementPoint | null {
  switch (problem) {
    case 'noConnection':
      return findMaxBy(points.filter(hasNoConnection), ({ label }) => Number(label !== null));
    case 'loss':
      return findMaxBy(points, ({ lossRatio }) => lossRatio);
    case 'lowDownload':
      return findMinBy(points, ({ downMbps }) => downMbps);
    case 'lowUpload':
      return findMinBy(points, ({ upMbps }) => upMbps);
    case 'delay':
      return findMaxBy(points, ({ latencyMs }) => latencyMs);
  }
}

function findAreaLabel(
  points: readonly MeasurementPoint[],
  { position }: MeasurementPoint,
  aspectRatio: number,
): string | null {
  const nearestPoint = findMinBy(points, (point) => {
    const distance = calculatePlanDistance(point.position, position, aspectRatio);
    return point.label !== null && distance <= MAX_LABEL_DISTANCE ? distance : null;
  });
  return nearestPoint?.label ?? null;
}

export function concludeFloor(
  points: readonly MeasurementPoint[],
  {
    aspectRatio,
    routerPosition,
    skippedWeakPointCount,
  }: Pick<FloorPlanSummary, 'aspectRatio' | 'routerPosition' | 'skippedWeakPointCount'>,
): FloorConclusion {
  const totals = summarizePoints(points, skippedWeakPointCount);
  const assessment = assessFloor(totals);
  const weakestPoint = findWeakestPoint(points, assessment.problem ?? 'lowDownload');
  const referencePoint = findMaxBy(points, (point) =>
    point.isReferenceMeasurement ? point.downMbps : null,
  );
  const missedRoamingPoint = findMinBy(
    listPointsOnDistantAccessPoint(points, aspectRatio),
    (point) => (point === weakestPoint ? -1 : point.downMbps),
  );
  const isProblemUnconfirmed = assessment.problem === 'lowDownload' && totals.isMinDownLowerBound;
  // Where the phone ignored a nearby access point, another one is not the remedy.
  const canAdvise =
    weakestPoint !== null &&
    !isProblemUnconfirmed &&
    weakestPoint !== missedRoamingPoint &&
    (assessment.problem !== null || assessment.grade === 'good');

  return {
    ...assessment,
    totals,
    weakestPoint,
    areaLabel: weakestPoint && findAreaLabel(points, weakestPoint, aspectRatio),
    referencePoint,
    missedRoamingPoint,
    advice: canAdvise
      ? getNodeAdvice({
          ...assessment,
          points,
          weakestPoint,
          referencePoint,
          routerPosition,
          aspectRatio,
        })
      : null,
  };
}
