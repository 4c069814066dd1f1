import { isLocalServer } from '@/modules/analysis/assessment/server-scope';
import {
  isServerFailure,
  type SpeedSampleResult,
} from '@/modules/measurement/speed-test/speed-sample';
import type { NetworkState } from '@/modules/model/network';
import type { Server } from '@/modules/model/server';
import type { FailureReason } from '@/modules/model/speed-result';
import type { RoomSurvey } from '@/modules/model/test-record';

/** After this long, the phone is probably in another room. */
const MAX_SAMPLE_DELAY_MS = 5 * 60_000;

const CANCELLATION_REASONS: readonly (FailureReason | null)[] = [
  'userCancelled',
  'appBackgrounded',
];

/** A sample needs the survey's own Wi-Fi, and never replaces a complete one or a lost connection. */
export function canMeasureRoomSpeed(
  test: RoomSurvey,
  network: NetworkState,
  nowMs: number,
): boolean {
  const ssids = [test.carrierOrSsid, network.carrierOrSsid];
  return (
    test.networkType === 'wifi' &&
    network.type === 'wifi' &&
    (ssids.includes(null) || test.carrierOrSsid === network.carrierOrSsid) &&
    test.surveySummary.medianUpMbps === null &&
    nowMs - (test.endedAt ?? 0) <= MAX_SAMPLE_DELAY_MS
  );
}

/** A socket error does not say whether the server or the network failed, so the last probes decide. */
function attributeFailure(
  { roomSummary }: RoomSurvey,
  reason: FailureReason | null,
): FailureReason | null {
  if (reason === null || isServerFailure(reason) || CANCELLATION_REASONS.includes(reason))
    return reason;
  const hasEndedOffline = roomSummary.lastGrade !== null && roomSummary.lastLatencyMs === null;
  return hasEndedOffline ? 'noConnection' : reason;
}

/**
 * Returns `test` with `sample` as the only speed sample of its summary. A direction that failed for
 * lack of connection is 0 Mbit/s. A retry without a download keeps that of the earlier attempt.
 */
export function applySpeedSample(
  test: RoomSurvey,
  sample: SpeedSampleResult,
  server: Server,
): RoomSurvey {
  const speedFailureReason = attributeFailure(test, sample.failureReason);
  const hasNoConnection = speedFailureReason === 'noConnection';
  const missingMbps = hasNoConnection ? 0 : null;
  const medianDownMbps = sample.downMbps ?? missingMbps;
  const medianUpMbps = sample.upMbps ?? missingMbps;
  const attemptedTest = {
    ...test,
    bytesUsed: test.bytesUsed + sample.bytesUsed,
    roomSummary: { ...test.roomSummary, speedFailureReason },
  };
  const isCancelled = CANCELLATION_REASONS.includes(speedFailureReason);
  if (medianDownMbps === null && (isCancelled || test.surveySummary.medianDownMbps !== null)) {
    return attemptedTest;
  }

  return {
    ...attemptedTest,
    serverId: server.id,
    roomSummary: { ...attemptedTest.roomSummary, isLocalServer: isLocalServer(server) },
    surveySummary: {
      ...test.surveySummary,
      medianDownMbps,
      medianUpMbps,
      isDownLowerBound: sample.isDownLowerBound,
      isUpLowerBound: sample.isUpLowerBound,
      speedSampleCount: 1,
      failedSpeedSampleCount: Number(hasNoConnection),
      refusedSpeedSampleCount: Number(medianUpMbps === null && !isCancelled),
      serverName: server.name,
    },
  };
}
