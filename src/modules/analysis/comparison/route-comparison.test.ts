import { calculateDistanceM } from '@/modules/location/distance';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import { drawLatenciesMs } from '@dev/sample-data/log-normal-latencies';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildTest } from '@dev/sample-data/record-builders';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

import { compareRoutes } from './route-comparison';
import type { RouteType } from './route-grid';

const WALK = { speedMps: 1.25 };
const DRIVE = { speedMps: 25 };

/** A 750 m walk north in three parts, each with a steady latency. */
function buildWalk(...partLatenciesMs: [number | null, number | null, number | null]) {
  return buildProbeSeries(
    partLatenciesMs.flatMap((latencyMs) => Array(100).fill(latencyMs)),
    WALK,
  );
}

function compareSamples(before: Sample[], after: Sample[], type: RouteType = 'coverage') {
  const test = buildTest({ type });
  return compareRoutes({ test, events: before }, { test, events: after }, type);
}

const GOOD_WALK = buildWalk(30, 30, 30);

describe('cells', () => {
  it.each([
    ['coverage', 25],
    ['drive', 100],
  ] as const)('gives a %s route square cells of %d m', (type, expectedSizeM) => {
    const { southWest, northEast } = compareSamples(GOOD_WALK, GOOD_WALK, type).cells[0]!;
    const northWest = { lat: northEast.lat, lon: southWest.lon };
    expect(calculateDistanceM(southWest, northWest) / expectedSizeM).toBeCloseTo(1, 1);
    expect(calculateDistanceM(northWest, northEast) / expectedSizeM).toBeCloseTo(1, 1);
  });

  it('marks each cell as better, same or worse', () => {
    const { cells } = compareSamples(buildWalk(200, 30, 30), buildWalk(30, 30, null));
    expect([cells[5], cells[15], cells[25]]).toMatchObject([
      { change: 'better' },
      { change: 'same' },
      { change: 'worse' },
    ]);
  });

  it('ignores the ground that only one run covers', () => {
    expect(compareSamples(GOOD_WALK.slice(0, 150), buildWalk(30, 30, null)).cellCounts).toEqual({
      better: 0,
      same: 16,
      worse: 0,
    });
  });

  it('does not mark a cell as worse for one lost probe', () => {
    const before = buildProbeSeries(Array(9).fill(30), DRIVE);
    const after = buildProbeSeries([30, 30, 30, 30, null, 30, 30, 30, 30], DRIVE);
    expect(compareSamples(before, after, 'drive').cellCounts.worse).toBe(0);
  });

  it.each([
    ['without a position', UNKNOWN_POSITION],
    ['with an imprecise position', { accuracyM: 51 }],
    ['under the load of a speed test', { isTransferActive: true }],
    ['with a service error', { probeFailure: 'serviceError' } as const],
  ])('makes no cell of samples %s', (_, overrides) => {
    const samples = GOOD_WALK.map((sample) => ({ ...sample, ...overrides }));
    expect(compareSamples(GOOD_WALK, samples).cells).toEqual([]);
  });
});

describe('outcome', () => {
  it('is better when a dead zone is gone', () => {
    expect(compareSamples(buildWalk(30, null, 30), GOOD_WALK).outcome).toBe('better');
  });

  it('is worse when the whole route is slower by too little to mark a cell', () => {
    expect(compareSamples(GOOD_WALK, buildWalk(42, 42, 42))).toMatchObject({
      outcome: 'worse',
      cellCounts: { worse: 0 },
    });
  });

  it('is mixed when a slow stretch moved', () => {
    expect(compareSamples(buildWalk(200, 30, 30), buildWalk(30, 30, 200)).outcome).toBe('mixed');
  });

  it.each([
    ['run parallel', (distanceM: number) => ({ eastM: 200, northM: distanceM })],
    ['only cross', (distanceM: number) => ({ eastM: distanceM - 300, northM: 300 })],
  ])('is noOverlap for routes that %s', (_, getGridPoint) => {
    const otherWalk = buildProbeSeries(Array(300).fill(30), {
      ...WALK,
      getPosition: (distanceM) => convertToCoordinates(getGridPoint(distanceM)),
    });
    expect(compareSamples(GOOD_WALK, otherWalk).outcome).toBe('noOverlap');
  });

  it.each([
    ['coverage', WALK],
    ['drive', DRIVE],
  ] as const)('is same for at least 38 of 40 %s pairs from one distribution', (type, movement) => {
    const getRandom = createSeededRandom(1);
    const distribution = { medianMs: 40, correlation: 0.8, lossRatio: 0.05 };
    const drawRoute = () =>
      buildProbeSeries(drawLatenciesMs(getRandom, 300, distribution), movement);
    const outcomes = Array.from(
      { length: 40 },
      () => compareSamples(drawRoute(), drawRoute(), type).outcome,
    );
    expect(outcomes.filter((outcome) => outcome === 'same').length).toBeGreaterThanOrEqual(38);
  });
});

describe('a stretch of a 20 km drive', () => {
  /** Probes are 50 m apart. */
  function buildDrive(latencyMs: number | null = 30, startIndex = 0, endIndex = 0) {
    return buildProbeSeries(Array(400).fill(30).fill(latencyMs, startIndex, endIndex), DRIVE);
  }

  function getOutcome(before: Sample[], after: Sample[]) {
    return compareSamples(before, after, 'drive').outcome;
  }

  it('is worse with a new outage of 1.35 km', () => {
    expect(getOutcome(buildDrive(), buildDrive(null, 100, 127))).toBe('worse');
  });

  it('is better when 1.35 km is no longer slow', () => {
    expect(getOutcome(buildDrive(600, 100, 127), buildDrive())).toBe('better');
  });

  it('is mixed when an outage moved', () => {
    expect(getOutcome(buildDrive(null, 100, 127), buildDrive(null, 300, 327))).toBe('mixed');
  });

  it('is same with a new outage of 200 m', () => {
    expect(getOutcome(buildDrive(), buildDrive(null, 100, 104))).toBe('same');
  });

  it('is same for at least 36 of 40 pairs with frequent outages at random positions', () => {
    const getRandom = createSeededRandom(1);
    const distribution = { medianMs: 40, lossRatio: 0.3, lossBurstLength: 5 };
    const drawDrive = () => buildProbeSeries(drawLatenciesMs(getRandom, 400, distribution), DRIVE);
    const outcomes = Array.from({ length: 40 }, () => getOutcome(drawDrive(), drawDrive()));
    expect(outcomes.filter((outcome) => outcome === 'same').length).toBeGreaterThanOrEqual(36);
  });

  it('is worse with a new outage of 1.35 km in at least 38 of 40 noisy pairs', () => {
    const getRandom = createSeededRandom(1);
    const drawProbes = () =>
      drawLatenciesMs(getRandom, 400, { medianMs: 40, correlation: 0.8, lossRatio: 0.02 });
    const outcomes = Array.from({ length: 40 }, () =>
      getOutcome(
        buildProbeSeries(drawProbes(), DRIVE),
        buildProbeSeries(drawProbes().fill(null, 100, 127), DRIVE),
      ),
    );
    expect(outcomes.filter((outcome) => outcome === 'worse').length).toBeGreaterThanOrEqual(38);
  });
});
