import { sum } from 'simple-statistics';

import type { ComparisonCell } from '@/modules/map/route-overlay';

import { type Change, SIGNIFICANT_CHANGES } from './change';
import type { RouteType } from './route-grid';

/** An upper estimate of the share of cells that latency noise alone changes in one direction. */
const FALSE_POSITIVE_CELL_RATIO = 0.03;

/** The length of a sequence that is a change when it is the only one: 75 m and 500 m. */
const MIN_SEQUENCE_CELL_COUNTS: Record<RouteType, number> = { coverage: 3, drive: 5 };

/** The longest sequence that chance makes grows with the logarithm of the number of sequences. */
const SEQUENCE_CELLS_PER_DOUBLING = 2;

/** Successive cells with the same change. */
type CellSequence = { change: Change; cellCount: number };

function listChangedSequences(cells: readonly ComparisonCell[]): CellSequence[] {
  const sequences: CellSequence[] = [];
  for (const { change } of cells) {
    const lastSequence = sequences.at(-1);
    if (lastSequence?.change === change) lastSequence.cellCount += 1;
    else sequences.push({ change, cellCount: 1 });
  }
  return sequences.filter(({ change }) => change !== 'same');
}

function listCellCounts(sequences: readonly CellSequence[], change: Change): number[] {
  return sequences
    .filter((sequence) => sequence.change === change)
    .map(({ cellCount }) => cellCount);
}

/**
 * Whether sequences of `cellCounts` total four standard deviations more than chance explains. The
 * sequences that changed the opposite way show how much an unsteady link changes by chance.
 */
function isWidespread(
  cellCounts: number[],
  oppositeCellCounts: number[],
  totalCount: number,
): boolean {
  const noiseCount = FALSE_POSITIVE_CELL_RATIO * totalCount;
  const falsePositiveCount = Math.max(noiseCount, sum(oppositeCellCounts));
  const variance = Math.max(noiseCount, sum(oppositeCellCounts.map((count) => count ** 2)));
  return sum(cellCounts) > falsePositiveCount + 4 * Math.sqrt(variance);
}

/** Returns each direction in which `cells` changed widely, or in one sequence too long for chance. */
export function listSignificantChanges(
  cells: readonly ComparisonCell[],
  routeType: RouteType,
): Change[] {
  const sequences = listChangedSequences(cells);
  const minSequenceCellCount =
    MIN_SEQUENCE_CELL_COUNTS[routeType] + SEQUENCE_CELLS_PER_DOUBLING * Math.log2(sequences.length);

  return SIGNIFICANT_CHANGES.filter((change) => {
    const cellCounts = listCellCounts(sequences, change);
    const oppositeCellCounts = listCellCounts(sequences, change === 'better' ? 'worse' : 'better');
    return (
      cellCounts.some((cellCount) => cellCount >= minSequenceCellCount) ||
      isWidespread(cellCounts, oppositeCellCounts, cells.length)
    );
  });
}
