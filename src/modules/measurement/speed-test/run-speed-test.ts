import { calculateMedian } from '@/lib/utils/statistics';
import type { NetworkType } from '@/modules/model/network';
import type { Server } from '@/modules/model/server';
import {
  type FailureReason,
  type SpeedResult,
  type SpeedTestOptions,
  type ThroughputSeries,
  listDirections,
} from '@/modules/model/speed-result';
import { createIperf3Client } from '@/modules/network/iperf3/client';
import { getFailureReason } from '@/modules/network/iperf3/iperf3-error';
import { type RouterDependencies, startRouterSearch } from '@/modules/network/router/router';
import { createMeteredSockets } from '@/modules/network/sockets/metered-sockets';
import { measureRoundTripSeries } from '@/modules/network/sockets/round-trip';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import { measureIdleLatency } from './idle-latency';
import { measureDirection } from './measure-direction';
import type { SpeedTestProgress } from './progress';

export type SpeedTestRequest = {
  server: Server;
  options: SpeedTestOptions;
  networkType: NetworkType;
  signal: AbortSignal;
  onProgress?: (changes: Partial<SpeedTestProgress>) => void;
};

type SpeedTestReport = {
  /** Null when the test completed, and `userCancelled` when its signal aborted. */
  failureReason: FailureReason | null;
  /** A failed test keeps the phases that it finished. A cancelled test keeps none. */
  result: SpeedResult;
  series: ThroughputSeries[];
  bytesUsed: number;
};

function createEmptyResult(server: Server, options: SpeedTestOptions): SpeedResult {
  return {
    ...options,
    downMbps: null,
    upMbps: null,
    latencyMs: null,
    jitterMs: null,
    routerRttMs: null,
    download: null,
    upload: null,
    serverName: server.name,
    serverHost: server.host,
    serverPort: server.portRange.first,
    isBuiltInServer: server.builtIn,
  };
}

/** Runs every phase of a speed test. Every socket is closed by the time it resolves. */
export async function runSpeedTest(
  { sockets: unmeteredSockets, clock, gatewayLocator }: RouterDependencies,
  { server, options, networkType, signal, onProgress }: SpeedTestRequest,
): Promise<SpeedTestReport> {
  const sockets = createMeteredSockets(unmeteredSockets);
  const client = createIperf3Client({ sockets, clock }, { server, signal });
  const dependencies = { sockets, clock, gatewayLocator, client };
  const result = createEmptyResult(server, options);
  const series: ThroughputSeries[] = [];

  function reportProgress(changes: Partial<SpeedTestProgress>): void {
    onProgress?.({ ...changes, bytesUsed: sockets.getByteCount() });
  }

  function reportPhaseRatio(phaseRatio: number): void {
    reportProgress({ phaseRatio });
  }

  async function runPhases(getRouter: () => Endpoint | null): Promise<void> {
    const { roundTripsPerReply, latencyMs, jitterMs } = await measureIdleLatency(
      dependencies,
      reportPhaseRatio,
    );
    Object.assign(result, { latencyMs, jitterMs });
    reportProgress({ latencyMs: result.latencyMs });

    for (const direction of listDirections(options)) {
      const { mbps, points, details } = await measureDirection(dependencies, {
        direction,
        options,
        idleRttMs: result.latencyMs ?? 0,
        roundTripsPerReply,
        getRouter,
        onProgress: reportProgress,
      });
      result[direction === 'download' ? 'downMbps' : 'upMbps'] = mbps;
      result[direction] = details;
      if (points.length > 0) series.push({ kind: 'throughput', direction, points });
    }

    const router = getRouter();
    if (router === null) return;
    reportProgress({ phase: 'router', phaseRatio: 0, liveMbps: null });
    result.routerRttMs = calculateMedian(
      await measureRoundTripSeries(dependencies, router, signal, reportPhaseRatio),
    );
  }

  const routerSearch = new AbortController();
  const getRouter =
    networkType === 'wifi' ? startRouterSearch(dependencies, routerSearch.signal) : () => null;
  const failureReason = await runPhases(getRouter)
    .then(() => null, getFailureReason)
    .finally(() => routerSearch.abort());

  const bytesUsed = sockets.getByteCount();
  if (signal.aborted) {
    const emptyResult = createEmptyResult(server, options);
    return { failureReason: 'userCancelled', result: emptyResult, series: [], bytesUsed };
  }
  return { failureReason, result: { ...result, serverPort: client.getPort() }, series, bytesUsed };
}
