import { findImpossibleValue } from './results-validation';
import type { ServerResults } from './server-results';

function validateUpload(overrides: Partial<ServerResults>) {
  return findImpossibleValue(
    { byteCount: 600_000, durationMs: 5000, udpStreams: [], intervals: [], ...overrides },
    {
      parameters: { tcp: true, time: 5, parallel: 1, len: 4096 },
      sentByteCount: 1_000_000,
      transferMs: 5000,
      sessionMs: 8000,
    },
  );
}

describe('findImpossibleValue', () => {
  it('accepts a duration that includes draining a long queue', () => {
    expect(validateUpload({ durationMs: 7500 })).toBeNull();
  });

  it('names the value and its bounds', () => {
    expect(validateUpload({ byteCount: 1_000_001 })).toBe(
      'byteCount=1000001 is outside [0, 1000000]',
    );
  });

  it.each([
    ['interval.byteCount', { endMs: 1000, byteCount: 2_000_000 }],
    ['interval.endMs', { endMs: Infinity, byteCount: 1000 }],
  ])('rejects an impossible %s', (name, interval) => {
    expect(validateUpload({ intervals: [interval] })).toContain(name);
  });
});
