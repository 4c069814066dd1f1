import { toByteArray } from 'base64-js';

import { createDeferred } from '@/lib/utils/deferred';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { Endpoint, SocketDependencies } from '@/modules/network/sockets/sockets';
import { connectTcp } from '@/modules/network/sockets/tcp-connect';

import { LISTENER_RESTART_DELAY_MS, type ServerAddress } from './client';
import { listPorts } from './ports';
import { createCookie, encodeBytes, frameJson, STATES, type TestParameters } from './protocol';

const CONNECT_TIMEOUT_MS = 3000;
const ANSWER_TIMEOUT_MS = 2000;
/** The handshake and the first reply. A proxy can shorten the first, but not their sum. */
const ROUND_TRIPS_PER_REPLY = 2;
const TIMING_COUNT = 3;
const PROBED_PORT_COUNT = 3;
const EMPTY_TEST_PARAMETERS: TestParameters = { tcp: true, time: 1, parallel: 1, len: 4096 };

export type ServerProbe =
  { status: 'available' | 'busy'; latencyMs: number } | { status: 'unreachable'; latencyMs: null };

const UNREACHABLE: ServerProbe = { status: 'unreachable', latencyMs: null };

type PortProbe =
  | { status: 'available' | 'busy'; latencyMs: number; remoteAddress: string }
  | { status: 'refused' | 'portFailed' | 'hostFailed' };

/**
 * Requests an empty test and ends it in the same write. A bare connect would count as an error on
 * the server, and version 3.1.2 exits after five.
 */
async function probePort(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<PortProbe> {
  const { clock } = dependencies;
  const startMs = clock.getMonotonicTimeMs();
  const end = createDeferred();
  const endProbe = (): void => end.resolve();
  const receivedBytes: number[] = [];
  let hasPeerClosed = false;
  let replyMs = 0;

  const connection = await connectTcp(dependencies, endpoint, {
    timeoutMs: CONNECT_TIMEOUT_MS,
    signal,
    onData: (base64) => {
      if (receivedBytes.length === 0) replyMs = clock.getMonotonicTimeMs() - startMs;
      receivedBytes.push(...toByteArray(base64.slice(0, 4)));
      // An idle server sends PARAM_EXCHANGE and CREATE_STREAMS, and then closes.
      if (receivedBytes[0] !== STATES.PARAM_EXCHANGE || receivedBytes.length > 2) endProbe();
    },
    onClose: () => {
      hasPeerClosed = true;
      endProbe();
    },
  });
  if (connection.status === 'refused') return { status: 'refused' };
  if (connection.status !== 'connected') return { status: 'hostFailed' };

  const { socket, remoteAddress } = connection;
  const request = [...createCookie(), ...frameJson(EMPTY_TEST_PARAMETERS), STATES.IPERF_DONE];
  socket.write(encodeBytes(request));
  const cancelTimeout = clock.startTimeout(endProbe, ANSWER_TIMEOUT_MS);
  signal.addEventListener('abort', endProbe);
  await end.promise;
  signal.removeEventListener('abort', endProbe);
  cancelTimeout();
  socket.close();

  const [state] = receivedBytes;
  const latencyMs = replyMs / ROUND_TRIPS_PER_REPLY;
  if (state === STATES.PARAM_EXCHANGE) return { status: 'available', latencyMs, remoteAddress };
  if (state === STATES.ACCESS_DENIED) return { status: 'busy', latencyMs, remoteAddress };
  return { status: hasPeerClosed && state === undefined ? 'refused' : 'portFailed' };
}

/** A server refuses or resets connections for a moment after each test, whoever ran it. */
async function probePortWithRetry(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<PortProbe> {
  const probe = await probePort(dependencies, endpoint, signal);
  if (probe.status !== 'refused') return probe;
  await waitForDelay(dependencies.clock, LISTENER_RESTART_DELAY_MS, signal);
  return probePort(dependencies, endpoint, signal);
}

/**
 * Keeps the lowest of several timings: the first includes DNS, and any can include the time that
 * the JavaScript thread spent rendering another server's result.
 */
async function probePortRepeatedly(
  dependencies: SocketDependencies,
  { host, port }: Endpoint,
  signal: AbortSignal,
): Promise<PortProbe> {
  const probe = await probePortWithRetry(dependencies, { host, port }, signal);
  if (!('remoteAddress' in probe)) return probe;

  let { latencyMs } = probe;
  for (let timingIndex = 1; timingIndex < TIMING_COUNT; timingIndex += 1) {
    await waitForDelay(dependencies.clock, LISTENER_RESTART_DELAY_MS, signal);
    const nextProbe = await probePort(dependencies, { host: probe.remoteAddress, port }, signal);
    if (!('latencyMs' in nextProbe)) break;
    latencyMs = Math.min(latencyMs, nextProbe.latencyMs);
  }
  return { ...probe, latencyMs };
}

/**
 * Reports whether one of the server's first three ports would accept a test. Never rejects; an
 * abort gives `unreachable`. Android runs two connects at a time, and a third would count its wait
 * as latency.
 */
export async function probeServer(
  dependencies: SocketDependencies,
  { host, portRange }: ServerAddress,
  signal: AbortSignal,
): Promise<ServerProbe> {
  let serverProbe = UNREACHABLE;
  for (const port of listPorts(portRange, portRange.first, PROBED_PORT_COUNT)) {
    const probe = await probePortRepeatedly(dependencies, { host, port }, signal);
    if (probe.status === 'hostFailed') break;
    if (!('latencyMs' in probe)) continue;
    serverProbe = { status: probe.status, latencyMs: probe.latencyMs };
    if (probe.status === 'available') break;
  }
  return signal.aborted ? UNREACHABLE : serverProbe;
}
