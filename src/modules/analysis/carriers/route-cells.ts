import { sum } from 'simple-statistics';

import type { TimeSlicer } from '@/lib/utils/time-slicer';
import {
  MIN_SHARED_RATIO,
  MIN_SHARED_SECTION_COUNT,
} from '@/modules/analysis/comparison/route-comparison';
import {
  createRouteIndex,
  type RouteIndex,
  type Waypoint,
  WAYPOINTS_PER_TOLERANCE,
} from '@/modules/location/route-matching';
import type { Coordinates } from '@/modules/model/position';
import type { Trip, TripSection } from '@/modules/trips/trip-record';

/** A cell is the ground nearest to one waypoint of a sparse index. */
export type CellFinder = (position: Coordinates) => Waypoint | null;

/** The consecutive sections of one trip in one cell. */
export type CellPass = TripSection[];

export function sumDistancesM(sections: readonly TripSection[]): number {
  return sum(sections.map(({ distanceM }) => distanceM));
}

/** Divides the ground of `routeIndex` into cells of about `cellLengthM`. */
export function createCellFinder({ waypoints }: RouteIndex, cellLengthM: number): CellFinder {
  const paths = waypoints.map((waypoint) => [waypoint]);
  return createRouteIndex(paths, cellLengthM * WAYPOINTS_PER_TOLERANCE).findWaypoint;
}

/** Returns the runs of consecutive sections that follow `otherIndex`, rather than cross it. */
export function listSharedRuns(
  { sections }: Trip,
  otherIndex: RouteIndex,
  toleranceM: number,
): TripSection[][] {
  const runs: TripSection[][] = [];
  let wasShared = false;
  for (const section of sections) {
    const isShared = otherIndex.findWaypoint(section) !== null;
    if (isShared && !wasShared) runs.push([]);
    if (isShared) runs.at(-1)?.push(section);
    wasShared = isShared;
  }
  const minDistanceM = Math.min(
    MIN_SHARED_SECTION_COUNT * toleranceM,
    MIN_SHARED_RATIO * sumDistancesM(sections),
  );
  return runs.filter((run) => sumDistancesM(run) >= minDistanceM);
}

export async function groupPassesByCell(
  runs: readonly TripSection[][],
  findCell: CellFinder,
  timeSlicer: TimeSlicer,
): Promise<Map<Waypoint, CellPass[]>> {
  const passesByCell = new Map<Waypoint, CellPass[]>();
  for (const run of runs) {
    await timeSlicer.yieldIfDue();
    let previousCell: Waypoint | null = null;
    for (const section of run) {
      const cell = findCell(section);
      if (cell === null) continue;
      const passes = passesByCell.get(cell) ?? [];
      if (cell !== previousCell) passes.push([]);
      passes.at(-1)?.push(section);
      passesByCell.set(cell, passes);
      previousCell = cell;
    }
  }
  return passesByCell;
}
