import { contours } from 'd3-contour';

import type { PlanPosition } from '@/modules/model/site';

import {
  getCornerLevels,
  type GridSample,
  interpolateLevels,
  type LevelGrid,
  LONG_SIDE_CELL_COUNT,
} from './level-grid';
import { getPlanSize, type PlanSize } from './plan-geometry';

/** Large enough for integer coordinates to stay smooth when zoomed. */
const PATH_UNITS_PER_CELL = 200;
const MAX_DISC_RADIUS_CELLS = 1.5;
const DISC_ANGLES = Array.from({ length: 8 }, (_, index) => (index * Math.PI) / 4);

/** The integer part of `level` is a band's index, and its fraction the position within that band. */
export type HeatMapSample = { position: PlanPosition; level: number };

type HeatMapRegion = { bandIndex: number; path: string };

/** SVG path data on a plan of this size. Fill `regions` in order, opaque, clipped to `outlinePath`. */
export type HeatMap = PlanSize & { outlinePath: string; regions: HeatMapRegion[] };

/** In grid cells. */
type Vertex = { x: number; y: number };

function formatPathPoint(x: number, y: number): string {
  return `${Math.round(x * PATH_UNITS_PER_CELL)} ${Math.round(y * PATH_UNITS_PER_CELL)}`;
}

/** Returns a closed curve through the midpoints of the polygon's edges. */
function createSmoothPath(vertices: readonly Vertex[]): string {
  const midpoints = vertices.map((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length] ?? vertex;
    return formatPathPoint((vertex.x + next.x) / 2, (vertex.y + next.y) / 2);
  });
  const curves = vertices.map(({ x, y }, index) => `Q${formatPathPoint(x, y)} ${midpoints[index]}`);
  return `M${midpoints.at(-1)}${curves.join('')}Z`;
}

/** Returns the path around the area where `values` reach `threshold`. */
function traceContour(grid: LevelGrid, values: number[], threshold: number): string {
  const polygons = contours().size([grid.columnCount, grid.rowCount]).contour(values, threshold);
  // d3-contour puts the value of node (i, j) at (i + 0.5, j + 0.5).
  return polygons.coordinates
    .flat()
    .map((ring) => ring.slice(1).map(([x = 0, y = 0]) => ({ x: x - 0.5, y: y - 0.5 })))
    .map(createSmoothPath)
    .join('');
}

function isResolvedByGrid(grid: LevelGrid, sample: GridSample): boolean {
  const bandIndex = Math.floor(sample.level);
  return getCornerLevels(grid, sample).every((level) => Math.floor(level) === bandIndex);
}

/** Returns a disc in the sample's own band that ends halfway to the nearest other sample. */
function createDisc(sample: GridSample, samples: readonly GridSample[]): HeatMapRegion {
  const radii = samples
    .filter((other) => other !== sample && Math.abs(other.x - sample.x) < 2 * MAX_DISC_RADIUS_CELLS)
    .map((other) => Math.hypot(other.x - sample.x, other.y - sample.y) / 2);
  const radius = Math.min(MAX_DISC_RADIUS_CELLS, ...radii);
  const vertices = DISC_ANGLES.map((angle) => ({
    x: sample.x + radius * Math.cos(angle),
    y: sample.y + radius * Math.sin(angle),
  }));
  return { bandIndex: Math.floor(sample.level), path: createSmoothPath(vertices) };
}

export function buildHeatMap(samples: readonly HeatMapSample[], aspectRatio: number): HeatMap {
  const pathSize = getPlanSize(aspectRatio, LONG_SIDE_CELL_COUNT * PATH_UNITS_PER_CELL);
  if (samples.length === 0) return { ...pathSize, outlinePath: '', regions: [] };

  const gridSize = getPlanSize(aspectRatio, LONG_SIDE_CELL_COUNT);
  const gridSamples = samples.map(({ position, level }) => ({
    x: position.x * gridSize.width,
    y: position.y * gridSize.height,
    level,
  }));
  const grid = interpolateLevels(gridSamples, gridSize);

  const levels = samples.map(({ level }) => level);
  const maxLevel = Math.max(...levels);
  const bands: HeatMapRegion[] = [];
  for (let bandIndex = Math.floor(Math.min(...levels)); bandIndex <= maxLevel; bandIndex++) {
    bands.push({ bandIndex, path: traceContour(grid, grid.levels, bandIndex) });
  }
  // The grid averages samples that are about a cell apart, which would hide a single point without a connection.
  const discs = gridSamples
    .filter((sample) => !isResolvedByGrid(grid, sample))
    .map((sample) => createDisc(sample, gridSamples));

  return {
    ...pathSize,
    outlinePath: traceContour(grid, grid.coverageMargins, 0),
    regions: [...bands, ...discs],
  };
}
