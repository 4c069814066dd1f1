import type { FailureReason } from '@/modules/model/speed-result';
import type { Test } from '@/modules/model/test-record';

import { getServerScope } from './server-scope';

const CONNECT_FAILURE_REASONS: FailureReason[] = [
  'refused',
  'unknownHost',
  'unreachable',
  'timeout',
];

/** On Wi-Fi without internet access, Android reports cellular and routes LAN addresses over it. */
export type FailureCause = FailureReason | 'localServerOnCellular';

/** Returns null for a test that neither failed nor was cancelled. */
export function getFailureCause(test: Test): FailureCause | null {
  if (test.type !== 'speed' || test.failureReason === null) return test.failureReason;
  const { failureReason, networkType, speedResult } = test;
  const isLocalServerUnreachable =
    getServerScope(speedResult) === 'local' &&
    speedResult.latencyMs === null &&
    CONNECT_FAILURE_REASONS.includes(failureReason);
  return isLocalServerUnreachable && networkType === 'cellular'
    ? 'localServerOnCellular'
    : failureReason;
}
