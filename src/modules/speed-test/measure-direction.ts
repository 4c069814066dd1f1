import type {
  SpeedTestOptions,
  ThroughputPoint,
  TransferDetails,
  TransferDirection,
} from '@/modules/model/speed-result';
import type { Endpoint, SocketDependencies } from '@/modules/sockets/sockets';

import { startLoadedLatencyProbes } from './loaded-latency';
import { getDirectionDurationMs, type SpeedTestProgress } from './progress';
import { measureTcpDownload } from './tcp-download';
import { measureTcpUpload } from './tcp-upload';
import type { TransferDependencies, TransferRequest, TransferResult } from './transfer';
import { measureUdpTransfer } from './udp-transfer';

type DirectionRequest = {
  direction: TransferDirection;
  options: SpeedTestOptions;
  idleRttMs: number;
  getRouter: () => Endpoint | null;
  onProgress: (changes: Partial<SpeedTestProgress>) => void;
};

type DirectionResult = { mbps: number; points: ThroughputPoint[]; details: TransferDetails };

/** Measures one direction's speed, and the server's and router's latency under that load. */
export async function measureDirection(
  dependencies: SocketDependencies & TransferDependencies,
  { direction, options, idleRttMs, getRouter, onProgress }: DirectionRequest,
): Promise<DirectionResult> {
  const { clock } = dependencies;
  const startMs = clock.getMonotonicTimeMs();
  const durationMs = getDirectionDurationMs(options);
  let livePoints: ThroughputPoint[] = [];
  let getLoadedLatencyMs = (): number | null => null;
  let getLoadedRouterRttMs = (): number | null => null;

  function reportLiveSpeed(liveMbps: number | null): void {
    onProgress({
      phase: direction,
      phaseRatio: Math.min(1, (clock.getMonotonicTimeMs() - startMs) / durationMs),
      liveMbps,
      points: livePoints,
      loadedLatencyMs: getLoadedLatencyMs(),
    });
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

  reportLiveSpeed(null);
  const { mbps, points, ...details } = await measureTransfer({
    streamCount: options.streamCount,
    durationMs,
    onStart: ({ server, signal, durationMs: transferDurationMs }) => {
      getLoadedLatencyMs = startLoadedLatencyProbes(dependencies, () => server, signal);
      getLoadedRouterRttMs = startLoadedLatencyProbes(dependencies, getRouter, signal);
      onProgress({ transferDurationMs });
    },
    onPoint: (point) => {
      livePoints = [...livePoints, point];
      reportLiveSpeed(point.mbps);
    },
  });

  return {
    mbps,
    points,
    details: {
      ...details,
      loadedLatencyMs: getLoadedLatencyMs(),
      loadedRouterRttMs: getLoadedRouterRttMs(),
    },
  };
}
