import fc from 'fast-check';

import type { MeasurementPoint } from '@/modules/model/measurement-point';
import {
  buildFailedReading,
  buildFloorPlanSummary,
  buildPoint,
} from '@dev/sample-data/point-builders';
import { buildTest } from '@dev/sample-data/record-builders';

import { canCompareTests } from './comparable-tests';
import { compareFloors } from './floor-comparison';

const NO_CONNECTION = buildFailedReading('noConnection');
const SERVER_FAILURE = buildFailedReading('busy');

/** A number is a point's download. */
type Reading = number | Partial<MeasurementPoint>;

function buildLine(readings: Reading[]) {
  return readings.map((reading, index) =>
    buildPoint({
      pointNumber: index + 1,
      position: { x: index * 0.2, y: 0.5 },
      ...(typeof reading === 'number' ? { downMbps: reading } : reading),
    }),
  );
}

function compareLines(before: Reading[], after: Reading[]) {
  return compareFloors(buildLine(before), buildLine(after), 1);
}

describe('compareFloors', () => {
  it('gives each point its own outcome', () => {
    const { pointChanges } = compareLines([400, 100, 6, 50], [380, 40, 110, SERVER_FAILURE]);
    expect(pointChanges.map(({ outcome }) => outcome)).toEqual([
      'same',
      'worse',
      'better',
      'inconclusive',
    ]);
  });

  it('is better when the weakest point got faster', () => {
    expect(compareLines([400, 200, 6], [400, 200, 110]).outcome).toBe('better');
  });

  it('uses the typical point when the weakest did not change', () => {
    expect(compareLines([400, 200, 20], [100, 50, 20])).toMatchObject({
      outcome: 'worse',
      basis: 'typical',
    });
  });

  it('is mixed when the weakest point gained and the typical one lost', () => {
    expect(compareLines([400, 300, 6], [100, 90, 80]).outcome).toBe('mixed');
  });

  it('puts a new point without a connection before any gain in speed', () => {
    expect(compareLines([40, 30, 20], [400, 300, NO_CONNECTION]).outcome).toBe('worse');
  });

  it('counts the points that only one survey has', () => {
    const movedPoint = { position: { x: 0.2, y: 0.9 } };
    expect(compareLines([400, 200, 6], [400, movedPoint]).unpairedCounts).toEqual({
      before: 2,
      after: 1,
    });
  });

  it('pairs a point only with the nearest of two neighbours', () => {
    const neighbours = [{ position: { x: 0.04, y: 0.5 } }, { position: { x: 0.01, y: 0.5 } }];
    expect(compareLines([400], neighbours).pointChanges).toMatchObject([
      { after: { pointNumber: 2 } },
    ]);
  });

  it('is inconclusive without a shared point', () => {
    expect(compareLines([400], [{ position: { x: 1, y: 1 } }]).outcome).toBe('inconclusive');
  });

  it.each([
    ['loses its connection', NO_CONNECTION, ['worse']],
    ['has a server failure', SERVER_FAILURE, ['worse', 'inconclusive']],
  ])('never improves when a later point %s', (_, failure, expectedOutcomes) => {
    const anySpeeds = fc.array(fc.integer({ min: 1, max: 400 }), { minLength: 5, maxLength: 5 });
    fc.assert(
      fc.property(anySpeeds, anySpeeds, (before, after) => {
        expect(expectedOutcomes).toContain(
          compareLines(before, [failure, ...after.slice(1)]).outcome,
        );
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('canCompareTests', () => {
  function buildSurvey(id: string, floorId: string) {
    return buildTest({
      type: 'floorPlan',
      id,
      floorId,
      floorPlanSummary: buildFloorPlanSummary({ pointCount: 1 }),
    });
  }

  it('accepts two surveys of one floor', () => {
    expect(canCompareTests(buildSurvey('a', 'ground'), buildSurvey('b', 'ground'))).toBe(true);
  });

  it('rejects surveys of different floors', () => {
    expect(canCompareTests(buildSurvey('a', 'ground'), buildSurvey('b', 'upper'))).toBe(false);
  });
});
