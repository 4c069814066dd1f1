import { hasPreciseAccuracy } from '@/modules/location/timed-fix';
import { buildTrack } from '@/modules/location/track';
import type { ComparisonCell } from '@/modules/map/route-overlay';
import { type Coordinates, hasCoordinates } from '@/modules/model/position';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import { filterEvents, type TestEvent } from '@/modules/model/test-event';

const CELL_SIZES_M = { coverage: 25, drive: 100 };
const METRES_PER_DEGREE_LAT = 111_320;

export type RouteType = keyof typeof CELL_SIZES_M;
export type PositionedSample = Sample & Coordinates;

/** The size of a cell in degrees. */
export type Grid = { latStep: number; lonStep: number };

/** One run's probes inside one cell. A null latency is a lost probe. */
export type GridCell = {
  bounds: Omit<ComparisonCell, 'change'>;
  latenciesMs: (number | null)[];
};

/** Returns the gradable samples whose position is reliable enough to select a cell. */
export function listPositionedSamples(events: readonly TestEvent[]): PositionedSample[] {
  return buildTrack(events)
    .filter(({ position }) => position !== null && !position.isEstimated)
    .map(({ sample }) => sample)
    .filter(hasCoordinates)
    .filter((sample) => hasPreciseAccuracy(sample) && isGradableSample(sample));
}

/** Cells are square at the latitude where `events` start. */
export function createGrid(routeType: RouteType, events: readonly TestEvent[]): Grid {
  const referenceLat = Math.trunc(filterEvents(events, 'sample').find(hasCoordinates)?.lat ?? 0);
  const latStep = CELL_SIZES_M[routeType] / METRES_PER_DEGREE_LAT;
  return { latStep, lonStep: latStep / Math.cos((referenceLat * Math.PI) / 180) };
}

export function getCellKey({ lat, lon }: Coordinates, { latStep, lonStep }: Grid): string {
  return `${Math.floor(lat / latStep)},${Math.floor(lon / lonStep)}`;
}

function getCellBounds({ lat, lon }: Coordinates, { latStep, lonStep }: Grid): GridCell['bounds'] {
  const row = Math.floor(lat / latStep);
  const column = Math.floor(lon / lonStep);
  return {
    southWest: { lat: row * latStep, lon: column * lonStep },
    northEast: { lat: (row + 1) * latStep, lon: (column + 1) * lonStep },
  };
}

/** Returns the cells by their key, in the order of their first visit. */
export function groupByCell(
  samples: readonly PositionedSample[],
  grid: Grid,
): Map<string, GridCell> {
  const cellsByKey = new Map<string, GridCell>();
  for (const sample of samples) {
    const key = getCellKey(sample, grid);
    const cell = cellsByKey.get(key) ?? { bounds: getCellBounds(sample, grid), latenciesMs: [] };
    cell.latenciesMs.push(sample.latencyMs);
    cellsByKey.set(key, cell);
  }
  return cellsByKey;
}
