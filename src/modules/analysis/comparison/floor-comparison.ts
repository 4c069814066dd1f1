import { calculateQuantile } from '@/lib/utils/statistics';
import { getPointSpeed } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { hasNoConnection, isUnmeasured } from '@/modules/model/point-totals';
import type { TransferDirection } from '@/modules/model/speed-result';

import {
  compareEstimates,
  type Estimate,
  type EstimateComparison,
  type Estimates,
} from './comparison-rule';
import { estimateSingleValue } from './estimates';
import { calculatePlanDistance } from '../heat-map/plan-geometry';

/** A fraction of the plan's longer side. */
const MAX_PAIR_DISTANCE = 0.06;

/** Two samples from one position rarely differ by this factor. */
const MIN_SPEED_CHANGE_FACTOR = 1.5;

/** A point sends few probes, so one or two lost ones can be chance. */
const LOSS_MARGIN = 0.15;

type PointPair = { before: MeasurementPoint; after: MeasurementPoint };
export type PointChange = PointPair & { outcome: EstimateComparison['outcome'] };

/** Which value of each metric stands for a survey: its worst, or its median. */
type Basis = 'weakest' | 'typical';

export type FloorComparison = EstimateComparison & {
  basis: Basis;
  /** In the order of the later survey's points. */
  pointChanges: PointChange[];
  unpairedCounts: { before: number; after: number };
  /** The pairs of which either point is unmeasured. */
  unmeasuredPairCount: number;
};

/** Pairs the nearest points first, and each point at most once. */
function pairPoints(
  beforePoints: readonly MeasurementPoint[],
  afterPoints: readonly MeasurementPoint[],
  aspectRatio: number,
): PointPair[] {
  const candidates: (PointPair & { distance: number })[] = [];
  for (const after of afterPoints) {
    for (const before of beforePoints) {
      const distance = calculatePlanDistance(before.position, after.position, aspectRatio);
      if (distance <= MAX_PAIR_DISTANCE) candidates.push({ before, after, distance });
    }
  }
  candidates.sort((first, second) => first.distance - second.distance);

  const pairs: PointPair[] = [];
  for (const { before, after } of candidates) {
    const isPaired = pairs.some((pair) => pair.before === before || pair.after === after);
    if (!isPaired) pairs.push({ before, after });
  }
  return pairs.sort((first, second) => first.after.pointNumber - second.after.pointNumber);
}

function estimateSpeed(
  points: readonly MeasurementPoint[],
  direction: TransferDirection,
  probability: number,
): Estimate | null {
  const speeds = points.map((point) => getPointSpeed(point, direction));
  const speedsMbps = speeds.flatMap((speed) => speed.value ?? []);
  const value = calculateQuantile(speedsMbps, probability);
  if (value === null) return null;
  const isLowerBound = speeds.some((speed) => speed.isLowerBound && (speed.value ?? 0) <= value);
  return {
    value,
    isLowerBound,
    low: value,
    high: isLowerBound ? Infinity : value,
    minChangeFactor: MIN_SPEED_CHANGE_FACTOR,
  };
}

function estimateWithMargin(value: number | null, margin: number): Estimate | null {
  if (value === null) return null;
  return { value, low: value - margin, high: value + margin, minChangeFactor: 1 };
}

function estimatePoints(points: readonly MeasurementPoint[], basis: Basis): Estimates {
  if (points.length === 0) return {};
  const probability = basis === 'weakest' ? 0 : 0.5;
  const lossRatios = points.flatMap((point) =>
    hasNoConnection(point) ? 1 : (point.lossRatio ?? []),
  );
  const latenciesMs = points.flatMap(({ latencyMs }) => latencyMs ?? []);
  return {
    outageRatio: estimateWithMargin(points.filter(hasNoConnection).length / points.length, 0),
    lossRatio: estimateWithMargin(calculateQuantile(lossRatios, 1 - probability), LOSS_MARGIN),
    download: estimateSpeed(points, 'download', probability),
    upload: estimateSpeed(points, 'upload', probability),
    latency: estimateSingleValue(calculateQuantile(latenciesMs, 1 - probability)),
  };
}

function comparePairs(pairs: readonly PointPair[], basis: Basis): EstimateComparison {
  const estimateSide = (side: keyof PointPair): Estimates =>
    estimatePoints(
      pairs.map((pair) => pair[side]),
      basis,
    );
  return compareEstimates(estimateSide('before'), estimateSide('after'));
}

/** The weakest values decide. The typical ones decide a tie, and make an opposite change mixed. */
function compareMeasuredPairs(pairs: readonly PointPair[]): EstimateComparison & { basis: Basis } {
  const weakest = { ...comparePairs(pairs, 'weakest'), basis: 'weakest' as const };
  const typical = { ...comparePairs(pairs, 'typical'), basis: 'typical' as const };
  if (typical.outcome === 'same' || typical.outcome === 'inconclusive') return weakest;
  if (weakest.outcome === 'same' || weakest.outcome === 'inconclusive') return typical;
  return weakest.outcome === typical.outcome ? weakest : { ...weakest, outcome: 'mixed' };
}

function isMeasuredPair({ before, after }: PointPair): boolean {
  return !isUnmeasured(before) && !isUnmeasured(after);
}

export function compareFloors(
  beforePoints: readonly MeasurementPoint[],
  afterPoints: readonly MeasurementPoint[],
  aspectRatio: number,
): FloorComparison {
  const pairs = pairPoints(beforePoints, afterPoints, aspectRatio);
  const measuredPairs = pairs.filter(isMeasuredPair);
  const unmeasuredPairCount = pairs.length - measuredPairs.length;
  const comparison = compareMeasuredPairs(measuredPairs);
  // An unmeasured point could be the one that got worse.
  const isConclusive = unmeasuredPairCount === 0 || comparison.outcome === 'worse';

  return {
    ...comparison,
    outcome: isConclusive ? comparison.outcome : 'inconclusive',
    pointChanges: pairs.map((pair) => ({
      ...pair,
      outcome: isMeasuredPair(pair) ? comparePairs([pair], 'weakest').outcome : 'inconclusive',
    })),
    unpairedCounts: {
      before: beforePoints.length - pairs.length,
      after: afterPoints.length - pairs.length,
    },
    unmeasuredPairCount,
  };
}
