import { buildSpeedSample } from '@dev/sample-data/record-builders';

import { calculateMedianSpeed } from './median-speed';

function calculateMedianDownload(speedsMbps: (number | null)[], lowerBoundMbps?: number) {
  const samples = speedsMbps.map((speedDownMbps) =>
    buildSpeedSample({ speedDownMbps, isDownLowerBound: speedDownMbps === lowerBoundMbps }),
  );
  return calculateMedianSpeed(samples, 'download');
}

describe('calculateMedianSpeed', () => {
  it('excludes failed samples', () => {
    expect(calculateMedianDownload([10, null, null, 20, 90])?.mbps).toBe(20);
  });

  it.each([
    ['noConnection', 'cellular', 0],
    ['unreachable', 'none', 0],
    ['refused', 'cellular', 50],
    ['timeout', 'cellular', 50],
  ] as const)(
    'with two %s failures on %s beside 50 Mbit/s is %d',
    (failureReason, networkType, expectedMbps) => {
      const failedSample = buildSpeedSample({ speedDownMbps: null, failureReason, networkType });
      const samples = [buildSpeedSample({ speedDownMbps: 50 }), failedSample, failedSample];
      expect(calculateMedianSpeed(samples, 'download')?.mbps).toBe(expectedMbps);
    },
  );

  it('returns null when every sample failed', () => {
    expect(calculateMedianDownload([null])).toBeNull();
  });

  it('is a lower bound when a slower sample is one', () => {
    expect(calculateMedianDownload([10, 20, 90], 10)?.isLowerBound).toBe(true);
  });

  it('is a lower bound when the faster of two middle samples is one', () => {
    expect(calculateMedianDownload([10, 20, 30, 90], 30)?.isLowerBound).toBe(true);
  });

  it('is exact when only a sample above the middle is a lower bound', () => {
    expect(calculateMedianDownload([10, 20, 90], 90)?.isLowerBound).toBe(false);
  });
});
