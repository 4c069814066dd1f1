import { runOnAbort } from '@/lib/utils/abort';
import { calculateMedian } from '@/lib/utils/statistics';
import { waitForDelay } from '@/lib/utils/timeouts';
import { retryWhileBusy } from '@/modules/measurement/speed-test/busy-retry';
import { measureIdleLatency } from '@/modules/measurement/speed-test/idle-latency';
import {
  type InterruptionSources,
  subscribeToInterruptions,
} from '@/modules/measurement/speed-test/interruptions';
import { isServerFailure, measureSpeedSample } from '@/modules/measurement/speed-test/speed-sample';
import type { PointReading } from '@/modules/model/measurement-point';
import type { FailureReason, TransferDirection } from '@/modules/model/speed-result';
import {
  createIperf3Client,
  LISTENER_RESTART_DELAY_MS,
  type ServerAddress,
} from '@/modules/network/iperf3/client';
import { getFailureReason } from '@/modules/network/iperf3/iperf3-error';
import {
  findRouter,
  type RouterDependencies,
  startRouterSearch,
} from '@/modules/network/router/router';
import { measureRoundTripSeries } from '@/modules/network/sockets/round-trip';
import type { Endpoint } from '@/modules/network/sockets/sockets';

/** The part of a point's progress that precedes its speed sample. */
const LATENCY_PROGRESS_RATIO = 0.1;

/** Of a series' ten attempts. With fewer replies from the router, the Wi-Fi itself has failed. */
const MIN_ROUTER_REPLY_COUNT = 8;

const EMPTY_READING: PointReading = {
  latencyMs: null,
  lossRatio: null,
  routerRttMs: null,
  downMbps: null,
  upMbps: null,
  isDownLowerBound: false,
  isUpLowerBound: false,
  failureReason: null,
  accessPointId: null,
  band: null,
};

export type PointProgress = {
  phase: 'latency' | TransferDirection;
  /** From 0 to 1 for the whole point. */
  completedRatio: number;
  latencyMs: number | null;
  liveMbps: number | null;
  isServerBusy: boolean;
  bytesUsed: number;
};

export type PointDependencies = RouterDependencies & InterruptionSources;

type PointRequest = {
  server: ServerAddress;
  /** Whether `server` answered at an earlier point. It decides when no router is known. */
  hasServerAnswered: boolean;
  /** After an abort, the reading must be discarded. */
  signal: AbortSignal;
  onProgress: (changes: Partial<PointProgress>) => void;
};

async function measureServer(
  { sockets, clock }: PointDependencies,
  { server, signal, onProgress }: PointRequest,
): Promise<PointReading> {
  const client = createIperf3Client({ sockets, clock }, { server, signal });
  try {
    const { latencyMs, lossRatio } = await retryWhileBusy(
      { clock, signal, onBusy: () => onProgress({ isServerBusy: true }) },
      () =>
        measureIdleLatency({ sockets, clock, client }, () => onProgress({ isServerBusy: false })),
    );
    onProgress({ phase: 'download', latencyMs, completedRatio: LATENCY_PROGRESS_RATIO });
    await waitForDelay(clock, LISTENER_RESTART_DELAY_MS, signal);

    const { bytesUsed, ...speeds } = await measureSpeedSample(
      { sockets, clock },
      {
        server,
        signal,
        onProgress: ({ direction, completedRatio, ...progress }) =>
          onProgress({
            ...progress,
            phase: direction,
            completedRatio: LATENCY_PROGRESS_RATIO + completedRatio * (1 - LATENCY_PROGRESS_RATIO),
          }),
      },
    );
    onProgress({ bytesUsed });
    return { ...EMPTY_READING, latencyMs, lossRatio, ...speeds };
  } catch (error) {
    return { ...EMPTY_READING, failureReason: getFailureReason(error) };
  }
}

/**
 * Returns a function that measures one point. It opens no socket unless the phone is on the survey's
 * Wi-Fi, and closes them all as soon as it leaves that network.
 */
export function createPointMeasurer(
  dependencies: PointDependencies,
  isOnOtherWifi: () => boolean,
): (request: PointRequest) => Promise<PointReading> {
  const { networkMonitor } = dependencies;
  // A router reply distinguishes a Wi-Fi failure from a fault beyond the router.
  let knownRouter: Endpoint | null = null;

  /** A VPN (`other`) or another Wi-Fi of the same site is no evidence of a Wi-Fi failure. */
  function getNetworkFailure(): FailureReason {
    const { type } = networkMonitor.getState();
    const hasLeftWifi = type === 'none' || type === 'cellular' || isOnOtherWifi();
    return hasLeftWifi ? 'noConnection' : 'networkChanged';
  }

  async function measureOnWifi(request: PointRequest): Promise<PointReading> {
    const getRouter = startRouterSearch(dependencies, request.signal);
    const reading = await measureServer(dependencies, request);
    const hasServerAnswered = request.hasServerAnswered || reading.latencyMs !== null;
    knownRouter = getRouter() ?? knownRouter;
    // A connect can fail before the search has found the router.
    if (reading.failureReason !== null)
      knownRouter ??= await findRouter(dependencies, request.signal);
    const routerRttsMs =
      knownRouter &&
      (await measureRoundTripSeries(dependencies, knownRouter, request.signal, () => {}));

    const hasWifiFailed =
      reading.failureReason !== null &&
      !isServerFailure(reading.failureReason) &&
      (routerRttsMs === null ? hasServerAnswered : routerRttsMs.length < MIN_ROUTER_REPLY_COUNT);
    return {
      ...reading,
      // Read last, because traffic is what makes a phone roam.
      ...(await networkMonitor.readAccessPoint()),
      routerRttMs: calculateMedian(routerRttsMs ?? []),
      failureReason: hasWifiFailed ? 'noConnection' : reading.failureReason,
    };
  }

  return async (request) => {
    await networkMonitor.refreshState();
    if (networkMonitor.getState().type !== 'wifi' || isOnOtherWifi()) {
      return { ...EMPTY_READING, failureReason: getNetworkFailure() };
    }

    const controller = new AbortController();
    let networkFailure: FailureReason | null = null;
    runOnAbort(request.signal, () => controller.abort());
    const unsubscribe = subscribeToInterruptions(dependencies, () => {
      networkFailure ??= getNetworkFailure();
      controller.abort();
    });
    runOnAbort(controller.signal, unsubscribe);
    try {
      const reading = await measureOnWifi({ ...request, signal: controller.signal });
      return { ...reading, failureReason: networkFailure ?? reading.failureReason };
    } finally {
      controller.abort();
    }
  };
}
