import { buildSpeedResult, buildSurveySummary, buildTest } from '@dev/sample-data/record-builders';

import { estimateBytesPerHour, findLastSpeeds } from './data-estimate';

describe('estimateBytesPerHour', () => {
  it('is about 2 MB for quality only', () => {
    expect(estimateBytesPerHour('quality')).toBe(1_800_000);
  });

  it('is about 1.3 GB for streaming', () => {
    expect(estimateBytesPerHour('stream')).toBe(1_349_488_800);
  });

  it('is about 4.5 GB for speed samples at 100/20 Mbit/s', () => {
    expect(estimateBytesPerHour('speed30', { downMbps: 100, upMbps: 20 })).toBe(4_501_800_000);
  });
});

describe('findLastSpeeds', () => {
  const networkType = 'cellular';
  const speedResult = buildSpeedResult({ downMbps: 900, upMbps: 400 });

  it('takes the newest cellular result', () => {
    const tests = [
      buildTest(),
      buildTest({ networkType, speedResult }),
      buildTest({ networkType }),
    ];
    expect(findLastSpeeds(tests, 'cellular')).toEqual({ downMbps: 900, upMbps: 400 });
  });

  it.each(['wifi', 'other'] as const)('ignores a result from network type %s', (otherType) => {
    expect(findLastSpeeds([buildTest({ networkType: otherType })], 'cellular')).toBeNull();
  });

  it("takes a drive's median speeds", () => {
    const surveySummary = buildSurveySummary({ medianDownMbps: 50, medianUpMbps: 8 });
    const tests = [buildTest({ type: 'drive', networkType, surveySummary })];
    expect(findLastSpeeds(tests, 'cellular')).toEqual({ downMbps: 50, upMbps: 8 });
  });

  it('skips a result of one direction', () => {
    const tests = [buildTest({ networkType, speedResult: buildSpeedResult({ upMbps: null }) })];
    expect(findLastSpeeds(tests, 'cellular')).toBeNull();
  });
});
