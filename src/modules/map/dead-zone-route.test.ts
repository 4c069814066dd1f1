import { completeSteps } from '@/lib/utils/steps';
import { findDeadZones } from '@/modules/analysis/dead-zones/dead-zones';
import { GRID_ORIGIN } from '@dev/sample-data/street-grid';
import { buildTrip, type RoadRange, type TripOptions } from '@dev/sample-data/trip-builders';

import { buildDeadZoneRouteInSteps } from './dead-zone-route';
import { selectVisibleOverlays } from './visible-overlays';

function createOverlayLister(tripOptions: TripOptions[]) {
  const trips = tripOptions.map(buildTrip);
  const { overlaySources } = completeSteps(buildDeadZoneRouteInSteps(trips, findDeadZones(trips)));
  return (zoom = 11) =>
    selectVisibleOverlays(
      overlaySources,
      { center: GRID_ORIGIN, zoom },
      { width: 430, height: 932 },
    );
}

describe('buildDeadZoneRouteInSteps', () => {
  it('draws ten trips on one road as one line with a numbered zone', () => {
    expect(createOverlayLister(Array(10).fill({ outages: [[900, 1500]] }))()).toMatchObject([
      { kind: 'line', grade: null },
      { kind: 'line', grade: 'poor' },
      { kind: 'deadZone', zoneNumber: 1 },
    ]);
  });

  it('gives each overlay its own ID', () => {
    const overlays = createOverlayLister(Array(2).fill({ outages: [[900, 1500]] }))();
    expect(new Set(overlays.map(({ id }) => id)).size).toBe(3);
  });

  it('does not connect the end of one trip to the start of the next', () => {
    const listOverlays = createOverlayLister([
      {},
      {
        corners: [
          [2000, 0],
          [2000, 3000],
        ],
      },
    ]);
    expect(listOverlays()).toMatchObject([{ path: [{}, {}] }, { path: [{}, {}] }]);
  });

  it('keeps 400 zones within 300 overlays at every zoom', () => {
    const outages = Array.from({ length: 400 }, (_, index): RoadRange => [
      index * 600,
      index * 600 + 240,
    ]);
    const listOverlays = createOverlayLister(
      Array(2).fill({
        corners: [
          [0, 0],
          [0, 240_000],
        ],
        speedMps: 30,
        outages,
      }),
    );
    const overlayCounts = Array.from({ length: 20 }, (_, zoom) => listOverlays(zoom).length);
    expect(Math.max(...overlayCounts)).toBeLessThan(300);
  });
});
