import { findMinBy } from '@/lib/utils/extremes';
import { sortAscending } from '@/lib/utils/statistics';

import { DAY_PARTS, type DayPart } from './local-time';
import type { SpeedPoint, TrendPoint } from './trend-points';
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

/** Points are compared within one server, so that a slower server is not read as a slower time. */
function partitionEachServer(points: readonly SpeedPoint[], dayPart: DayPart): Partition[] {
  return [...new Set(points.map(({ serverName }) => serverName))].map((serverName) =>
    partitionByDayPart(
      points.filter((point) => point.serverName === serverName),
      dayPart,
    ),
  );
}

/** The Mann-Whitney U of `inside` being slower. A tie or a lower bound is never slower. */
function countSlowerPairs({ inside, outside }: Partition): number {
  const exactPoints = inside.filter(({ kind }) => kind !== 'lowerBound');
  const insideMbps = sortAscending(exactPoints.map(({ value }) => value));
  const outsideMbps = sortAscending(outside.map(({ value }) => value));

  let slowerPairCount = 0;
  let firstFasterIndex = 0;
  for (const mbps of insideMbps) {
    while ((outsideMbps[firstFasterIndex] ?? Infinity) <= mbps) firstFasterIndex++;
    slowerPairCount += outside.length - firstFasterIndex;
  }
  return slowerPairCount;
}

/** The z-score of a Mann-Whitney test that is stratified by `partitions`. */
function calculateZScore(partitions: readonly Partition[]): number {
  let excessPairCount = 0;
  let variance = 0;
  for (const partition of partitions) {
    const { inside, outside } = partition;
    const pairCount = inside.length * outside.length;
    excessPairCount += countSlowerPairs(partition) - pairCount / 2;
    variance += (pairCount * (inside.length + outside.length + 1)) / 12;
  }
  return variance === 0 ? 0 : excessPairCount / Math.sqrt(variance);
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

function detectPattern(points: readonly SpeedPoint[], dayPart: DayPart): SpeedPattern | null {
  const partition = partitionByDayPart(points, dayPart);
  const { inside, outside } = partition;
  if (!hasEnoughPoints(inside) || !hasEnoughPoints(outside)) return null;

  const speed = calculateTypicalSpeed(inside);
  const otherSpeed = calculateTypicalSpeed(outside);
  const maxSlowMbps = MAX_SLOW_SPEED_RATIO * otherSpeed.value;
  const isSlow =
    speed.maxValue < maxSlowMbps &&
    isSlowOnMostDays(inside, maxSlowMbps) &&
    calculateZScore(partitionEachServer(points, dayPart)) >= MIN_Z_SCORE;
  return isSlow ? { dayPart, speed, otherSpeed } : null;
}

/** Returns the slowest day part that has a pattern. */
export function findSpeedPattern(points: readonly SpeedPoint[]): SpeedPattern | null {
  const patterns = DAY_PARTS.flatMap((dayPart) => detectPattern(points, dayPart) ?? []);
  return findMinBy(patterns, ({ speed }) => speed.value);
}

/** Enough points that are all on one day still lack one, on another day. */
function countMissingPoints(points: readonly TrendPoint[]): number {
  return hasEnoughPoints(points) ? 0 : Math.max(1, MIN_POINT_COUNT - points.length);
}

/** Evenings are when connections are busiest. Returns null when nothing is missing. */
export function countMissingTests(points: readonly SpeedPoint[]): MissingTestCounts | null {
  const partitions = partitionEachServer(points, 'evening');
  const hasOtherTimes = partitions.some(({ outside }) => outside.length > 0);
  // An evening's test cannot be compared with those that used only other servers.
  const comparablePartitions = partitions.filter(
    ({ outside }) => outside.length > 0 || !hasOtherTimes,
  );
  const counts = {
    evening: countMissingPoints(comparablePartitions.flatMap(({ inside }) => inside)),
    other: countMissingPoints(comparablePartitions.flatMap(({ outside }) => outside)),
  };
  return counts.evening + counts.other === 0 ? null : counts;
}
