import type { SpeedResult } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';
import { buildSpeedResult, buildTest } from '@dev/sample-data/record-builders';

import { getFailureCause } from './failure-cause';

/** By default, a LAN server that never answered over cellular. */
function buildFailedTest(test: Partial<Test> = {}, result: Partial<SpeedResult> = {}) {
  const speedResult = buildSpeedResult({
    serverHost: '192.168.1.20',
    isBuiltInServer: false,
    latencyMs: null,
    ...result,
  });
  return buildTest({ failureReason: 'timeout', networkType: 'cellular', speedResult, ...test });
}

describe('getFailureCause', () => {
  it.each(['timeout', 'unreachable', 'unknownHost', 'refused'] as const)(
    'attributes %s from a LAN server to the cellular network',
    (failureReason) => {
      expect(getFailureCause(buildFailedTest({ failureReason }))).toBe('localServerOnCellular');
    },
  );

  it('keeps the reason on Wi-Fi', () => {
    expect(getFailureCause(buildFailedTest({ networkType: 'wifi' }))).toBe('timeout');
  });

  it('keeps the reason for a server on the internet', () => {
    expect(getFailureCause(buildFailedTest({}, { serverHost: 'iperf.example.com' }))).toBe(
      'timeout',
    );
  });

  it('keeps the reason for a LAN server that had answered, as through a VPN', () => {
    expect(getFailureCause(buildFailedTest({}, { latencyMs: 40 }))).toBe('timeout');
  });

  it('keeps a cancellation', () => {
    expect(getFailureCause(buildFailedTest({ failureReason: 'userCancelled' }))).toBe(
      'userCancelled',
    );
  });
});
