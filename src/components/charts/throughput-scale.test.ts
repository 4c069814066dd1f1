import { calculateAxisTicks, downsampleThroughput } from './throughput-scale';

function buildPoints(valuesMbps: number[]) {
  return valuesMbps.map((mbps, index) => ({ elapsedMs: (index + 1) * 100, mbps }));
}

describe('downsampleThroughput', () => {
  it('keeps every point of a short series, after the origin', () => {
    const points = buildPoints([10, 30, 20]);
    expect(downsampleThroughput(points)).toEqual([{ elapsedMs: 0, mbps: 0 }, ...points]);
  });

  it('averages a long series into 60 points', () => {
    const points = buildPoints(Array.from({ length: 600 }, (_, index) => (index % 2) * 100));
    const valuesMbps = downsampleThroughput(points).map(({ mbps }) => mbps);
    expect(valuesMbps).toEqual([0, ...Array(60).fill(50)]);
  });
});

describe('calculateAxisTicks', () => {
  it.each([
    [510, [200, 400, 600]],
    [300, [100, 200, 300]],
    [95, [40, 80, 120]],
    [42, [15, 30, 45]],
    [28, [10, 20, 30]],
  ])('covers a peak of %d Mbit/s with round values', (peakMbps, expectedTicks) => {
    expect(calculateAxisTicks(peakMbps)).toEqual(expectedTicks);
  });

  it('returns a positive range when no data has arrived', () => {
    expect(calculateAxisTicks(0)).toEqual([0.04, 0.08, 0.12]);
  });
});
