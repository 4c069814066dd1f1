import { createLatencySeries } from '@/modules/grading/latency-series';
import { buildSample } from '@dev/sample-data/record-builders';

import { createLatencyScale } from './latency-scale';
import { createLatencyTimeline } from './latency-timeline';

function createScale(latenciesMs: number[]) {
  const series = createLatencySeries(
    latenciesMs.map((latencyMs, index) => buildSample({ latencyMs, elapsedMs: index * 2000 })),
  );
  return createLatencyScale(createLatencyTimeline(series), 150, { width: 200, height: 100 });
}

describe('createLatencyScale', () => {
  it('is linear up to 250 ms while no reply is slower', () => {
    expect(createScale([30, 200]).getY(200)).toBeCloseTo(20);
  });

  it('puts a slower peak at the top', () => {
    expect(createScale([30, 1900]).getY(1900)).toBe(0);
  });

  it('keeps the thresholds in position under a high peak', () => {
    expect(createScale([30, 1900]).getY(150)).toBe(40);
  });

  it('positions a time in proportion to the duration', () => {
    expect(createScale([30, 30, 30]).getX(1000)).toBe(50);
  });

  it('keeps a short range at the end visible', () => {
    const column = createScale([30, 30, 30]).getColumn({ startMs: 3999, endMs: 5000 });
    expect(column).toEqual({ x: 198, width: 2 });
  });
});
