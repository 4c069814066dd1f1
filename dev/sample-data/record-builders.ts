import type { Position } from '@/modules/model/position';
// Valid records with plain values, for tests, benchmarks and sample data to override.
import {
  NO_SERVER_COUNTS,
  type SpeedResult,
  type TransferDetails,
} from '@/modules/model/speed-result';
import type { Sample, SpeedSample } from '@/modules/model/survey-events';
import type { RoomSummary, SurveySummary } from '@/modules/model/survey-summary';
import { createRunningTest, type Test, type TestType } from '@/modules/model/test-record';
import { NETWORK_STATES } from '@dev/stand-ins/fake-network-monitor';

import { buildMonitorSummary } from './monitor-builders';
import { buildFloorPlanSummary } from './point-builders';

export const START_TIMESTAMP = Date.UTC(2026, 5, 15, 12);

export function buildTransferDetails(overrides: Partial<TransferDetails> = {}): TransferDetails {
  return {
    limitedBy: null,
    loadedLatencyMs: 30,
    loadedRouterRttMs: 5,
    udpTargetMbps: null,
    udpLossRatio: null,
    udpHalfRateLossRatio: null,
    udpJitterMs: null,
    udpEarlyEndMs: null,
    serverCounts: NO_SERVER_COUNTS,
    ...overrides,
  };
}

export function buildSpeedResult(overrides: Partial<SpeedResult> = {}): SpeedResult {
  return {
    mode: 'tcp',
    streamCount: 4,
    durationS: 10,
    direction: 'both',
    udpTargetMbps: null,
    downMbps: 100,
    upMbps: 20,
    latencyMs: 12,
    jitterMs: 2,
    routerRttMs: 3,
    download: buildTransferDetails(),
    upload: buildTransferDetails(),
    serverName: 'Example Net',
    serverHost: 'iperf.example',
    serverPort: 5201,
    isBuiltInServer: true,
    ...overrides,
  };
}

export function buildSurveySummary(overrides: Partial<SurveySummary> = {}): SurveySummary {
  return {
    activeDurationMs: 60_000,
    distanceM: 80,
    probeCount: 30,
    lostProbeCount: 0,
    outageCount: 0,
    outageDurationMs: 0,
    unmeasuredDurationMs: 0,
    gradeShares: { good: 1, fair: 0, poor: 0, none: 0 },
    medianLatencyMs: 30,
    p95LatencyMs: 45,
    probeRegion: 'europe-west1',
    medianDownMbps: null,
    medianUpMbps: null,
    isDownLowerBound: false,
    isUpLowerBound: false,
    speedSampleCount: null,
    failedSpeedSampleCount: null,
    refusedSpeedSampleCount: null,
    serverName: null,
    stallCount: null,
    stallDurationMs: null,
    wasDataLimitReached: false,
    hadVideoServiceError: false,
    ...overrides,
  };
}

export function buildRoomSummary(overrides: Partial<RoomSummary> = {}): RoomSummary {
  return {
    spotName: 'Kitchen',
    bestGrade: 'good',
    bestLatencyMs: 25,
    lastGrade: 'good',
    lastLatencyMs: 30,
    worstGrade: 'good',
    worstLatencyMs: 40,
    typicalLatencyMs: null,
    medianRouterRttMs: 3,
    wasWifiLost: false,
    speedFailureReason: null,
    isLocalServer: false,
    ...overrides,
  };
}

const RESULT_BUILDERS = {
  speed: () => ({
    speedResult: buildSpeedResult(),
    isReferenceMeasurement: false,
    originalTestId: null,
  }),
  coverage: () => ({ surveySummary: buildSurveySummary() }),
  drive: () => ({ driveMode: 'quality', surveySummary: buildSurveySummary() }),
  room: () => ({
    surveySummary: buildSurveySummary(),
    roomSummary: buildRoomSummary(),
    isReferenceMeasurement: false,
  }),
  floorPlan: () => ({
    surveySummary: buildSurveySummary({ probeCount: 0, gradeShares: null }),
    floorId: 'floor-1',
    floorPlanSummary: buildFloorPlanSummary(),
  }),
  monitor: () => ({
    surveySummary: buildSurveySummary({ distanceM: null }),
    monitorSummary: buildMonitorSummary(START_TIMESTAMP, 60_000),
  }),
} satisfies Record<TestType, () => Partial<Test>>;

/** A completed test on Wi-Fi, with the results that its `type` has. The default type is `speed`. */
export function buildTest<Type extends TestType = 'speed'>(
  overrides: Partial<Test> & { type?: Type } = {},
): Extract<Test, { type: Type }> {
  const { id = 'test-1', startedAt = START_TIMESTAMP } = overrides;
  const type: TestType = overrides.type ?? 'speed';
  const endedAt = startedAt + (type === 'speed' ? 12_000 : 60_000);
  return {
    ...createRunningTest({ id, startedAt, network: NETWORK_STATES.wifi }),
    type,
    status: 'completed',
    endedAt,
    updatedAt: endedAt,
    ...RESULT_BUILDERS[type](),
    ...overrides,
  } as Extract<Test, { type: Type }>;
}

function buildTimeAndPosition(elapsedMs = 0): Position & Pick<Sample, 'timestamp' | 'elapsedMs'> {
  const timestamp = START_TIMESTAMP + elapsedMs;
  return { timestamp, elapsedMs, lat: 52.37, lon: 4.89, altM: 2, accuracyM: 5 };
}

/** A good sample on Wi-Fi. Its timestamp follows `elapsedMs`. */
export function buildSample(overrides: Partial<Sample> = {}): Sample {
  return {
    kind: 'sample',
    ...buildTimeAndPosition(overrides.elapsedMs),
    latencyMs: 30,
    lost: false,
    probeFailure: null,
    grade: 'good',
    networkType: 'wifi',
    isTransferActive: false,
    routerRttMs: null,
    ...overrides,
  };
}

/** A drive's speed sample of 100/20 Mbit/s. */
export function buildSpeedSample(overrides: Partial<SpeedSample> = {}): SpeedSample {
  return {
    kind: 'speedSample',
    ...buildTimeAndPosition(overrides.elapsedMs),
    speedDownMbps: 100,
    speedUpMbps: 20,
    isDownLowerBound: false,
    isUpLowerBound: false,
    failureReason: null,
    networkType: 'wifi',
    ...overrides,
  };
}
