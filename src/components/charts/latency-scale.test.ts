import { createLatencySeries } from '@/modules/grading/latency-series';
import { buildSample } from '@dev/sample-data/record-builders';

import { createLatencyScale } from './latency-scale';

function createScale(latenciesMs: number[]) {
  const { buckets } = createLatencySeries(
    latenciesMs.map((latencyMs) => buildSample({ latencyMs })),
  );
  return createLatencyScale(buckets, 150, { width: 200, height: 100 });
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

  it.each([
    [-20, 0],
    [49, 0],
    [51, 1],
    [260, 2],
  ])('maps x=%d to bucket %d', (x, expectedIndex) => {
    expect(createScale([30, 30, 30]).getBucketIndex(x)).toBe(expectedIndex);
  });
});
