import { DAY_PARTS, type DayPart } from './local-time';
import type { TrendPoint } from './trend-points';
import {
  calculateTypicalSpeed,
  hasEnoughPoints,
  MIN_DAY_COUNT,
  MIN_POINT_COUNT,
  type TypicalSpeed,
} from './typical-speed';

/** A slow day part has less than this share of the speed at other times. */
const MAX_SLOW_SPEED_RATIO = 0.8;

/** A one-sided level of 0.8% for each of four day parts. Five points against five can reach it. */
const MIN_Z_SCORE = 2.4;

/** A day part that is repeatedly slower than the rest of the day. */
export type SpeedPattern = { dayPart: DayPart; speed: TypicalSpeed; otherSpeed: TypicalSpeed };

/** The tests that evenings and other times lack before the two can be compared. */
export type MissingTestCounts = { evening: number; other: number };

type Partition = { inside: TrendPoint[]; outside: TrendPoint[] };

export function partitionByDayPart(points: readonly TrendPoint[], dayPart: DayPart): Partition {
  const partition: Partition = { inside: [], outside: [] };
  for (const point of points) {
    partition[point.dayPart === dayPart ? 'inside' : 'outside'].push(point);
  }
  return partition;
}

/** The Mann-Whitney z-score of `inside` being slower. A tie or a lower bound is never slower. */
function calculateZScore({ inside, outside }: Partition): number {
  const exactPoints = inside.filter(({ kind }) => kind !== 'lowerBound');
  const insideMbps = exactPoints.map(({ value }) => value).sort((first, second) => first - second);
  const outsideMbps = outside.map(({ value }) => value).sort((first, second) => first - second);

  let slowerPairCount = 0;
  let firstFasterIndex = 0;
  for (const mbps of insideMbps) {
    while ((outsideMbps[firstFasterIndex] ?? Infinity) <= mbps) firstFasterIndex++;
    slowerPairCount += outside.length - firstFasterIndex;
  }

  const pairCount = inside.length * outside.length;
  const variance = (pairCount * (inside.length + outside.length + 1)) / 12;
  return (slowerPairCount - pairCount / 2) / Math.sqrt(variance);
}

/** Keeps the many samples of one bad evening from counting as a pattern. */
function isSlowOnMostDays(points: readonly TrendPoint[], maxSlowMbps: number): boolean {
  const pointsByDay = new Map<number, TrendPoint[]>();
  for (const point of points) {
    const { dayIndex } = point;
    pointsByDay.set(dayIndex, [...(pointsByDay.get(dayIndex) ?? []), point]);
  }
  const slowDayCount = [...pointsByDay.values()]
    .map(calculateTypicalSpeed)
    .filter(({ maxValue }) => maxValue < maxSlowMbps).length;
  return slowDayCount >= MIN_DAY_COUNT && slowDayCount * 2 > pointsByDay.size;
}

function detectPattern(points: readonly TrendPoint[], dayPart: DayPart): SpeedPattern | null {
  const partition = partitionByDayPart(points, dayPart);
  const { inside, outside } = partition;
  if (!hasEnoughPoints(inside) || !hasEnoughPoints(outside)) return null;

  const speed = calculateTypicalSpeed(inside);
  const otherSpeed = calculateTypicalSpeed(outside);
  const maxSlowMbps = MAX_SLOW_SPEED_RATIO * otherSpeed.value;
  const isSlow =
    speed.maxValue < maxSlowMbps &&
    isSlowOnMostDays(inside, maxSlowMbps) &&
    calculateZScore(partition) >= MIN_Z_SCORE;
  return isSlow ? { dayPart, speed, otherSpeed } : null;
}

/** Returns the slowest day part that has a pattern. */
export function findSpeedPattern(points: readonly TrendPoint[]): SpeedPattern | null {
  const patterns = DAY_PARTS.flatMap((dayPart) => detectPattern(points, dayPart) ?? []);
  return patterns.sort((first, second) => first.speed.value - second.speed.value)[0] ?? null;
}

/** Enough points that are all on one day still lack one, on another day. */
function countMissingPoints(points: readonly TrendPoint[]): number {
  return hasEnoughPoints(points) ? 0 : Math.max(1, MIN_POINT_COUNT - points.length);
}

/** Evenings are when connections are busiest. Returns null when nothing is missing. */
export function countMissingTests(points: readonly TrendPoint[]): MissingTestCounts | null {
  const { inside, outside } = partitionByDayPart(points, 'evening');
  const counts = { evening: countMissingPoints(inside), other: countMissingPoints(outside) };
  return counts.evening + counts.other === 0 ? null : counts;
}
