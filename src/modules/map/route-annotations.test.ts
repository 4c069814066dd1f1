import {
  buildNorthboundSamples,
  filterOverlays,
  getPositionNorth,
  selectOverlays,
} from '@tests/support/route-overlays';

describe('annotateRoute', () => {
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
