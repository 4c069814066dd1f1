import type { NetworkType } from '@/modules/model/network';
import type { ProbeFailure } from '@/modules/model/survey-events';
import { buildSample } from '@dev/sample-data/record-builders';

import { createCaptivePortalDetector } from './captive-portal';

function detectPortal(probeFailures: (ProbeFailure | null)[], networkType: NetworkType = 'wifi') {
  const samples = probeFailures.map((probeFailure) => buildSample({ probeFailure, networkType }));
  return samples.map(createCaptivePortalDetector()).at(-1);
}

describe('captive portal detection', () => {
  it.each([
    ['unexpectedResponse', 'wifi', true],
    ['unexpectedResponse', 'cellular', true],
    ['networkError', 'wifi', true],
    ['networkError', 'cellular', false],
    ['timeout', 'wifi', false],
  ] as const)('of three probes with %s on %s is %s', (probeFailure, networkType, isExpected) => {
    expect(detectPortal(Array(3).fill(probeFailure), networkType)).toBe(isExpected);
  });

  it('ignores two reset connections', () => {
    expect(detectPortal(['networkError', 'networkError'])).toBe(false);
  });

  it('ends with the first reply', () => {
    expect(detectPortal(['networkError', 'networkError', 'networkError', null])).toBe(false);
  });
});
