import {
  buildNorthboundSamples,
  filterOverlays,
  getPositionNorth,
  selectOverlays,
} from '@tests/support/route-overlays';

describe('annotateRoute', () => {
  it('keeps the outage where its marker collides with a slow segment', () => {
    const degradedPositions = [false, true].map((isOutage) => ({
      coordinates: getPositionNorth(20),
      isOutage,
    }));
    const overlays = selectOverlays(
      buildNorthboundSamples([{}, {}, {}]),
      {},
      { degradedPositions },
    );
    expect(filterOverlays(overlays, 'degradedSegment')).toMatchObject([{ isOutage: true }]);
  });

  it('marks each degraded segment', () => {
    const degradedPositions = [{ coordinates: getPositionNorth(20), isOutage: false }];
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
