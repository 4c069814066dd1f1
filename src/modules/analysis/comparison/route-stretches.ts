import { sum } from 'simple-statistics';

import type { ComparisonCell } from '@/modules/map/route-overlay';

import { type Change, CLEAR_CHANGES } from './change';
import type { RouteType } from './route-grid';

/** An upper estimate of the share of cells that latency noise alone changes in one direction. */
const CHANCE_CELL_RATIO = 0.03;

/** The length of a stretch that is a change when it is the only one: 75 m and 500 m. */
const MIN_STRETCH_CELL_COUNTS: Record<RouteType, number> = { coverage: 3, drive: 5 };

/** The longest stretch that chance makes grows with the logarithm of the number of stretches. */
const STRETCH_CELLS_PER_DOUBLING = 2;

/** Successive cells with the same change. */
type Stretch = { change: Change; cellCount: number };

function listChangedStretches(cells: readonly ComparisonCell[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const { change } of cells) {
    const lastStretch = stretches[stretches.length - 1];
    if (lastStretch?.change === change) lastStretch.cellCount += 1;
    else stretches.push({ change, cellCount: 1 });
  }
  return stretches.filter(({ change }) => change !== 'same');
}

function listCellCounts(stretches: readonly Stretch[], change: Change): number[] {
  return stretches.filter((stretch) => stretch.change === change).map(({ cellCount }) => cellCount);
}

/**
 * Whether stretches of `cellCounts` total four standard deviations more than chance explains. The
 * stretches that changed the opposite way show how much an unsteady link changes by chance.
 */
function isWidespread(
  cellCounts: number[],
  oppositeCellCounts: number[],
  totalCount: number,
): boolean {
  const noiseCount = CHANCE_CELL_RATIO * totalCount;
  const chanceCount = Math.max(noiseCount, sum(oppositeCellCounts));
  const variance = Math.max(noiseCount, sum(oppositeCellCounts.map((count) => count ** 2)));
  return sum(cellCounts) > chanceCount + 4 * Math.sqrt(variance);
}

/** Returns each direction in which `cells` changed widely, or in one stretch too long for chance. */
export function listSignificantChanges(
  cells: readonly ComparisonCell[],
  routeType: RouteType,
): Change[] {
  const stretches = listChangedStretches(cells);
  const minStretchCellCount =
    MIN_STRETCH_CELL_COUNTS[routeType] + STRETCH_CELLS_PER_DOUBLING * Math.log2(stretches.length);

  return CLEAR_CHANGES.filter((change) => {
    const cellCounts = listCellCounts(stretches, change);
    const oppositeCellCounts = listCellCounts(stretches, change === 'better' ? 'worse' : 'better');
    return (
      cellCounts.some((cellCount) => cellCount >= minStretchCellCount) ||
      isWidespread(cellCounts, oppositeCellCounts, cells.length)
    );
  });
}
