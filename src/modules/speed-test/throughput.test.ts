import { convertIntervalsToPoints, estimateDownloadMbps, estimateUploadMbps } from './throughput';

const BYTES_PER_MS_AT_100_MBPS = 12_500;

/** `getDeliveredMs` maps a time to how many milliseconds of a 100 Mbit/s link have been read. */
function estimateDownload(getDeliveredMs: (elapsedMs: number) => number) {
  const samples = Array.from({ length: 107 }, (_, index) => ({
    elapsedMs: index * 50,
    byteCount: getDeliveredMs(index * 50) * BYTES_PER_MS_AT_100_MBPS,
  }));
  return estimateDownloadMbps(samples, 5000);
}

describe('the estimate of a 5 s download on a 100 Mbit/s link', () => {
  it('leaves out the ramp-up', () => {
    expect(estimateDownload((timeMs) => Math.max(0, timeMs - 1500))).toBeCloseTo(100);
  });

  it.each([
    ['start', 1800, 2200],
    ['end', 4800, 5200],
  ])('is exact when a retransmission spans the %s of its window', (_edge, lossMs, recoveryMs) => {
    const mbps = estimateDownload((timeMs) =>
      timeMs < recoveryMs ? Math.min(timeMs, lossMs) : timeMs,
    );
    expect(mbps).toBeCloseTo(100);
  });

  it.each([2000, 2500, 3000, 3500, 4000, 4500])(
    'is no higher than what the link carried with a 1 s outage from %d ms',
    (outageStartMs) => {
      const getDeliveredMs = (timeMs: number) =>
        Math.max(Math.min(timeMs, outageStartMs), timeMs - 1000);
      const carriedMbps = (100 * getDeliveredMs(5000)) / 5000;
      expect(estimateDownload(getDeliveredMs)).toBeLessThan(carriedMbps);
    },
  );

  it('uses the last earlier sample when none was taken just after the ramp-up', () => {
    const samples = [
      { elapsedMs: 0, byteCount: 0 },
      { elapsedMs: 1000, byteCount: 1_000_000 },
      { elapsedMs: 5000, byteCount: 51_000_000 },
    ];
    expect(estimateDownloadMbps(samples, 5000)).toBe(100);
  });
});

describe('the estimate of a 5 s upload', () => {
  function estimateUpload(ratesMbps: number[]) {
    const points = ratesMbps.map((mbps, index) => ({ elapsedMs: (index + 1) * 1000, mbps }));
    const byteCount = ratesMbps.slice(2).reduce((sum, mbps) => sum + mbps * 125_000, 0);
    const elapsedMs = (ratesMbps.length - 2) * 1000;
    return estimateUploadMbps({ byteCount, elapsedMs }, points, 5000);
  }

  it('leaves out bytes that a retransmission carried over from the ramp-up', () => {
    expect(estimateUpload([60, 85, 115, 100, 100])).toBe(100);
  });

  it('counts an outage in full', () => {
    expect(estimateUpload([60, 90, 90, 0, 90])).toBe(60);
  });

  it('counts an outage in the last second', () => {
    expect(estimateUpload([60, 90, 90, 90, 0])).toBe(60);
  });

  it('is not lowered by a lost packet while a long queue drains after the duration', () => {
    expect(estimateUpload([2, 2, 2, 2, 2, 1])).toBe(2);
  });

  it('is the mean when the server reports no intervals', () => {
    expect(estimateUploadMbps({ byteCount: 1_250_000, elapsedMs: 10_000 }, [], 5000)).toBe(1);
  });
});

describe('convertIntervalsToPoints', () => {
  it('continues the time axis after the omitted period', () => {
    const intervals = [
      { endMs: 1000, byteCount: 125_000, isOmitted: true },
      { endMs: 1000, byteCount: 250_000, isOmitted: false },
    ];
    expect(convertIntervalsToPoints(intervals, 1000)).toEqual([
      { elapsedMs: 1000, mbps: 1 },
      { elapsedMs: 2000, mbps: 2 },
    ]);
  });

  it('keeps the rate right when the server skips its last omitted interval', () => {
    const intervals = [{ endMs: 1000, byteCount: 250_000, isOmitted: false }];
    expect(convertIntervalsToPoints(intervals, 1000)).toEqual([{ elapsedMs: 2000, mbps: 2 }]);
  });

  it('drops the final fragment of an interval', () => {
    const intervals = [{ endMs: 20, byteCount: 250_000, isOmitted: false }];
    expect(convertIntervalsToPoints(intervals, 0)).toEqual([]);
  });
});
