import { convertToCoordinates } from '@dev/sample-data/street-grid';
import {
  buildNorthboundSamples,
  filterOverlays,
  getPositionNorth,
  selectOverlays,
} from '@tests/support/route-overlays';

import type { ComparisonCell } from './route-overlay';

/** Cells of 100 m in rows of 50. */
function buildCells(changes: ComparisonCell['change'][]) {
  return changes.map((change, index) => {
    const eastM = 100 * (index % 50);
    const northM = 100 * Math.floor(index / 50);
    return {
      southWest: convertToCoordinates({ eastM, northM }),
      northEast: convertToCoordinates({ eastM: eastM + 100, northM: northM + 100 }),
      change,
    };
  });
}

describe('annotateRoute', () => {
  it('draws a few cells as they are', () => {
    const cells = buildCells(['better', 'same', 'worse']);
    expect(selectOverlays([], {}, { cells })).toMatchObject(cells);
  });

  it('merges 2,500 cells into fewer than 300 overlays', () => {
    const cells = buildCells(Array(2500).fill('same'));
    expect(selectOverlays([], {}, { cells }).length).toBeLessThan(300);
  });

  it('keeps one changed cell visible among 2,500', () => {
    const cells = buildCells(['worse', ...Array(2499).fill('same')]);
    expect(selectOverlays([], {}, { cells })).toContainEqual(
      expect.objectContaining({ change: 'worse' }),
    );
  });

  it('marks each degraded segment', () => {
    const degradedPositions = [getPositionNorth(20)];
    const overlays = selectOverlays(
      buildNorthboundSamples([{}, {}, {}]),
      {},
      { degradedPositions },
    );
    expect(filterOverlays(overlays, 'degradedSegment')).toMatchObject([
      { coordinates: getPositionNorth(20) },
    ]);
  });
});
