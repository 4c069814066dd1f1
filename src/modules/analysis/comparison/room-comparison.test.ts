import type { Sample } from '@/modules/model/survey-events';
import { drawLatenciesMs, type LatencyDistribution } from '@dev/sample-data/log-normal-latencies';
import { buildProbeSeries } from '@dev/sample-data/probe-series';
import { buildTest } from '@dev/sample-data/record-builders';
import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { compareRuns } from './comparison';

const ONE_MINUTE_PROBE_COUNT = 30;

function buildRoom(latenciesMs: (number | null)[], overrides: Partial<Sample> = {}) {
  const events = buildProbeSeries(latenciesMs).map((sample) => ({ ...sample, ...overrides }));
  return { test: buildTest({ type: 'room' }), events };
}

function buildConstantLatencyRun(latencyMs: number | null, overrides?: Partial<Sample>) {
  return buildRoom(Array(ONE_MINUTE_PROBE_COUNT).fill(latencyMs), overrides);
}

/** A one-minute survey at 30 ms that ends with `probeCount` probes of `latencyMs`. */
function buildRoomWithBurst(probeCount: number, latencyMs: number | null) {
  return buildRoom(Array(ONE_MINUTE_PROBE_COUNT).fill(30).fill(latencyMs, -probeCount));
}

/** Compares 200 seeded pairs of one-minute surveys. */
function countOutcomes(before: LatencyDistribution, after: LatencyDistribution) {
  const counts = { better: 0, same: 0, worse: 0, mixed: 0, inconclusive: 0, noOverlap: 0 };
  for (let seed = 0; seed < 200; seed++) {
    const getRandom = createSeededRandom(seed);
    const { outcome } = compareRuns(
      buildRoom(drawLatenciesMs(getRandom, ONE_MINUTE_PROBE_COUNT, before)),
      buildRoom(drawLatenciesMs(getRandom, ONE_MINUTE_PROBE_COUNT, after)),
    );
    counts[outcome] += 1;
  }
  return counts;
}

describe('200 seeded pairs of one-minute surveys', () => {
  it.each([
    ['independent probes', {}],
    ['correlated probes', { correlation: 0.5 }],
    ['strongly correlated probes', { correlation: 0.8 }],
    ['lost probes', { lossRatio: 0.1 }],
    ['bursts of lost probes', { lossRatio: 0.3, lossBurstLength: 5 }],
  ])('reports a change in at most 10 from one distribution with %s', (_, options) => {
    const distribution = { medianMs: 40, ...options };
    expect(countOutcomes(distribution, distribution).same).toBeGreaterThanOrEqual(190);
  });

  it.each([
    ['independent probes', {}],
    ['lost probes', { lossRatio: 0.1 }],
  ])('reports a doubled median as worse in at least 190 with %s', (_, options) => {
    const counts = countOutcomes({ medianMs: 40, ...options }, { medianMs: 80, ...options });
    expect(counts.worse).toBeGreaterThanOrEqual(190);
  });

  it('reports a halved median as better in at least 190', () => {
    expect(countOutcomes({ medianMs: 80 }, { medianMs: 40 }).better).toBeGreaterThanOrEqual(190);
  });
});

describe('two rooms', () => {
  it('reports no change for a steady difference too small to notice', () => {
    expect(compareRuns(buildConstantLatencyRun(20), buildConstantLatencyRun(24)).outcome).toBe(
      'same',
    );
  });

  it('reports a room without any reply as worse', () => {
    expect(compareRuns(buildConstantLatencyRun(200), buildConstantLatencyRun(null)).outcome).toBe(
      'worse',
    );
  });

  it('reports no change between two rooms without any reply', () => {
    expect(compareRuns(buildConstantLatencyRun(null), buildConstantLatencyRun(null)).outcome).toBe(
      'same',
    );
  });

  it('reports quicker replies with more lost probes as worse', () => {
    const lossyRoom = buildRoom(Array(10).fill([20, 20, null]).flat());
    expect(compareRuns(buildConstantLatencyRun(100), lossyRoom).outcome).toBe('worse');
  });

  it.each([2, 9])('reports quicker replies with an outage of %d probes as mixed', (lostCount) => {
    expect(
      compareRuns(buildConstantLatencyRun(100), buildRoomWithBurst(lostCount, null)).outcome,
    ).toBe('mixed');
  });

  it('reports leaving Wi-Fi for 40% of a minute as worse than one lost probe', () => {
    const room = buildConstantLatencyRun(20);
    for (const sample of room.events.slice(18)) sample.networkType = 'cellular';
    expect(compareRuns(buildRoom([null, ...Array(29).fill(90)]), room).outcome).toBe('worse');
  });

  it('does not lower the typical latency when the slowest replies are lost', () => {
    const before = buildRoom(Array(30).fill(20).fill(140, 14));
    const after = buildRoom(Array(30).fill(20).fill(140, 14).fill(null, 26));
    expect(compareRuns(before, after).metrics).toContainEqual(
      expect.objectContaining({
        metric: 'typicalLatency',
        after: expect.objectContaining({ value: 140 }),
      }),
    );
  });

  it('uses the median of the replies as the typical latency when no probe is lost', () => {
    const room = buildRoom(Array(30).fill(20).fill(40, 15));
    const { metrics } = compareRuns(room, room);
    expect(metrics.find(({ metric }) => metric === 'typicalLatency').after.value).toBe(30);
  });

  it('counts cellular replies in a Wi-Fi room as lost', () => {
    const cellularRoom = buildConstantLatencyRun(20, { networkType: 'cellular' });
    expect(compareRuns(buildConstantLatencyRun(100), cellularRoom).outcome).toBe('worse');
  });

  it('does not count service errors as probes', () => {
    const failedRoom = buildConstantLatencyRun(null, { lost: false, probeFailure: 'serviceError' });
    expect(compareRuns(buildConstantLatencyRun(20), failedRoom).outcome).toBe('inconclusive');
  });

  it('gives no verdict for a survey of under 30 seconds', () => {
    expect(compareRuns(buildConstantLatencyRun(20), buildRoom(Array(14).fill(200))).outcome).toBe(
      'inconclusive',
    );
  });
});

describe('bursts', () => {
  it.each([17, 24, 27])(
    'reports the end of an outage of %d in 30 probes as better',
    (lostCount) => {
      expect(
        compareRuns(buildRoomWithBurst(lostCount, null), buildConstantLatencyRun(30)).outcome,
      ).toBe('better');
    },
  );

  it('adds up separate outages', () => {
    const room = buildRoom(Array(30).fill(null).fill(30, 12, 18));
    expect(compareRuns(buildConstantLatencyRun(30), room).outcome).toBe('worse');
  });

  it('reports a one-minute outage in ten minutes as worse', () => {
    const room = buildRoom(Array(300).fill(30).fill(null, 100, 130));
    expect(compareRuns(buildRoom(Array(300).fill(30)), room).outcome).toBe('worse');
  });

  it('reports no change for an outage that the shorter survey could have missed', () => {
    const room = buildRoom(Array(300).fill(30).fill(null, 100, 130));
    expect(compareRuns(buildConstantLatencyRun(30), room).outcome).toBe('same');
  });

  it('reports a long latency spike as worse', () => {
    expect(compareRuns(buildConstantLatencyRun(30), buildRoomWithBurst(24, 800)).outcome).toBe(
      'worse',
    );
  });

  it('reports a latency spike that became an outage as worse', () => {
    expect(compareRuns(buildRoomWithBurst(20, 800), buildRoomWithBurst(20, null)).outcome).toBe(
      'worse',
    );
  });

  it('reports no change for a ten-second outage', () => {
    expect(compareRuns(buildConstantLatencyRun(30), buildRoomWithBurst(5, null)).outcome).toBe(
      'same',
    );
  });
});
