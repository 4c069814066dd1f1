import type { PlanSize } from './plan-geometry';

/** The distances in this file are in grid cells. */
export const LONG_SIDE_CELL_COUNT = 50;

/** The heat map is blank farther than this from every sample. */
const COVERAGE_RADIUS = 13.5;

/** Exceeds COVERAGE_RADIUS by several cells, so that every covered cell has a level at each corner. */
const INFLUENCE_RADIUS = 18;

/** Keeps the weight finite for a sample that lies on a node. */
const MIN_DISTANCE = 0.001;

export type GridSample = { x: number; y: number; level: number };

/** Values at the nodes, row by row. Node (0, 0) is the plan's top left corner. */
export type LevelGrid = {
  columnCount: number;
  rowCount: number;
  levels: number[];
  /** COVERAGE_RADIUS minus the distance to the nearest sample: negative where the map is blank. */
  coverageMargins: number[];
};

/** Inverse distance weighting. A level is a weighted mean, so it stays within the samples' range. */
export function interpolateLevels(samples: readonly GridSample[], size: PlanSize): LevelGrid {
  const columnCount = Math.floor(size.width) + 2;
  const rowCount = Math.floor(size.height) + 2;
  const createNodeValues = (value: number): number[] =>
    new Array<number>(columnCount * rowCount).fill(value);
  const weights = createNodeValues(0);
  const weightedLevels = createNodeValues(0);
  const nearestDistances = createNodeValues(INFLUENCE_RADIUS);

  for (const { x, y, level } of samples) {
    const lastRow = Math.min(rowCount - 1, y + INFLUENCE_RADIUS);
    for (let row = Math.max(0, Math.ceil(y - INFLUENCE_RADIUS)); row <= lastRow; row++) {
      const squaredOffsetY = (row - y) * (row - y);
      const halfChord = Math.sqrt(INFLUENCE_RADIUS ** 2 - squaredOffsetY);
      const lastColumn = Math.min(columnCount - 1, x + halfChord);
      for (let column = Math.max(0, Math.ceil(x - halfChord)); column <= lastColumn; column++) {
        const distance = Math.sqrt((column - x) * (column - x) + squaredOffsetY) || MIN_DISTANCE;
        const taper = INFLUENCE_RADIUS - distance;
        const weight = (taper * taper) / (distance * distance);
        const index = row * columnCount + column;
        weights[index] = (weights[index] ?? 0) + weight;
        weightedLevels[index] = (weightedLevels[index] ?? 0) + weight * level;
        if (distance < (nearestDistances[index] ?? 0)) nearestDistances[index] = distance;
      }
    }
  }

  return {
    columnCount,
    rowCount,
    levels: weights.map((weight, index) => weight && (weightedLevels[index] ?? 0) / weight),
    coverageMargins: nearestDistances.map((distance) => COVERAGE_RADIUS - distance),
  };
}

/** Returns the levels at the four corners of the cell that contains `sample`. */
export function getCornerLevels({ columnCount, levels }: LevelGrid, sample: GridSample): number[] {
  const index = Math.floor(sample.y) * columnCount + Math.floor(sample.x);
  return [0, 1, columnCount, columnCount + 1].map((offset) => levels[index + offset] ?? 0);
}
