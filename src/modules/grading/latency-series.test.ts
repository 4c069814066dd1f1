import type { Sample } from '@/modules/model/survey-events';
import { buildSample } from '@dev/sample-data/record-builders';

import { appendToLatencySeries, createLatencySeries } from './latency-series';

const LOST_PROBE = { latencyMs: null, lost: true, probeFailure: 'timeout' } as const;
const PAUSE = { kind: 'pause', timestamp: 0, elapsedMs: 0, reason: 'user' } as const;

function buildSamples(count: number, overridesByIndex: Record<number, Partial<Sample>> = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildSample({ elapsedMs: index * 2000, ...overridesByIndex[index] }),
  );
}

function listPeakLatencies(samples: Sample[]) {
  return createLatencySeries(samples).buckets.map((bucket) => bucket.peakSample?.latencyMs ?? null);
}

describe('latency series', () => {
  it('has one bucket per sample up to 120 samples', () => {
    expect(createLatencySeries(buildSamples(120)).buckets).toHaveLength(120);
  });

  it('merges buckets in pairs at the 121st sample', () => {
    const { buckets } = createLatencySeries(buildSamples(121));
    expect(buckets.map((bucket) => bucket.sampleCount)).toEqual([...Array(60).fill(2), 1]);
  });

  it('reduces eight hours to at most 120 buckets', () => {
    expect(createLatencySeries(buildSamples(14_400)).buckets).toHaveLength(113);
  });

  it('keeps a single peak in eight hours', () => {
    expect(listPeakLatencies(buildSamples(14_400, { 7001: { latencyMs: 900 } }))[54]).toBe(900);
  });

  it('keeps a 4 s outage in eight hours', () => {
    const samples = buildSamples(14_400, { 7001: LOST_PROBE, 7002: LOST_PROBE });
    expect(createLatencySeries(samples).buckets[54]).toMatchObject({
      lostCount: 2,
      lostSample: { elapsedMs: 14_002_000 },
    });
  });

  it('has no latency for a lost probe', () => {
    expect(listPeakLatencies(buildSamples(3, { 1: LOST_PROBE }))).toEqual([30, null, 30]);
  });

  it('has no latency for a probe sent during a transfer', () => {
    const samples = buildSamples(2, { 1: { latencyMs: 400, isTransferActive: true } });
    expect(listPeakLatencies(samples)).toEqual([30, null]);
  });

  it('does not count a service error as a lost probe', () => {
    const samples = buildSamples(1, { 0: { ...LOST_PROBE, probeFailure: 'serviceError' } });
    expect(createLatencySeries(samples).buckets[0]).toMatchObject({ lostCount: 0 });
  });

  it('keeps a pause when buckets merge', () => {
    const { pauses } = createLatencySeries([...buildSamples(10), PAUSE, ...buildSamples(400)]);
    expect(pauses).toMatchObject([{ previousSample: { elapsedMs: 18_000 } }]);
  });

  it('ignores a pause before the first sample', () => {
    expect(createLatencySeries([PAUSE, ...buildSamples(1)]).pauses).toEqual([]);
  });

  it('returns the same series for an event that is not drawn', () => {
    const series = createLatencySeries(buildSamples(3));
    const resume = { kind: 'resume', timestamp: 0, elapsedMs: 0 } as const;
    expect(appendToLatencySeries(series, resume)).toBe(series);
  });
});
