import { probit } from 'simple-statistics';

import type { SpeedSample, StallEvent } from '@/modules/model/survey-events';
import type { SurveySummary } from '@/modules/model/survey-summary';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { compareRuns } from './comparison';
import type { ComparedRun } from './run-estimates';

const PROBES = buildProbeSeries(Array(300).fill(30), { speedMps: 25 });
const PROBES_PER_EVENT = 15;
const DATA_LIMIT_REACHED = { wasDataLimitReached: true };

function buildDrive(events: (SpeedSample | StallEvent)[], summary: Partial<SurveySummary>) {
  return {
    test: buildTest({ type: 'drive', surveySummary: buildSurveySummary(summary) }),
    events: [...PROBES, ...events],
  };
}

function buildSpeedDrive(
  speedsMbps: (number | null)[],
  { isDownLowerBound = false, wasDataLimitReached = false } = {},
) {
  const samples = speedsMbps.map((speedDownMbps, index): SpeedSample => ({
    ...PROBES[index * PROBES_PER_EVENT]!,
    kind: 'speedSample',
    speedDownMbps,
    speedUpMbps: null,
    isDownLowerBound,
    isUpLowerBound: false,
    failureReason: speedDownMbps === null ? 'noConnection' : null,
  }));
  return buildDrive(samples, { medianDownMbps: speedsMbps[0], wasDataLimitReached });
}

function buildStreamDrive(durationsMs: number[], summary: Partial<SurveySummary> = {}) {
  const stalls = durationsMs.map((durationMs, index): StallEvent => ({
    ...PROBES[index * PROBES_PER_EVENT]!,
    kind: 'stall',
    durationMs,
  }));
  return buildDrive(stalls, { stallCount: stalls.length, ...summary });
}

function selectFirstHalf({ test, events }: ReturnType<typeof buildDrive>) {
  return { test, events: events.filter(({ elapsedMs }) => elapsedMs < 290_000) };
}

function getOutcome(before: ComparedRun, after: ComparedRun) {
  return compareRuns(before, after).outcome;
}

describe('speed samples at equal latency', () => {
  const FAST_DRIVE = buildSpeedDrive(Array(20).fill(100));
  const PARTLY_SLOW_DRIVE = buildSpeedDrive(Array(20).fill(100).fill(3, 9));

  it.each([3, 70])('is worse for a steady fall from 100 to %d Mbit/s', (mbps) => {
    expect(getOutcome(FAST_DRIVE, buildSpeedDrive(Array(20).fill(mbps)))).toBe('worse');
  });

  it('is better when most of the route is no longer slow', () => {
    expect(getOutcome(PARTLY_SLOW_DRIVE, FAST_DRIVE)).toBe('better');
  });

  it('is same when the median moves between two levels that both drives have', () => {
    expect(getOutcome(PARTLY_SLOW_DRIVE, buildSpeedDrive(Array(20).fill(100).fill(3, 11)))).toBe(
      'same',
    );
  });

  it('is inconclusive for a halved speed in two samples', () => {
    expect(getOutcome(FAST_DRIVE, buildSpeedDrive([50, 50]))).toBe('inconclusive');
  });

  it('is inconclusive when the lower speed is a lower bound', () => {
    const limitedDrive = buildSpeedDrive(Array(20).fill(50), { isDownLowerBound: true });
    expect(getOutcome(FAST_DRIVE, limitedDrive)).toBe('inconclusive');
  });

  it('ignores samples on ground that only one drive covers', () => {
    expect(getOutcome(selectFirstHalf(FAST_DRIVE), PARTLY_SLOW_DRIVE)).toBe('same');
  });

  it('ignores samples beyond where the other drive reached its data limit', () => {
    const limitedDrive = buildSpeedDrive(Array(9).fill(100), DATA_LIMIT_REACHED);
    expect(getOutcome(limitedDrive, PARTLY_SLOW_DRIVE)).toBe('same');
  });

  it('is inconclusive for a speed that only one drive measured', () => {
    expect(getOutcome(FAST_DRIVE, buildDrive([], {}))).toBe('inconclusive');
  });

  it('is worse when the slow 70% of the samples fail for lack of connection', () => {
    const [before, after] = [5, null].map((mbps) =>
      buildSpeedDrive(Array(20).fill(50).fill(mbps, 6)),
    );
    expect(getOutcome(before, after)).toBe('worse');
  });

  it('is same for at least 38 of 40 pairs from one log-normal distribution', () => {
    const getRandom = createSeededRandom(1);
    const drawDrive = () =>
      buildSpeedDrive(Array.from({ length: 10 }, () => 50 * Math.exp(0.8 * probit(getRandom()))));
    const outcomes = Array.from({ length: 40 }, () => getOutcome(drawDrive(), drawDrive()));
    expect(outcomes.filter((outcome) => outcome === 'same').length).toBeGreaterThanOrEqual(38);
  });
});

describe('stalls at equal latency', () => {
  const SMOOTH_DRIVE = buildStreamDrive([]);
  const STALLING_DRIVE = buildStreamDrive(Array(10).fill(1000));

  it('is better when ten stalls are gone', () => {
    expect(getOutcome(STALLING_DRIVE, SMOOTH_DRIVE)).toBe('better');
  });

  it('is same for two short stalls against none', () => {
    expect(getOutcome(SMOOTH_DRIVE, buildStreamDrive([2000, 2000]))).toBe('same');
  });

  it('is worse for one stall of minutes against ten of a second', () => {
    expect(getOutcome(STALLING_DRIVE, buildStreamDrive([180_000]))).toBe('worse');
  });

  it('does not take a stream that never played as free of stalls', () => {
    expect(getOutcome(STALLING_DRIVE, buildStreamDrive([], { stallCount: null }))).toBe(
      'inconclusive',
    );
  });

  it('is inconclusive when the data limit stopped the stream with fewer stalls', () => {
    expect(getOutcome(STALLING_DRIVE, buildStreamDrive([], DATA_LIMIT_REACHED))).toBe(
      'inconclusive',
    );
  });
});
