import { createOverlayIndex } from './overlay-index';
import type { OverlayLayer } from './overlay-source';
import type { ComparisonCell } from './route-overlay';
import {
  calculateBoundingBox,
  convertToWorldLength,
  createGridKey,
  projectCoordinates,
  unprojectPoint,
  type WorldPoint,
} from './world-geometry';

/** In screen points. Smaller cells merge into squares of this size. */
const MIN_CELL_SIZE = 8;

type ChangeCounts = Record<ComparisonCell['change'], number>;

/** Any change outranks `same`, so that it stays visible at every zoom. A tie goes to `worse`. */
function findMergedChange({ better, worse }: ChangeCounts): ComparisonCell['change'] {
  if (better === 0 && worse === 0) return 'same';
  return better > worse ? 'better' : 'worse';
}

export function createCellLayer(zoom: number): OverlayLayer<ComparisonCell> {
  const squareSize = convertToWorldLength(MIN_CELL_SIZE, zoom);
  const index = createOverlayIndex();
  const changeCountsById = new Map<string, ChangeCounts>();

  function mergeIntoSquare(point: WorldPoint, change: ComparisonCell['change']): void {
    const id = `square ${createGridKey(point, squareSize)}`;
    const changeCounts = changeCountsById.get(id) ?? { better: 0, same: 0, worse: 0 };
    changeCounts[change] += 1;
    changeCountsById.set(id, changeCounts);

    const x = Math.floor(point.x / squareSize) * squareSize;
    const y = Math.floor(point.y / squareSize) * squareSize;
    const square = {
      southWest: unprojectPoint({ x, y: y + squareSize }),
      northEast: unprojectPoint({ x: x + squareSize, y }),
      change: findMergedChange(changeCounts),
    };
    index.insertOverlay({ ...square, id, kind: 'cell' }, calculateBoundingBox([{ x, y }]));
  }

  return {
    addItem: (cell) => {
      const southWest = projectCoordinates(cell.southWest);
      const northEast = projectCoordinates(cell.northEast);
      if (northEast.x - southWest.x < squareSize) {
        mergeIntoSquare(southWest, cell.change);
      } else {
        const id = `cell ${southWest.x},${southWest.y}`;
        const box = calculateBoundingBox([southWest, northEast]);
        index.insertOverlay({ ...cell, id, kind: 'cell' }, box);
      }
    },
    findOverlays: index.findOverlays,
  };
}
