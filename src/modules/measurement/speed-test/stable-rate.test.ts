import { findStableDownloadMbps, findStableUploadMbps } from './stable-rate';
import { calculateByteCount } from './throughput';

type Period = [durationMs: number, mbps: number];

function createTransfer(periods: Period[], rttMs: number) {
  let latest = { elapsedMs: 0, byteCount: 0 };
  const samples = [latest];
  for (const [durationMs, mbps] of periods) {
    latest = {
      elapsedMs: latest.elapsedMs + durationMs,
      byteCount: latest.byteCount + calculateByteCount(mbps, durationMs),
    };
    samples.push(latest);
  }
  return { samples, durationMs: latest.elapsedMs, rttMs, streamCount: 4 };
}

/** Samples `periods` every 50 ms, at a round trip of 40 ms. */
function findDownloadMbps(...periods: Period[]) {
  const samplePeriods = periods.flatMap(([durationMs, mbps]) =>
    Array.from({ length: durationMs / 50 }, (): Period => [50, mbps]),
  );
  return findStableDownloadMbps(createTransfer(samplePeriods, 40));
}

/** `intervals` are the server's. */
function findUploadMbps(rttMs: number, ...intervals: Period[]) {
  return findStableUploadMbps(createTransfer(intervals, rttMs));
}

describe('findStableDownloadMbps', () => {
  it('returns the rate 600 ms after the ramp-up', () => {
    expect(findDownloadMbps([200, 20], [600, 50])).toBe(50);
  });

  it('returns null before that', () => {
    expect(findDownloadMbps([200, 20], [550, 50])).toBeNull();
  });

  it('returns null while a retransmission is pending', () => {
    expect(findDownloadMbps([750, 50], [50, 0])).toBeNull();
  });

  it('returns the rate once the withheld bytes have arrived', () => {
    expect(findDownloadMbps([700, 50], [150, 0], [50, 200], [250, 50])).toBe(50);
  });

  it('returns null after an outage, which a median would hide', () => {
    expect(findDownloadMbps([500, 50], [300, 0], [3000, 50])).toBeNull();
  });

  it('returns null for a varying rate that currently equals its mean', () => {
    expect(findDownloadMbps([400, 80], [200, 20], [400, 50])).toBeNull();
  });

  it('returns null for a rising rate', () => {
    expect(findDownloadMbps([500, 45], [300, 50], [300, 55])).toBeNull();
  });

  it('returns null for a stalled transfer', () => {
    expect(findDownloadMbps([2000, 0])).toBeNull();
  });
});

describe('findStableUploadMbps', () => {
  it('returns the mean of a link without delay', () => {
    expect(findUploadMbps(0, [1000, 50], [250, 50])).toBe(50);
  });

  it('subtracts the idle time of slow start', () => {
    expect(findUploadMbps(40, [1000, 175], [350, 200])).toBeCloseTo(200, -1);
  });

  it('is exact when a retransmission spans the first count', () => {
    expect(findUploadMbps(0, [1000, 45], [250, 70])).toBe(50);
  });

  it('is 2% low when a retransmission is pending at the end', () => {
    expect(findUploadMbps(0, [1000, 50], [350, 30])).toBe(49);
  });

  it("uses the first count when the server's rounded last interval repeats the total", () => {
    expect(findUploadMbps(0, [1000, 50], [350, 30], [2, 0])).toBe(49);
  });

  it('returns null when the link stops after the first second', () => {
    expect(findUploadMbps(0, [1000, 50], [250, 0])).toBeNull();
  });

  it('returns null when the rate doubles', () => {
    expect(findUploadMbps(0, [1000, 25], [250, 50])).toBeNull();
  });

  it('returns null when nothing arrived', () => {
    expect(findUploadMbps(40, [1000, 0], [250, 0])).toBeNull();
  });
});
