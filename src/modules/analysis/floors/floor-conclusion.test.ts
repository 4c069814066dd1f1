import fc from 'fast-check';

import type { MeasurementPoint } from '@/modules/model/measurement-point';
import {
  buildFailedReading,
  buildFloorPlanSummary,
  buildPoint,
} from '@dev/sample-data/point-builders';

import { concludeFloor } from './floor-conclusion';

const NO_CONNECTION = buildFailedReading('noConnection');
const SERVER_FAILURE = buildFailedReading('busy');

/** Concludes points on a line from the router. A number is a point's download. */
function concludeLine(...readings: (number | Partial<MeasurementPoint>)[]) {
  const points = readings.map((reading, index) =>
    buildPoint({
      pointNumber: index + 1,
      position: { x: index * 0.15, y: 0.5 },
      isReferenceMeasurement: index === 0,
      ...(typeof reading === 'number' ? { downMbps: reading } : reading),
    }),
  );
  return concludeFloor(points, { aspectRatio: 1, routerPosition: { x: 0, y: 0.5 } });
}

describe('the finding', () => {
  it.each([
    ['noConnection', [400, { lossRatio: 0.6 }, 1, NO_CONNECTION]],
    ['loss', [400, 1, { lossRatio: 0.4 }]],
    ['lowDownload', [400, { upMbps: 1 }, 4]],
    ['lowUpload', [400, { latencyMs: 200 }, { upMbps: 1 }]],
    ['delay', [400, 14, { latencyMs: 200 }]],
  ])('is %s when that is the worst problem', (finding, readings) => {
    expect(concludeLine(...readings)).toMatchObject({
      finding,
      grade: 'poor',
      weakestPoint: { pointNumber: readings.length },
    });
  });

  it('has no grade with three good points', () => {
    expect(concludeLine(400, 300, 200)).toMatchObject({ finding: 'tooFewPoints', grade: null });
  });

  it('is good with four good points', () => {
    expect(concludeLine(400, 300, 200, 15).grade).toBe('good');
  });

  it('treats a server failure as unmeasured', () => {
    expect(concludeLine(400, 400, 400, 400, SERVER_FAILURE)).toMatchObject({
      finding: 'pointsUnmeasured',
      grade: null,
      advice: null,
    });
  });

  it.each([
    ['loses its connection', NO_CONNECTION, ['poor']],
    ['has a server failure', SERVER_FAILURE, ['poor', null]],
  ])('never improves when a point %s', (_, failure, expectedGrades) => {
    const anySpeeds = fc.array(fc.integer({ min: 1, max: 60 }), { minLength: 1, maxLength: 7 });
    fc.assert(
      fc.property(anySpeeds, fc.nat(), (speedsMbps, offset) => {
        const readings = speedsMbps.map((mbps, index) =>
          index === offset % speedsMbps.length ? failure : mbps,
        );
        expect(expectedGrades).toContain(concludeLine(...readings).grade);
      }),
      { seed: 1, numRuns: 200 },
    );
  });

  it('names an unlabelled point after a labelled neighbour', () => {
    expect(concludeLine(400, { label: 'Office' }, 6).areaLabel).toBe('Office');
  });

  it('ignores a distant label', () => {
    expect(concludeLine({ label: 'Hall' }, 200, 6).areaLabel).toBeNull();
  });
});

describe('the advice', () => {
  it('suggests the fast point nearest to the weakest', () => {
    expect(concludeLine(400, 300, 180, 90, 6).advice).toMatchObject({
      kind: 'addNode',
      point: { pointNumber: 3 },
    });
  });

  it('skips a fast point right beside the weakest', () => {
    const neighbour = { position: { x: 0.4, y: 0.5 } };
    expect(concludeLine(400, 300, neighbour, 2).advice).toMatchObject({
      point: { pointNumber: 2 },
    });
  });

  it('skips a fast point that has a problem of its own', () => {
    expect(concludeLine(400, 300, { lossRatio: 0.2 }, 2).advice).toMatchObject({
      point: { pointNumber: 2 },
    });
  });

  it('is absent when the slowest download is only a lower bound', () => {
    expect(concludeLine(400, 300, 200, { downMbps: 9, isDownLowerBound: true }).advice).toBeNull();
  });

  it('does not ask for a point beside a router that is on another floor', () => {
    const { advice } = concludeFloor([buildPoint({ downMbps: 4 })], buildFloorPlanSummary());
    expect(advice).toEqual({ kind: 'routerUnmarked' });
  });

  it.each([
    ['uniformSpeed', 'every point is as fast as the reference', [90, 88, 80, 70]],
    ['uniformSpeed', 'every point is as slow as the reference', [9, 9, 8, 8]],
    ['problemAtRouter', 'the reference has the same problem', [4, 3, 1]],
    ['needsIntermediatePoint', 'no fast point lies toward the weakest', [400, 20, 6]],
    [
      'needsReference',
      'all points are slow without a reference',
      [{ downMbps: 9, isReferenceMeasurement: false }, 8],
    ],
  ])('is %s when %s', (kind, _, readings) => {
    expect(concludeLine(...readings).advice).toEqual({ kind });
  });

  it('is absent when a good floor keeps over a fifth of the speed', () => {
    expect(concludeLine(400, 300, 200, 100).advice).toBeNull();
  });
});

describe('a distant access point', () => {
  const ROUTER_ID = '02:00:00:00:01:01';
  const NODE_ID = '02:00:00:00:02:01';

  function concludeWithAccessPoints(nearId: string, usedId: string) {
    return concludeLine(
      { downMbps: 400, accessPointId: ROUTER_ID },
      300,
      200,
      { downMbps: 180, accessPointId: nearId },
      { downMbps: 6, accessPointId: usedId },
    );
  }

  it('replaces the advice when the phone ignored a nearer one', () => {
    expect(concludeWithAccessPoints(NODE_ID, ROUTER_ID)).toMatchObject({
      missedRoamingPoint: { pointNumber: 5 },
      advice: null,
    });
  });

  it('is not reported when the phone used the nearest', () => {
    expect(concludeWithAccessPoints(NODE_ID, NODE_ID).missedRoamingPoint).toBeNull();
  });

  it('is not reported for another radio of the same device', () => {
    expect(concludeWithAccessPoints('02:00:00:00:01:02', ROUTER_ID).missedRoamingPoint).toBeNull();
  });
});
