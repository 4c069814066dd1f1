import { type AccountStore, getActiveUserId } from '@/modules/account/account-store';
import type { LocationProvider } from '@/modules/device/location-provider';
import { getCurrentFix } from '@/modules/location/current-fix';
import { mayUseCellularData } from '@/modules/model/network';
import type { FailureReason } from '@/modules/model/speed-result';
import { reviseRecord } from '@/modules/model/synced-record';
import type { TestEvent } from '@/modules/model/test-event';
import { createRunningTest, type SpeedTest } from '@/modules/model/test-record';
import type { RouterDependencies } from '@/modules/network/router/router';
import type { SettingsStore } from '@/modules/settings/settings-store';

import {
  type Interruption,
  type InterruptionSources,
  subscribeToInterruptions,
} from './interruptions';
import { runSpeedTest, type SpeedTestRequest } from './run-speed-test';

export type RecordingDependencies = RouterDependencies &
  InterruptionSources & {
    accountStore: AccountStore;
    settingsStore: SettingsStore;
    createId: () => string;
    locationProvider: LocationProvider;
  };

export type RecordingRequest = Omit<SpeedTestRequest, 'networkType'> & {
  /** Makes the test a reference measurement that repeats this test. */
  originalTestId?: string;
};

export type SpeedTestRecord = { test: SpeedTest; events: TestEvent[] };

export function getTestStatus(failureReason: FailureReason | null): SpeedTest['status'] {
  if (failureReason === null) return 'completed';
  return failureReason === 'userCancelled' ? 'cancelled' : 'failed';
}

/** Runs a speed test on the phone's current network, and returns what History stores for it. */
export async function recordSpeedTest(
  dependencies: RecordingDependencies,
  { originalTestId, ...request }: RecordingRequest,
): Promise<SpeedTestRecord> {
  const { clock, createId, networkMonitor } = dependencies;
  const network = networkMonitor.getState();
  const startedAt = clock.getWallTimeMs();
  const runningTest = {
    ...createRunningTest({ id: createId(), startedAt, network }),
    chosenCarrier: dependencies.settingsStore.getState().settings.chosenCarrier,
  };
  // The user can sign out while the test runs.
  const userId = getActiveUserId(dependencies.accountStore.getState());

  // The result does not wait for a fix.
  const positionEvents: TestEvent[] = [];
  void getCurrentFix(dependencies).then((fix) => {
    if (fix !== null) positionEvents.push({ kind: 'position', timestamp: startedAt, ...fix });
  });

  const controller = new AbortController();
  let cancelReason: FailureReason | null = null;
  function cancelTest(reason: Interruption | 'userCancelled'): void {
    cancelReason ??= reason;
    controller.abort();
  }
  request.signal.addEventListener('abort', () => cancelTest('userCancelled'));
  const unsubscribe = subscribeToInterruptions(dependencies, cancelTest);

  const { failureReason, result, series, bytesUsed } = await runSpeedTest(dependencies, {
    ...request,
    networkType: network.type,
    signal: controller.signal,
  }).finally(unsubscribe);

  const endedAt = clock.getWallTimeMs();
  const test: SpeedTest = {
    ...runningTest,
    userId,
    type: 'speed',
    endedAt,
    status: getTestStatus(failureReason),
    failureReason: failureReason === 'userCancelled' ? cancelReason : failureReason,
    serverId: request.server.id,
    speedResult: result,
    isReferenceMeasurement: originalTestId !== undefined,
    originalTestId: originalTestId ?? null,
    bytesUsed,
    cellularBytesUsed: mayUseCellularData(network.type) ? bytesUsed : 0,
  };
  return { test: reviseRecord(test, {}, endedAt), events: [...series, ...positionEvents] };
}
