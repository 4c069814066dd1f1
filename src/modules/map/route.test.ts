import { UNKNOWN_POSITION } from '@/modules/model/position';
import { buildSample } from '@dev/sample-data/record-builders';
import {
  buildNorthboundSamples,
  buildTunnelDrive,
  filterOverlays,
  getPositionNorth,
  MAP_SIZE,
  selectOverlays,
} from '@tests/support/route-overlays';

import { fitCamera } from './map-camera';
import { buildRoute, createRouteBuilder } from './route';
import { selectVisibleOverlays } from './visible-overlays';

describe('route', () => {
  it('has no positions when no sample has one', () => {
    expect(buildRoute([buildSample(UNKNOWN_POSITION)]).hasPositions()).toBe(false);
  });

  it('has the position of a speed test', () => {
    expect(buildRoute([{ ...buildSample(), kind: 'position' }]).hasPositions()).toBe(true);
  });

  it.each([
    ['standing-still noise', 6],
    ['an impossible jump', 50_000],
  ])('does not extend its box for %s', (_description, northM) => {
    const { box } = buildRoute(buildNorthboundSamples([{}, getPositionNorth(northM)]));
    expect(box.maxY - box.minY).toBe(0);
  });

  it('removes a stale first fix from its box', () => {
    const samples = buildNorthboundSamples([{ lat: 0, lon: 0 }, {}, {}, {}]);
    expect(buildRoute(samples).box).toEqual(buildRoute(samples.slice(1)).box);
  });

  it.each(['stall', 'speedSample'] as const)(
    'shows a %s from a tunnel during the survey',
    (kind) => {
      const builder = createRouteBuilder();
      buildTunnelDrive().forEach(builder.addEvent);
      const { box, overlaySources } = builder.createSnapshot();
      const overlays = selectVisibleOverlays(overlaySources, fitCamera(box, MAP_SIZE)!, MAP_SIZE);
      expect(filterOverlays(overlays, kind)).toMatchObject([{ isEstimated: true }]);
    },
  );

  it('shows both sides of a route across the antimeridian', () => {
    const samples = buildNorthboundSamples([{ lon: 179.9998 }, { lon: -179.9998 }]);
    expect(
      selectOverlays(samples)
        .map(({ kind }) => kind)
        .sort(),
    ).toEqual(['line', 'sample', 'sample']);
  });

  it('fits a route across the antimeridian at street zoom', () => {
    const { box } = buildRoute(buildNorthboundSamples([{ lon: 179.9998 }, { lon: -179.9996 }]));
    expect(fitCamera(box, MAP_SIZE)).toMatchObject({
      center: { lon: expect.closeTo(-179.9999, 6) },
      zoom: 18.5,
    });
  });

  it('gives the same overlays whether it is searched after every event or once', () => {
    const samples = buildNorthboundSamples(
      Array.from({ length: 80 }, (_, index) => ({ grade: index % 50 < 45 ? 'good' : 'poor' })),
    );
    const camera = { center: getPositionNorth(800), zoom: 15 };
    const builder = createRouteBuilder();

    const overlayLists = samples.map((sample) => {
      builder.addEvent(sample);
      return selectVisibleOverlays(builder.createSnapshot().overlaySources, camera, MAP_SIZE);
    });

    expect(overlayLists.at(-1)).toEqual(selectOverlays(samples, camera));
  });
});
