import { calculateMedian } from '@/lib/utils/statistics';
import { calculateReplyMedianMs, type ProbeLatenciesMs } from '@/modules/grading/grade';
import type { ComparisonCell } from '@/modules/map/route-overlay';

import { type Change, combineMetricChanges, compareDelays, type OverallChange } from './change';
import type { ComparedRun } from './compared-run';
import { compareDrives, type DriveChanges } from './drive-comparison';
import {
  compareProbes,
  getLogLatency,
  LOST_PROBE_LATENCY_MS,
  type ProbeComparison,
} from './probe-comparison';
import {
  createGrid,
  type Grid,
  type GridCell,
  groupByCell,
  listPositionedSamples,
  type PositionedSample,
  type RouteType,
} from './route-grid';
import { listSignificantChanges } from './cell-sequences';

/** Routes that only cross share one or two cells. */
const MIN_SHARED_CELL_COUNT = 3;

/** A cell holds few probes, so even on the steadiest route it must change by this factor. */
const MIN_CELL_CHANGE_FACTOR = 1.5;

/** Cells this far apart have similar coverage but mostly independent noise. */
const NOISE_CELL_OFFSET = 3;

/** 99% of normally distributed differences are smaller than this multiple of their median size. */
const NOISE_MEDIAN_MULTIPLE = 3.82;

export type RouteComparison = {
  kind: 'route';
  outcome: OverallChange | 'inconclusive' | 'noOverlap';
  cells: ComparisonCell[];
  cellCounts: Record<Change, number>;
  /** Of the shared cells, each counted once however long a run stayed in it. */
  probes: ProbeComparison;
  driveChanges: DriveChanges;
};

/** A null latency means that the run had no connection in the cell. */
type SharedCell = Pick<GridCell, 'bounds'> & { beforeMs: number | null; afterMs: number | null };

/** One lost probe between replies is no outage, but it could be the only probe of its cell. */
function dropIsolatedLosses(samples: readonly PositionedSample[]): PositionedSample[] {
  return samples.filter(
    ({ lost }, index) => !lost || samples[index - 1]?.lost || samples[index + 1]?.lost,
  );
}

function getCellLatencyMs({ latenciesMs }: GridCell): number | null {
  const lostCount = latenciesMs.filter((latencyMs) => latencyMs === null).length;
  return lostCount >= latenciesMs.length / 2 ? null : calculateReplyMedianMs(latenciesMs);
}

function findSharedCells(
  beforeSamples: readonly PositionedSample[],
  afterSamples: readonly PositionedSample[],
  grid: Grid,
): SharedCell[] {
  const afterCellsByKey = groupByCell(afterSamples, grid);

  const sharedCells: SharedCell[] = [];
  groupByCell(beforeSamples, grid).forEach((beforeCell, key) => {
    const afterCell = afterCellsByKey.get(key);
    if (afterCell === undefined) return;
    sharedCells.push({
      bounds: beforeCell.bounds,
      beforeMs: getCellLatencyMs(beforeCell),
      afterMs: getCellLatencyMs(afterCell),
    });
  });
  return sharedCells;
}

/** Returns the median difference in log latency between nearby cells of one run. */
function estimateCellNoise(cellLatenciesMs: ProbeLatenciesMs): number {
  const logLatencies = cellLatenciesMs.filter((latencyMs) => latencyMs !== null).map(getLogLatency);
  const differences = logLatencies.flatMap((logLatency, index) => {
    const nearbyLogLatency = logLatencies[index + NOISE_CELL_OFFSET];
    return nearbyLogLatency === undefined ? [] : Math.abs(nearbyLogLatency - logLatency);
  });
  return calculateMedian(differences) ?? 0;
}

function compareCell({ bounds, beforeMs, afterMs }: SharedCell, minFactor: number): ComparisonCell {
  const beforeDelayMs = beforeMs ?? LOST_PROBE_LATENCY_MS;
  const afterDelayMs = afterMs ?? LOST_PROBE_LATENCY_MS;
  const hasReplies = beforeMs !== null && afterMs !== null;
  const toleranceMs = hasReplies ? (minFactor - 1) * Math.min(beforeMs, afterMs) : 0;
  return { ...bounds, change: compareDelays(beforeDelayMs, afterDelayMs, toleranceMs) };
}

export function compareRoutes(
  before: ComparedRun,
  after: ComparedRun,
  routeType: RouteType,
): RouteComparison {
  const grid = createGrid(routeType, before.events);
  const sharedCells = findSharedCells(
    dropIsolatedLosses(listPositionedSamples(before.events)),
    dropIsolatedLosses(listPositionedSamples(after.events)),
    grid,
  );
  const beforeLatenciesMs = sharedCells.map(({ beforeMs }) => beforeMs);
  const afterLatenciesMs = sharedCells.map(({ afterMs }) => afterMs);
  const noise = Math.max(estimateCellNoise(beforeLatenciesMs), estimateCellNoise(afterLatenciesMs));
  const minFactor = Math.max(MIN_CELL_CHANGE_FACTOR, Math.exp(NOISE_MEDIAN_MULTIPLE * noise));
  const cells = sharedCells.map((cell) => compareCell(cell, minFactor));

  const cellCounts = { better: 0, same: 0, worse: 0 };
  for (const { change } of cells) cellCounts[change] += 1;

  const probes = compareProbes(beforeLatenciesMs, afterLatenciesMs);
  const driveChanges = compareDrives(before, after, grid);
  const change = combineMetricChanges([
    probes.latencyChange,
    probes.lossChange,
    ...listSignificantChanges(cells, routeType),
    ...Object.values(driveChanges),
  ]);
  const outcome = cells.length < MIN_SHARED_CELL_COUNT ? 'noOverlap' : change;
  return { kind: 'route', outcome, cells, cellCounts, probes, driveChanges };
}
