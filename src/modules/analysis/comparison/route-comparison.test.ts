import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { Sample } from '@/modules/model/survey-events';
import { drawLatenciesMs } from '@dev/sample-data/log-normal-latencies';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildTest } from '@dev/sample-data/record-builders';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import { convertToCoordinates } from '@dev/sample-data/street-grid';

import { compareRuns } from './comparison';

const WALK = { speedMps: 1.25 };
const DRIVE = { speedMps: 25 };

/** A 750 m walk north in three parts, each with a steady latency. */
function buildWalk(...partLatenciesMs: [number | null, number | null, number | null]) {
  return buildProbeSeries(
    partLatenciesMs.flatMap((latencyMs) => Array(100).fill(latencyMs)),
    WALK,
  );
}

function compareSamples(
  before: Sample[],
  after: Sample[],
  type: 'coverage' | 'drive' = 'coverage',
) {
  const test = buildTest({ type });
  return compareRuns({ test, events: before }, { test, events: after });
}

const GOOD_WALK = buildWalk(30, 30, 30);

describe('overlap', () => {
  it('marks each part of the later route as better, same or worse', () => {
    const { track } = compareSamples(buildWalk(200, 30, 30), buildWalk(30, 30, null)).overlap;
    expect([50, 150, 250].map((index) => track[index].change)).toEqual(['better', 'same', 'worse']);
  });

  it('ignores the ground that only one run covers', () => {
    expect(compareSamples(GOOD_WALK.slice(0, 150), buildWalk(30, 30, null))).toMatchObject({
      outcome: 'same',
      overlap: { sharedRatios: { before: 1, after: expect.closeTo(0.54) } },
    });
  });

  it('does not mark a section as worse for one lost probe', () => {
    const before = buildProbeSeries(Array(9).fill(30), DRIVE);
    const after = buildProbeSeries([30, 30, 30, 30, null, 30, 30, 30, 30], DRIVE);
    expect(compareSamples(before, after, 'drive').overlap.distancesM.worse).toBe(0);
  });

  it('matches a drive in the opposite direction, 85 m to the side', () => {
    const before = buildProbeSeries(Array(100).fill(30).fill(null, 10, 40), DRIVE);
    const after = buildProbeSeries(Array(100).fill(30), {
      ...DRIVE,
      getPosition: (distanceM) => convertToCoordinates({ eastM: 85, northM: 4950 - distanceM }),
    });
    const { track } = compareSamples(before, after, 'drive').overlap;
    expect([track[25].change, track[75].change]).toEqual(['same', 'better']);
  });

  it('includes a tunnel without fixes', () => {
    const after = buildProbeSeries(Array(100).fill(30).fill(null, 30, 70), DRIVE).map((sample) =>
      sample.lost ? { ...sample, ...UNKNOWN_POSITION } : sample,
    );
    expect(
      compareSamples(buildProbeSeries(Array(100).fill(30), DRIVE), after, 'drive').outcome,
    ).toBe('worse');
  });

  it.each([
    ['without a position', UNKNOWN_POSITION, 'noOverlap'],
    ['under the load of a speed test', { isTransferActive: true }, 'inconclusive'],
    ['with a service error', { probeFailure: 'serviceError' } as const, 'inconclusive'],
  ])('does not compare samples %s', (_, overrides, expectedOutcome) => {
    const samples = GOOD_WALK.map((sample) => ({ ...sample, ...overrides }));
    expect(compareSamples(GOOD_WALK, samples).outcome).toBe(expectedOutcome);
  });
});

describe('an outage without fixes at an end of a drive', () => {
  function buildDrive(latencyMs: number, startIndex = 0, endIndex = 0) {
    return buildProbeSeries(Array(100).fill(latencyMs).fill(null, startIndex, endIndex), DRIVE);
  }

  function removeOutageFixes(samples: Sample[]) {
    return samples.map((sample) => (sample.lost ? { ...sample, ...UNKNOWN_POSITION } : sample));
  }

  it.each([
    ['start', 0, 40],
    ['end', 60, 100],
  ])('makes a quicker drive worse at its %s', (_, startIndex, endIndex) => {
    const after = removeOutageFixes(buildDrive(30, startIndex, endIndex));
    expect(compareSamples(buildDrive(100), after, 'drive').outcome).toBe('worse');
  });

  it('gives no verdict when the other drive could have had the same outage', () => {
    const before = buildDrive(30, 60, 100);
    expect(compareSamples(before, removeOutageFixes(before), 'drive')).toMatchObject({
      outcome: 'inconclusive',
      overlap: { isAmbiguous: true },
    });
  });
});

describe('outcome', () => {
  it('is better when a dead zone is gone', () => {
    expect(compareSamples(buildWalk(30, null, 30), GOOD_WALK).outcome).toBe('better');
  });

  it('is worse when the whole route is slower by too little to mark a section', () => {
    expect(compareSamples(GOOD_WALK, buildWalk(42, 42, 42))).toMatchObject({
      outcome: 'worse',
      overlap: { distancesM: { worse: 0 } },
    });
  });

  it('is same when a slow segment moved', () => {
    expect(compareSamples(buildWalk(200, 30, 30), buildWalk(30, 30, 200)).outcome).toBe('same');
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

describe('a segment of a 20 km drive', () => {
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

  it('is same when an outage moved', () => {
    expect(getOutcome(buildDrive(null, 100, 127), buildDrive(null, 300, 327))).toBe('same');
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
