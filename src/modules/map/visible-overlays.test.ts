import fc from 'fast-check';

import { GRADES } from '@/modules/model/grade';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { convertToCoordinates, createStreetPath } from '@dev/sample-data/street-grid';
import { buildNorthboundSamples, MAP_SIZE } from '@tests/support/route-overlays';

import { buildRoute } from './route';
import { selectVisibleOverlays } from './visible-overlays';

const SAMPLE_COUNT = 3600;
const SAMPLE_SPACING_M = 28;
const OUTAGE_END_INDEX = 1801;
const ZOOMS = [3, 8, 11, 14, 17, 19, 21];

const getPosition = createStreetPath('drive', 1);
const latenciesMs = Array(SAMPLE_COUNT)
  .fill(30)
  .fill(null, OUTAGE_END_INDEX - 1, OUTAGE_END_INDEX + 1);
const drive = buildRoute(
  buildProbeSeries(latenciesMs, { speedMps: SAMPLE_SPACING_M / 2, getPosition }),
);

/** Random positions, grades and accuracies within a square of 120 m. */
function buildDenseRoute() {
  const getRandom = createSeededRandom(1);
  const overridesList = Array.from({ length: SAMPLE_COUNT }, () => ({
    ...convertToCoordinates({ eastM: 120 * getRandom(), northM: 120 * getRandom() }),
    grade: GRADES[Math.floor(4 * getRandom())],
    accuracyM: getRandom() < 0.1 ? 60 : 5,
  }));
  return buildRoute(buildNorthboundSamples(overridesList));
}

describe('selectVisibleOverlays', () => {
  const denseRoute = buildDenseRoute();

  it.each(ZOOMS)('returns fewer than 300 overlays for a dense route at zoom %d', (zoom) => {
    const camera = { center: convertToCoordinates({ eastM: 60, northM: 60 }), zoom };
    const overlayCount = selectVisibleOverlays(denseRoute.overlaySources, camera, MAP_SIZE).length;
    expect(overlayCount).toBeGreaterThan(0);
    expect(overlayCount).toBeLessThan(300);
  });

  it.each(ZOOMS)('shows one 4 s outage in a two-hour drive at zoom %d', (zoom) => {
    const center = getPosition(SAMPLE_SPACING_M * OUTAGE_END_INDEX);
    expect(selectVisibleOverlays(drive.overlaySources, { center, zoom }, MAP_SIZE)).toContainEqual(
      expect.objectContaining({ kind: 'sample', grade: 'poor', coordinates: center }),
    );
  });

  it('reveals any sample on zooming in to it', () => {
    fc.assert(
      fc.property(fc.nat(SAMPLE_COUNT - 1), (sampleIndex) => {
        const center = getPosition(SAMPLE_SPACING_M * sampleIndex);
        expect(
          selectVisibleOverlays(drive.overlaySources, { center, zoom: 18 }, MAP_SIZE),
        ).toContainEqual(expect.objectContaining({ kind: 'sample', coordinates: center }));
      }),
      { seed: 1 },
    );
  });
});
