import { waitForDelay } from '@/lib/utils/timeouts';
import type { Server } from '@/modules/model/server';
import type { Endpoint, SocketDependencies } from '@/modules/network/sockets/sockets';

import { hasFailure, type Iperf3Error } from './iperf3-error';
import { listPorts } from './ports';
import { IDLE_TIMEOUT_MS, type TestParameters } from './protocol';
import { openSession, type Session } from './session';

/** A server restarts its listener after every test, and refuses or resets connections meanwhile. */
export const LISTENER_RESTART_DELAY_MS = 100;
const LISTENER_RETRY_PERIOD_MS = 1500;
const RETRY_DELAY_MS = 300;

export type ServerAddress = Pick<Server, 'host' | 'portRange'>;

/** Runs consecutive tests on one server. Each starts at the address and port of the previous one. */
export type Iperf3Client = {
  getPort: () => number;
  getEndpoint: () => Endpoint;
  /** The lowest `Session.getRttMs` of the finished sessions. Null before the first. */
  getRttMs: () => number | null;
  /** Rejects with an Iperf3Error. The session is closed by the time the promise settles. */
  runSession: <Result>(
    parameters: TestParameters,
    runTest: (session: Session) => Promise<Result>,
  ) => Promise<Result>;
};

type ClientOptions = { server: ServerAddress; firstPort?: number; signal: AbortSignal };

function getRetryPeriodMs(error: unknown, hasPreviousTestEnded: boolean): number {
  // On a lossy link, the message that ends the previous test can take seconds to arrive.
  if (hasFailure(error, 'busy') && !hasPreviousTestEnded) return IDLE_TIMEOUT_MS;
  if (hasFailure(error, 'busy', 'refused')) return LISTENER_RETRY_PERIOD_MS;
  // The user needs time to answer the Local Network prompt.
  return hasFailure(error, 'localNetworkDenied') ? IDLE_TIMEOUT_MS : 0;
}

export function createIperf3Client(
  dependencies: SocketDependencies,
  { server, firstPort = server.portRange.first, signal }: ClientOptions,
): Iperf3Client {
  const { clock } = dependencies;
  let endpoint: Endpoint = { host: server.host, port: firstPort };
  let rttMs: number | null = null;
  let hasPreviousTestEnded = true;

  async function openOnFreePort(parameters: TestParameters): Promise<Session> {
    const deadlineMs = clock.getMonotonicTimeMs() + IDLE_TIMEOUT_MS;
    let portError: Iperf3Error | undefined;
    for (const port of listPorts(server.portRange, endpoint.port)) {
      try {
        const request = { endpoint: { ...endpoint, port }, parameters, signal };
        return await openSession(dependencies, request);
      } catch (error) {
        if (!hasFailure(error, 'busy', 'refused')) throw error;
        // `busy` takes precedence over `refused`, because it shows that the server is running.
        if (portError?.failure !== 'busy') portError = error;
      }
      if (clock.getMonotonicTimeMs() >= deadlineMs) break;
    }
    throw portError;
  }

  async function openWithRetries(parameters: TestParameters): Promise<Session> {
    const startMs = clock.getMonotonicTimeMs();
    for (;;) {
      try {
        return await openOnFreePort(parameters);
      } catch (error) {
        if (clock.getMonotonicTimeMs() - startMs >= getRetryPeriodMs(error, hasPreviousTestEnded))
          throw error;
      }
      await waitForDelay(clock, RETRY_DELAY_MS, signal);
    }
  }

  return {
    getPort: () => endpoint.port,
    getEndpoint: () => endpoint,
    getRttMs: () => rttMs,
    runSession: async (parameters, runTest) => {
      if (rttMs !== null) await waitForDelay(clock, LISTENER_RESTART_DELAY_MS, signal);
      const session = await openWithRetries(parameters);
      endpoint = session.endpoint;
      return runTest(session).finally(async () => {
        rttMs = Math.min(rttMs ?? Infinity, session.getRttMs());
        await session.close();
        hasPreviousTestEnded = session.hasServerClosed();
      });
    },
  };
}
