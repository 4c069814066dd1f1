import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { SpeedTestOptions } from '@/modules/model/speed-result';

import { estimateSpeedTestBytes } from './speed-test-estimate';

function estimateBytes(overrides: Partial<SpeedTestOptions>, rttMs = 20) {
  return estimateSpeedTestBytes(
    { ...DEFAULT_SETTINGS.speedTestOptions, ...overrides },
    { downMbps: 100, upMbps: 20 },
    rttMs,
  );
}

describe('estimateSpeedTestBytes', () => {
  it('splits the duration between the directions', () => {
    expect(estimateBytes({ durationS: 10 })).toBe(75_000_000);
  });

  it('gives a single direction the whole duration', () => {
    expect(estimateBytes({ durationS: 20, direction: 'upload' })).toBe(50_000_000);
  });

  it('includes the time that a 600 ms round trip adds to a TCP test', () => {
    expect(estimateBytes({ durationS: 10 }, 600)).toBe(525_000_000);
  });

  it('keeps the duration of a UDP test at a 600 ms round trip', () => {
    expect(estimateBytes({ mode: 'udp', durationS: 10 }, 600)).toBe(75_000_000);
  });

  it('uses a fixed UDP target instead of the link speed', () => {
    expect(estimateBytes({ mode: 'udp', udpTargetMbps: 200 })).toBe(250_000_000);
  });

  it('ignores the UDP target in TCP mode', () => {
    expect(estimateBytes({ mode: 'tcp', udpTargetMbps: 200 })).toBe(75_000_000);
  });
});
