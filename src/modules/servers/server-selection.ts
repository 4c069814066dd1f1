import type { Server } from '@/modules/model/server';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import type { SpeedTest, Test } from '@/modules/model/test-record';
import type { ServerProbe } from '@/modules/network/iperf3/server-probe';

const MAX_ALTERNATIVE_COUNT = 4;
const RECENT_FAILURE_WINDOW_MS = 10 * 60_000;

/** `probe` is null until the server has been probed. */
export type ProbedServer = { server: Server; probe: ServerProbe | null; isProbing: boolean };

/** Returns the available server with the lowest latency, or null when none is available. */
function findFastestServer(probedServers: readonly ProbedServer[]): Server | null {
  let fastestServer: Server | null = null;
  let lowestLatencyMs = Infinity;
  for (const { server, probe } of probedServers) {
    if (probe?.status === 'available' && probe.latencyMs < lowestLatencyMs) {
      fastestServer = server;
      lowestLatencyMs = probe.latencyMs;
    }
  }
  return fastestServer;
}

/** Returns the fastest server so far, else the first that may still turn out to be available. */
export function findBestCandidate(probedServers: readonly ProbedServer[]): Server | null {
  const unprobedServer = probedServers.find(({ probe }) => probe === null)?.server;
  return findFastestServer(probedServers) ?? unprobedServer ?? null;
}

/**
 * Returns the first few of `servers` that can repeat `failedTest`. Servers that failed shortly
 * before it are left out, so that two failing servers are not offered in turn.
 */
export function listAlternativeServers(
  servers: readonly Server[],
  failedTest: SpeedTest,
  storedTests: readonly Test[],
): Server[] {
  const windowStartMs = failedTest.startedAt - RECENT_FAILURE_WINDOW_MS;
  const failedServerIds = [failedTest, ...storedTests]
    .filter((test) => test.status === 'failed' && test.startedAt >= windowStartMs)
    .map((test) => test.serverId);
  const needsUdp = failedTest.speedResult.mode === 'udp';

  return servers
    .filter((server) => !failedServerIds.includes(server.id) && (server.supportsUdp || !needsUdp))
    .slice(0, MAX_ALTERNATIVE_COUNT);
}

/** A server without UDP is tested with TCP. The stored mode applies again on the next server. */
export function resolveOptions(options: SpeedTestOptions, server: Server): SpeedTestOptions {
  return server.supportsUdp ? options : { ...options, mode: 'tcp' };
}
