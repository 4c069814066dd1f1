import { createDeferred } from '@/lib/utils/deferred';
import { waitForDelay } from '@/lib/utils/timeouts';

import { excludeLostHandshakes, type Handshake } from './lost-handshakes';
import type { Endpoint, SocketDependencies } from './sockets';
import { connectTcp } from './tcp-connect';

const DEFAULT_TIMEOUT_MS = 2000;
const RENDER_DELAY_MS = 20;
const SERIES_ATTEMPT_COUNT = 10;
const SERIES_MAX_DURATION_MS = 3000;

/**
 * A proxy answers handshakes itself. Setting `roundTripsPerReply` times the peer's first reply
 * instead, which takes that many round trips because the proxy has to connect first.
 */
export type RoundTripTarget = Endpoint & { roundTripsPerReply?: number };

type ProbeOptions = { timeoutMs: number; signal: AbortSignal };

/** A refused connect also counts as a reply, because the RST arrives after one round trip. */
async function measureHandshakeMs(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  options: ProbeOptions,
): Promise<number | null> {
  const result = await connectTcp(dependencies, endpoint, options);
  if (result.status === 'connected') result.socket.close();
  return result.status === 'connected' || result.status === 'refused' ? result.elapsedMs : null;
}

async function measureFirstReplyMs(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  { timeoutMs, signal }: ProbeOptions,
): Promise<number | null> {
  const { clock } = dependencies;
  const startMs = clock.getMonotonicTimeMs();
  const reply = createDeferred<number | null>();
  const endWithoutReply = (): void => reply.resolve(null);
  const result = await connectTcp(dependencies, endpoint, {
    timeoutMs,
    signal,
    onData: () => reply.resolve(clock.getMonotonicTimeMs() - startMs),
    onClose: endWithoutReply,
  });
  if (result.status !== 'connected') return null;

  const cancelTimeout = clock.startTimeout(endWithoutReply, timeoutMs - result.elapsedMs);
  signal.addEventListener('abort', endWithoutReply);
  if (signal.aborted) endWithoutReply();
  const elapsedMs = await reply.promise;
  signal.removeEventListener('abort', endWithoutReply);
  cancelTimeout();
  result.socket.close();
  return elapsedMs;
}

/** Times one round trip to the IP address in `host`. Null without an answer or a positive time. */
export async function measureRoundTrip(
  dependencies: SocketDependencies,
  { roundTripsPerReply, ...endpoint }: RoundTripTarget,
  signal: AbortSignal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<number | null> {
  const measureMs = roundTripsPerReply === undefined ? measureHandshakeMs : measureFirstReplyMs;
  const roundTripCount = roundTripsPerReply ?? 1;
  const options = { timeoutMs: timeoutMs * roundTripCount, signal };
  const elapsedMs = await measureMs(dependencies, endpoint, options);
  return elapsedMs !== null && elapsedMs > 0 ? elapsedMs / roundTripCount : null;
}

/** For use after a progress update, whose render would otherwise count as network delay. */
export async function measureRoundTripAfterRender(
  dependencies: SocketDependencies,
  target: RoundTripTarget,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<number | null> {
  await waitForDelay(dependencies.clock, RENDER_DELAY_MS, signal);
  return measureRoundTrip(dependencies, target, signal, timeoutMs);
}

/** Returns ten sequential round trips, except for the lost ones. No attempt starts after 3 s. */
export async function measureRoundTripSeries(
  dependencies: SocketDependencies,
  target: RoundTripTarget,
  signal: AbortSignal,
  onProgress: (completedRatio: number) => void,
): Promise<number[]> {
  const { clock } = dependencies;
  const deadlineMs = clock.getMonotonicTimeMs() + SERIES_MAX_DURATION_MS;
  const handshakes: Handshake[] = [];

  for (let attempt = 1; attempt <= SERIES_ATTEMPT_COUNT; attempt += 1) {
    if (signal.aborted || clock.getMonotonicTimeMs() >= deadlineMs) break;
    const elapsedMs = await measureRoundTripAfterRender(dependencies, target, signal);
    if (elapsedMs !== null) handshakes.push({ elapsedMs, isAnswered: true });
    onProgress(attempt / SERIES_ATTEMPT_COUNT);
  }
  return excludeLostHandshakes(handshakes).map(({ elapsedMs }) => elapsedMs);
}
