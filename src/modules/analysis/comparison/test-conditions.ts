import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { getDriveMode, type Test } from '@/modules/model/test-record';

const TEST_CONDITIONS = [
  'server',
  'probeRegion',
  'networkType',
  'networkName',
  'settings',
] as const;
export type TestCondition = (typeof TEST_CONDITIONS)[number];

function getOptionsKey(options: SpeedTestOptions): string {
  const { mode, streamCount, durationS, direction, udpTargetMbps } = options;
  return [mode, streamCount, durationS, direction, mode === 'udp' && udpTargetMbps].join();
}

/** Returns null for a condition that is unknown or does not apply to `test`. */
function getConditionKey(test: Test, condition: TestCondition): string | null {
  switch (condition) {
    case 'server':
      return test.type === 'speed' ? test.speedResult.serverHost : test.surveySummary.serverName;
    case 'probeRegion':
      return test.type === 'speed' ? null : test.surveySummary.probeRegion;
    case 'networkType':
      return test.networkType;
    case 'networkName':
      // Different carriers are the two sides of a comparison, not a condition of it.
      return test.networkType === 'cellular' ? null : test.carrierOrSsid;
    case 'settings':
      return test.type === 'speed' ? getOptionsKey(test.speedResult) : getDriveMode(test);
  }
}

/** Returns the conditions that are known for both tests and differ. */
export function listDifferingConditions(first: Test, second: Test): TestCondition[] {
  return TEST_CONDITIONS.filter((condition) => {
    if (condition === 'networkName' && first.networkType !== second.networkType) return false;
    const firstKey = getConditionKey(first, condition);
    const secondKey = getConditionKey(second, condition);
    return firstKey !== null && secondKey !== null && firstKey !== secondKey;
  });
}
