import { waitForDelay } from '@/lib/utils/timeouts';

import { excludeLostHandshakes, type Handshake } from './lost-handshakes';
import type { Endpoint, SocketDependencies } from './sockets';
import { connectTcp } from './tcp-connect';

const DEFAULT_TIMEOUT_MS = 2000;
const RENDER_DELAY_MS = 20;
const SERIES_ATTEMPT_COUNT = 10;
const SERIES_MAX_DURATION_MS = 3000;

/**
 * Times one TCP handshake with the IP address in `endpoint`, or returns null without an answer. A
 * refusal is an answer: it takes one round trip too.
 */
export async function measureRoundTrip(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  signal: AbortSignal,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<number | null> {
  const result = await connectTcp(dependencies, endpoint, { timeoutMs, signal });
  if (result.status === 'connected') result.socket.close();
  return result.status === 'connected' || result.status === 'refused' ? result.elapsedMs : null;
}

/** For use after a progress update, whose render would otherwise count as network delay. */
export async function measureRoundTripAfterRender(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  signal: AbortSignal,
  timeoutMs?: number,
): Promise<number | null> {
  await waitForDelay(dependencies.clock, RENDER_DELAY_MS, signal);
  return measureRoundTrip(dependencies, endpoint, signal, timeoutMs);
}

/** Returns ten sequential round trips, except for the lost ones. No attempt starts after 3 s. */
export async function measureRoundTripSeries(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  signal: AbortSignal,
  onProgress: (completedRatio: number) => void,
): Promise<number[]> {
  const { clock } = dependencies;
  const deadlineMs = clock.getMonotonicTimeMs() + SERIES_MAX_DURATION_MS;
  const handshakes: Handshake[] = [];

  for (let attempt = 1; attempt <= SERIES_ATTEMPT_COUNT; attempt += 1) {
    if (signal.aborted || clock.getMonotonicTimeMs() >= deadlineMs) break;
    const elapsedMs = await measureRoundTripAfterRender(dependencies, endpoint, signal);
    if (elapsedMs !== null) handshakes.push({ elapsedMs, isAnswered: true });
    onProgress(attempt / SERIES_ATTEMPT_COUNT);
  }
  return excludeLostHandshakes(handshakes).map(({ elapsedMs }) => elapsedMs);
}
