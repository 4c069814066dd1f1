import { HOUR_MS } from '@/lib/utils/durations';
import { createLatencySeries } from '@/modules/grading/latency-series';
import type { Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';
import { buildSample } from '@dev/sample-data/record-builders';

import { createLatencyTimeline } from './latency-timeline';

const PAUSE = { kind: 'pause', timestamp: 0, elapsedMs: 0, reason: 'user' } as const;

/** Returns `count` samples 2 s apart, of which the first has the times in `overrides`. */
function buildSamples(count: number, overrides: Partial<Sample> = {}) {
  const { elapsedMs = 0, timestamp = elapsedMs } = overrides;
  return Array.from({ length: count }, (_, index) =>
    buildSample({
      ...overrides,
      elapsedMs: elapsedMs + index * 2000,
      timestamp: timestamp + index * 2000,
    }),
  );
}

function createTimeline(...events: (TestEvent | TestEvent[])[]) {
  return createLatencyTimeline(createLatencySeries(events.flat()));
}

function createPausedTimeline() {
  const laterSamples = buildSamples(400, { elapsedMs: 22_000, timestamp: HOUR_MS });
  return createTimeline(buildSamples(11), PAUSE, laterSamples);
}

describe('createLatencyTimeline', () => {
  it('uses elapsed time up to five minutes', () => {
    expect(createTimeline(buildSamples(151)).usesClockTime).toBe(false);
  });

  it('uses clock time beyond five minutes', () => {
    expect(createTimeline(buildSamples(152)).usesClockTime).toBe(true);
  });

  it('uses elapsed time when the clock was set back', () => {
    const laterSamples = buildSamples(2000, { elapsedMs: 400_000, timestamp: -HOUR_MS });
    expect(createTimeline(buildSamples(200), laterSamples).usesClockTime).toBe(false);
  });

  it('marks the whole of a pause as unmeasured', () => {
    expect(createPausedTimeline().unmeasuredRanges).toEqual([{ startMs: 20_000, endMs: HOUR_MS }]);
  });

  it('breaks the line in a pause', () => {
    expect(createPausedTimeline().points).toContainEqual({ timeMs: 1_810_000, latencyMs: null });
  });

  it('marks the probes of a speed test as unmeasured', () => {
    const transferSamples = buildSamples(3, { elapsedMs: 4000, isTransferActive: true });
    const { unmeasuredRanges } = createTimeline(buildSamples(2), transferSamples);
    expect(unmeasuredRanges).toEqual([{ startMs: 3000, endMs: 9000 }]);
  });

  it('marks an outage that spans buckets as one range of its length', () => {
    const lostSamples = buildSamples(30, { elapsedMs: 1_002_000, latencyMs: null, lost: true });
    const { lostRanges } = createTimeline(buildSamples(501), lostSamples);
    expect(lostRanges).toEqual([{ startMs: 1_001_000, endMs: 1_061_000 }]);
  });
});
