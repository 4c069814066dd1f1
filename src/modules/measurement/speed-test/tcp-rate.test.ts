import { sum } from 'simple-statistics';

import { createSeededRandom } from '@dev/sample-data/seeded-random';

import { estimateTcpRate, extendDurationMs } from './tcp-rate';
import { calculateByteCount, convertResultsToSamples } from './throughput';

const SAMPLE_INTERVAL_MS = 50;

/** `getMbps` is the rate at which the app reads. Samples continue `drainMs` past the duration. */
function estimateDownload(
  getMbps: (elapsedMs: number) => number,
  { durationMs = 5000, rttMs = 100, drainMs = 0 } = {},
) {
  const samples = [];
  let byteCount = 0;
  for (let elapsedMs = 0; elapsedMs <= durationMs + drainMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    samples.push({ elapsedMs, byteCount });
    byteCount += calculateByteCount(getMbps(elapsedMs), SAMPLE_INTERVAL_MS);
  }
  return estimateTcpRate({ samples, durationMs, rttMs, streamCount: 4 });
}

/** `ratesMbps` are the server's 1 s intervals. */
function estimateUpload(
  ratesMbps: number[],
  { durationMs = ratesMbps.length * 1000, rttMs = 40, hasIntervals = true } = {},
) {
  const intervals = ratesMbps.map((mbps, index) => ({
    endMs: (index + 1) * 1000,
    byteCount: calculateByteCount(mbps, 1000),
  }));
  const results = {
    byteCount: sum(intervals.map(({ byteCount }) => byteCount)),
    durationMs: ratesMbps.length * 1000,
    udpStreams: [],
    intervals: hasIntervals ? intervals : [],
  };
  const samples = convertResultsToSamples(results, { sendingMs: durationMs, rttMs });
  return estimateTcpRate({ samples, durationMs, rttMs, streamCount: 4 });
}

describe('a 5 s download on a 100 Mbit/s link at 100 ms', () => {
  it('leaves out the ramp-up', () => {
    const rate = estimateDownload((timeMs) => (timeMs < 1500 ? 20 : 100));
    expect(rate).toEqual({ mbps: 100, limitedBy: null });
  });

  it.each([
    ['start', 1850],
    ['middle', 3350],
    ['end', 4850],
  ])('is exact when a retransmission spans the %s of its window', (_position, lossMs) => {
    const getMbps = (timeMs: number) => {
      if (timeMs === lossMs + 350) return 800;
      return timeMs >= lossMs && timeMs < lossMs + 350 ? 0 : 100;
    };
    expect(estimateDownload(getMbps, { drainMs: 300 })).toEqual({ mbps: 100, limitedBy: null });
  });

  it.each([2400, 3000, 4000])('counts a 1 s outage from %d ms in full', (startMs) => {
    const getMbps = (timeMs: number) => (timeMs >= startMs && timeMs < startMs + 1000 ? 0 : 100);
    // The window lasts from 2.4 s to 5 s.
    expect(estimateDownload(getMbps)).toEqual({
      mbps: expect.closeTo((100 * 1.6) / 2.6),
      limitedBy: null,
    });
  });

  it('is a lower bound when the rate is still rising at the end', () => {
    expect(estimateDownload((timeMs) => timeMs / 50).limitedBy).toBe('rampUp');
  });

  it('starts at an earlier sample when a blocked thread took none after the ramp-up', () => {
    const samples = [
      { elapsedMs: 0, byteCount: 0 },
      { elapsedMs: 1000, byteCount: 1_000_000 },
      { elapsedMs: 5000, byteCount: 51_000_000 },
    ];
    const { mbps } = estimateTcpRate({ samples, durationMs: 5000, rttMs: 100, streamCount: 4 });
    expect(mbps).toBe(100);
  });
});

describe('a download whose rate changes every 250 ms', () => {
  it.each([2500, 5000])('reads the bytes carried in %d ms', (durationMs) => {
    const getRandom = createSeededRandom(1);
    const ratesMbps = Array.from({ length: durationMs / 250 }, () => 5 + 25 * getRandom());
    const getMbps = (timeMs: number) => ratesMbps[Math.floor(timeMs / 250)] ?? 0;
    const { mbps } = estimateDownload(getMbps, { durationMs, rttMs: 40 });
    expect(mbps).toBeCloseTo(sum(ratesMbps) / ratesMbps.length);
  });
});

describe('a download on a 47.8 Mbit/s link at 600 ms', () => {
  const rttMs = 600;
  const getMbps = (timeMs: number) => Math.min(47.8, 0.77 * 2 ** Math.floor(timeMs / rttMs));

  it('reads the rate of the link in an extended test', () => {
    const rate = estimateDownload(getMbps, { rttMs, durationMs: extendDurationMs(5000, rttMs) });
    expect(rate).toEqual({ mbps: expect.closeTo(47.8), limitedBy: null });
  });

  it('is a lower bound after 2.5 s', () => {
    expect(estimateDownload(getMbps, { rttMs, durationMs: 2500 }).limitedBy).toBe('rampUp');
  });
});

describe('an upload', () => {
  it('is the mean of intervals of 5, 15 and 5 Mbit/s', () => {
    expect(estimateUpload([5, 15, 5])).toEqual({ mbps: expect.closeTo(8.33), limitedBy: null });
  });

  it('counts a fast first interval after the ramp-up in full', () => {
    expect(estimateUpload([20, 50, 140, 50, 50], { rttMs: 100 }).mbps).toBe(80);
  });

  it('leaves out the first second on a fast link without delay', () => {
    expect(estimateUpload([500, 900, 900, 900, 900], { rttMs: 0.3 }).mbps).toBe(900);
  });

  it('is not raised by bytes that a 0.574 Mbit/s link delivered late', () => {
    const rate = estimateUpload([0.33, 0.38, 0.88, 0.56, 0.72]);
    expect(rate).toEqual({ mbps: expect.closeTo(0.574, 3), limitedBy: null });
  });

  it('counts every byte of a 0.122 Mbit/s link that delivers in bursts', () => {
    expect(estimateUpload([0.11, 0.05, 0.3, 0.03, 0.12]).mbps).toBeCloseTo(0.122, 3);
  });

  it("leaves out CUBIC's 20 s below the link's rate at 600 ms", () => {
    const length = extendDurationMs(5000, 600) / 1000;
    const ratesMbps = Array.from({ length }, (_, index) => (index < 20 ? 30 : 48));
    expect(estimateUpload(ratesMbps, { rttMs: 600 })).toEqual({ mbps: 48, limitedBy: null });
  });

  it('counts an outage in full', () => {
    expect(estimateUpload([60, 90, 90, 0, 90], { rttMs: 100 }).mbps).toBe(60);
  });

  it('counts an outage in the last second', () => {
    expect(estimateUpload([60, 90, 90, 90, 0], { rttMs: 100 }).mbps).toBe(60);
  });

  it('is not lowered by a lost packet while a long queue drains after the duration', () => {
    expect(estimateUpload([2, 2, 2, 2, 2, 1], { durationMs: 5000, rttMs: 0 }).mbps).toBe(2);
  });

  it('leaves out the round trip before data can reach the server', () => {
    expect(estimateUpload([0.25, 0.5, 0.5], { durationMs: 2500, rttMs: 500 }).mbps).toBe(0.5);
  });

  it('is not raised by an overestimated round trip', () => {
    expect(estimateUpload([0.2, 0.2, 0.2], { rttMs: 1040 }).mbps).toBe(0.2);
  });

  it('is a lower bound when the server reports no intervals to separate the ramp-up', () => {
    const rate = estimateUpload([50, 100, 100, 100, 100], { rttMs: 100, hasIntervals: false });
    expect(rate).toEqual({ mbps: 90, limitedBy: 'rampUp' });
  });
});

describe('extendDurationMs', () => {
  it.each([
    [5000, 100, 5000],
    [5000, 300, 12_000],
    [5000, 440, 18_000],
    [5000, 450, 35_000],
    [5000, 2000, 35_000],
    [60_000, 2000, 60_000],
  ])('makes %d ms at a round trip of %d ms last %d ms', (durationMs, rttMs, expectedMs) => {
    expect(extendDurationMs(durationMs, rttMs)).toBe(expectedMs);
  });
});
