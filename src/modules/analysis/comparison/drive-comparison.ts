import { sum } from 'simple-statistics';

import { calculateMedianSpeed } from '@/modules/measurement/survey/drive/median-speed';
import { hasCoordinates } from '@/modules/model/position';
import type { TransferDirection } from '@/modules/model/speed-result';
import type { SurveySummary } from '@/modules/model/survey-summary';
import { filterEvents } from '@/modules/model/test-event';

import { MIN_INTERRUPTION_CHANGE_MS } from './burst-comparison';
import type { Change, MetricChange } from './change';
import type { ComparedRun } from './compared-run';
import { getCellKey, type Grid } from './route-grid';
import { compareThroughputs } from './throughput-comparison';

/** Two drives sample at different positions, where speeds can differ severalfold by chance. */
const LARGE_SPEED_CHANGE_FACTOR = 5;

/** The standard score for a two-sided significance level of 1%. */
const CRITICAL_Z = 2.58;

const MEDIAN_FIELDS = { download: 'medianDownMbps', upload: 'medianUpMbps' } as const;

/** A change is null unless both runs measured its figure. */
export type DriveChanges = Record<TransferDirection | 'stalls', MetricChange | null>;

function wasDataLimitReached({ test }: ComparedRun): boolean {
  return test.type === 'drive' && test.surveySummary.wasDataLimitReached;
}

function isMeasuredByAll(runs: readonly ComparedRun[], field: keyof SurveySummary): boolean {
  return runs.every(({ test }) => test.type === 'drive' && test.surveySummary[field] !== null);
}

/** Leaves out the cells that the run visited after the data limit stopped its speed samples. */
function collectMeasuredCellKeys(run: ComparedRun, grid: Grid): Set<string> {
  const { events } = run;
  const lastSpeedSample = filterEvents(events, 'speedSample').pop();
  const endMs = wasDataLimitReached(run) && lastSpeedSample ? lastSpeedSample.elapsedMs : Infinity;
  const positions = [...filterEvents(events, 'sample'), ...filterEvents(events, 'speedSample')]
    .filter(({ elapsedMs }) => elapsedMs <= endMs)
    .filter(hasCoordinates);
  return new Set(positions.map((position) => getCellKey(position, grid)));
}

/** Keeps only the speed samples and stalls of `run` on ground that `otherRun` also measured. */
function selectOverlap(run: ComparedRun, otherRun: ComparedRun, grid: Grid): ComparedRun {
  const events = run.events.filter(
    (event) => event.kind === 'speedSample' || event.kind === 'stall',
  );
  if (events.length === 0) return { ...run, events };

  const cellKeys = collectMeasuredCellKeys(otherRun, grid);
  return {
    ...run,
    events: events.filter(
      (event) => hasCoordinates(event) && cellKeys.has(getCellKey(event, grid)),
    ),
  };
}

function compareSpeedSamples(
  beforeRun: ComparedRun,
  afterRun: ComparedRun,
  direction: TransferDirection,
): MetricChange | null {
  if (!isMeasuredByAll([beforeRun, afterRun], MEDIAN_FIELDS[direction])) return null;

  const before = calculateMedianSpeed(filterEvents(beforeRun.events, 'speedSample'), direction);
  const after = calculateMedianSpeed(filterEvents(afterRun.events, 'speedSample'), direction);
  if (before === null || after === null) return 'inconclusive';
  return compareThroughputs(before, after, LARGE_SPEED_CHANGE_FACTOR) ?? 'inconclusive';
}

/** The total duration gives the direction. It or the stall count must differ beyond chance. */
function compareStallDurations(beforeMs: readonly number[], afterMs: readonly number[]): Change {
  const isBetter = sum(afterMs) < sum(beforeMs);
  const [betterMs, worseMs] = isBetter ? [afterMs, beforeMs] : [beforeMs, afterMs];
  // The variance of a Poisson count equals the count, and that of its square root is constant.
  const countTolerance = CRITICAL_Z * Math.sqrt(worseMs.length + betterMs.length);
  const hasMoreStalls = worseMs.length - betterMs.length > countTolerance;
  const rootDifference = Math.sqrt(sum(worseMs)) - Math.sqrt(sum(betterMs));
  if (!hasMoreStalls && rootDifference ** 2 < MIN_INTERRUPTION_CHANGE_MS) return 'same';
  return isBetter ? 'better' : 'worse';
}

function listStallDurationsMs({ events }: ComparedRun): number[] {
  return filterEvents(events, 'stall').map(({ durationMs }) => durationMs);
}

function compareStalls(before: ComparedRun, after: ComparedRun): MetricChange | null {
  if (!isMeasuredByAll([before, after], 'stallCount')) return null;

  const change = compareStallDurations(listStallDurationsMs(before), listStallDurationsMs(after));
  // A stream that the data limit stopped could have stalled on the rest of the route.
  if (wasDataLimitReached(before) && change !== 'better') return 'inconclusive';
  if (wasDataLimitReached(after) && change !== 'worse') return 'inconclusive';
  return change;
}

/** Compares speed samples and video stalls where the routes overlap. */
export function compareDrives(
  beforeRun: ComparedRun,
  afterRun: ComparedRun,
  grid: Grid,
): DriveChanges {
  const before = selectOverlap(beforeRun, afterRun, grid);
  const after = selectOverlap(afterRun, beforeRun, grid);
  return {
    download: compareSpeedSamples(before, after, 'download'),
    upload: compareSpeedSamples(before, after, 'upload'),
    stalls: compareStalls(before, after),
  };
}
