import fc from 'fast-check';

import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { PlanPosition } from '@/modules/model/site';
import { buildFailedReading, buildPoint } from '@dev/sample-data/point-builders';

import { buildHeatMap, type HeatMap } from './heat-map';
import { getPointLevel, type HeatMapMetric, listHeatMapSamples } from './heat-map-bands';
import { calculatePlanDistance } from './plan-geometry';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 60 };

/** The even-odd rule, on the polygon of the path's end and control points. */
function isInsidePath(path: string, x: number, y: number) {
  const crossings = path.split('Z').flatMap((ring) => {
    const vertices = [...ring.matchAll(/(-?\d+) (-?\d+)/g)].map((match) => ({
      x: Number(match[1]),
      y: Number(match[2]),
    }));
    return vertices.filter((end, index) => {
      const start = vertices.at(index - 1)!;
      const crossingX = start.x + ((y - start.y) * (end.x - start.x)) / (end.y - start.y);
      return start.y > y !== end.y > y && x < crossingX;
    });
  });
  return crossings.length % 2 === 1;
}

/** Returns the band that is drawn at `position`, or null where the map is blank. */
function getDrawnBand({ width, height, outlinePath, regions }: HeatMap, position: PlanPosition) {
  const isInside = (path: string) => isInsidePath(path, position.x * width, position.y * height);
  return isInside(outlinePath) ? regions.findLast(({ path }) => isInside(path))?.bandIndex : null;
}

function getBand(point: MeasurementPoint, metric: HeatMapMetric = 'download') {
  return Math.floor(getPointLevel(point, metric)!);
}

function buildMap(points: MeasurementPoint[], aspectRatio = 1, metric: HeatMapMetric = 'download') {
  return buildHeatMap(listHeatMapSamples(points, metric), aspectRatio);
}

function createPositionArbitrary(maxStep: number) {
  const coordinate = fc.integer({ min: 0, max: maxStep }).map((step) => step / 200);
  return fc.record({ x: coordinate, y: coordinate });
}

function createPointsArbitrary(maxStep: number) {
  const value = fc.integer({ min: -5, max: 30 }).map((exponent) => 10 ** (exponent / 10));
  const reading = fc.oneof(
    { weight: 4, arbitrary: fc.record({ downMbps: value, upMbps: value, latencyMs: value }) },
    { weight: 1, arbitrary: fc.constant(buildFailedReading('noConnection')) },
  );
  const point = fc
    .tuple(createPositionArbitrary(maxStep), reading)
    .map(([position, fields]) => buildPoint({ position, ...fields }));
  return fc.uniqueArray(point, {
    minLength: 1,
    maxLength: 12,
    selector: ({ position }) => `${position.x} ${position.y}`,
  });
}

const anyPosition = createPositionArbitrary(200);
const spreadPoints = createPointsArbitrary(200);
const anyAspectRatio = fc.constantFrom(0.4, 1, 1.414, 3);
const anyMetric = fc.constantFrom('download', 'upload', 'latency');

describe('buildHeatMap', () => {
  it.each([
    ['spread over the plan', spreadPoints],
    ['within one grid cell', createPointsArbitrary(4)],
  ])('agrees with every point %s', (_, anyPoints) => {
    fc.assert(
      fc.property(anyPoints, anyAspectRatio, anyMetric, (points, aspectRatio, metric) => {
        const heatMap = buildMap(points, aspectRatio, metric);
        expect(points.map(({ position }) => getDrawnBand(heatMap, position))).toEqual(
          points.map((point) => getBand(point, metric)),
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('stays within the range of the points', () => {
    fc.assert(
      fc.property(spreadPoints, anyPosition, (points, position) => {
        const drawnBand = getDrawnBand(buildMap(points), position);
        fc.pre(drawnBand !== null);
        const bands = points.map((point) => getBand(point));
        expect(drawnBand).toBeGreaterThanOrEqual(Math.min(...bands));
        expect(drawnBand).toBeLessThanOrEqual(Math.max(...bands));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('is blank beyond 28% of the longer side from every point', () => {
    fc.assert(
      fc.property(spreadPoints, anyAspectRatio, anyPosition, (points, aspectRatio, position) => {
        fc.pre(
          points.every(
            (point) => calculatePlanDistance(point.position, position, aspectRatio) > 0.28,
          ),
        );
        expect(getDrawnBand(buildMap(points, aspectRatio), position)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('ignores a point whose server failed', () => {
    fc.assert(
      fc.property(spreadPoints, anyPosition, (points, position) => {
        const failedPoint = buildPoint({ position, ...buildFailedReading('busy') });
        expect(buildMap([...points, failedPoint])).toEqual(buildMap(points));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has no regions without points', () => {
    expect(buildMap([]).regions).toEqual([]);
  });
});

describe('getPointLevel', () => {
  it.each([
    [4.99, 1],
    [5, 2],
    [14.96, 3],
    [50, 4],
    [200, 5],
  ])('puts a download of %d Mbit/s in band %d', (downMbps, band) => {
    expect(getBand(buildPoint({ downMbps }))).toBe(band);
  });

  it.each([
    [29, 5],
    [59, 4],
    [60, 3],
    [151, 1],
  ])('puts a latency of %d ms in band %d', (latencyMs, band) => {
    expect(getBand(buildPoint({ latencyMs }), 'latency')).toBe(band);
  });

  it('puts a point whose connection dropped after its download in band 0', () => {
    expect(getBand(buildPoint({ upMbps: null, failureReason: 'noConnection' }))).toBe(0);
  });
});
