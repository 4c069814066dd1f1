import type {
  SpeedTestOptions,
  ThroughputPoint,
  TransferDetails,
  TransferDirection,
} from '@/modules/model/speed-result';
import { hasFailure } from '@/modules/network/iperf3/iperf3-error';
import type { Endpoint, SocketDependencies } from '@/modules/network/sockets/sockets';

import { createLoadedLatencySampler } from './loaded-latency';
import { getDirectionDurationMs, getTransferDurationMs, type SpeedTestProgress } from './progress';
import { measureTcpDownload } from './tcp-download';
import { measureTcpUpload } from './tcp-upload';
import type {
  ActiveTransfer,
  TransferDependencies,
  TransferRequest,
  TransferResult,
} from './transfer';
import { measureUdpTransfer } from './udp-transfer';

/** The link's queue is still empty when a transfer starts. */
const FIRST_PROBE_DELAY_MS = 500;

/** Above this loss, every handshake of a transfer can be a retransmitted one. */
const MAX_LOSS_RATIO_FOR_LATENCY = 0.25;

type DirectionRequest = {
  direction: TransferDirection;
  options: SpeedTestOptions;
  idleRttMs: number;
  /** Set behind a proxy. See `RoundTripTarget`. */
  roundTripsPerReply?: number;
  getRouter: () => Endpoint | null;
  onProgress: (changes: Partial<SpeedTestProgress>) => void;
};

type DirectionResult = { mbps: number; points: ThroughputPoint[]; details: TransferDetails };

/** Measures one direction's speed, and the server's and router's latency under that load. */
export async function measureDirection(
  dependencies: SocketDependencies & TransferDependencies,
  { direction, options, idleRttMs, roundTripsPerReply, getRouter, onProgress }: DirectionRequest,
): Promise<DirectionResult> {
  const { clock } = dependencies;
  const startMs = clock.getMonotonicTimeMs();
  const requestedDurationMs = getDirectionDurationMs(options);
  let durationMs = getTransferDurationMs(options, idleRttMs);
  const serverSampler = createLoadedLatencySampler(dependencies);
  const routerSampler = createLoadedLatencySampler(dependencies);
  let livePoints: ThroughputPoint[] = [];
  let transfer: ActiveTransfer | null = null;

  function reportLiveSpeed(liveMbps: number | null): void {
    onProgress({
      phase: direction,
      phaseRatio: Math.min(1, (clock.getMonotonicTimeMs() - startMs) / durationMs),
      liveMbps,
      points: livePoints,
      loadedLatencyMs: serverSampler.getMedianMs(),
    });
  }

  function sendProbes({ server, signal }: ActiveTransfer): void {
    const router = getRouter();
    void serverSampler.sendProbe({ ...server, roundTripsPerReply }, signal);
    if (router !== null) void routerSampler.sendProbe(router, signal);
  }

  function measureTransfer(request: TransferRequest): Promise<TransferResult> {
    if (options.mode === 'tcp') {
      const measureTcp = direction === 'download' ? measureTcpDownload : measureTcpUpload;
      return measureTcp(dependencies, request);
    }
    return measureUdpTransfer(dependencies, {
      ...request,
      direction,
      idleRttMs,
      targetMbps: options.udpTargetMbps,
      onSearchStep: reportLiveSpeed,
    });
  }

  const request: TransferRequest = {
    streamCount: options.streamCount,
    durationMs,
    onStart: (activeTransfer) => {
      transfer = activeTransfer;
      onProgress({ transferDurationMs: transfer.durationMs });
    },
    onPoint: (point) => {
      livePoints = [...livePoints, point];
      reportLiveSpeed(point.mbps);
      if (transfer !== null && point.elapsedMs >= FIRST_PROBE_DELAY_MS) sendProbes(transfer);
    },
  };

  /** A server can reject the extended duration. The requested one is too short for the ramp-up. */
  async function retryWithRequestedDuration(error: unknown): Promise<TransferResult> {
    const wasRejected = transfer === null && hasFailure(error, 'serverError');
    if (!wasRejected || durationMs === requestedDurationMs) throw error;
    durationMs = requestedDurationMs;
    const result = await measureTransfer({ ...request, durationMs });
    return { ...result, limitedBy: result.limitedBy ?? 'rampUp' };
  }

  reportLiveSpeed(null);
  const { mbps, points, ...details } = await measureTransfer(request).catch(
    retryWithRequestedDuration,
  );

  // On a saturated phone the answers wait behind data events, which is not the network's delay.
  const isDeviceLimited = details.limitedBy === 'device';
  const isLatencyValid =
    !isDeviceLimited && (details.udpLossRatio ?? 0) <= MAX_LOSS_RATIO_FOR_LATENCY;
  return {
    mbps,
    points,
    details: {
      ...details,
      loadedLatencyMs: isLatencyValid ? serverSampler.getMedianMs() : null,
      loadedRouterRttMs: isLatencyValid ? routerSampler.getMedianMs() : null,
    },
  };
}
