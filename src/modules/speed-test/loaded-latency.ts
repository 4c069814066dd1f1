import { calculateMedian } from '@/lib/utils/statistics';
import { waitForDelay } from '@/lib/utils/timeouts';
import { measureRoundTrip } from '@/modules/sockets/round-trip';
import type { Endpoint, SocketDependencies } from '@/modules/sockets/sockets';

/** The link's queue is still empty when a transfer starts. */
const FIRST_PROBE_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 250;

/** Long enough for a badly buffered link, whose slowest answers are the point of the figure. */
const PROBE_TIMEOUT_MS = 5000;

/**
 * Times round trips until `signal` aborts, and returns a getter for their median so far. Only one
 * connect is pending at a time, because Android runs two and the server and router need one each.
 * No probe is sent while `getEndpoint` returns null.
 */
export function startLoadedLatencyProbes(
  dependencies: SocketDependencies,
  getEndpoint: () => Endpoint | null,
  signal: AbortSignal,
): () => number | null {
  const { clock } = dependencies;
  const roundTripsMs: number[] = [];

  async function sendProbe(): Promise<void> {
    const endpoint = getEndpoint();
    if (endpoint === null) return;
    const roundTripMs = await measureRoundTrip(dependencies, endpoint, signal, PROBE_TIMEOUT_MS);
    if (roundTripMs !== null) roundTripsMs.push(roundTripMs);
  }

  async function sendProbes(): Promise<void> {
    await waitForDelay(clock, FIRST_PROBE_DELAY_MS, signal);
    while (!signal.aborted) {
      await Promise.all([sendProbe(), waitForDelay(clock, PROBE_INTERVAL_MS, signal)]);
    }
  }

  void sendProbes();
  return () => calculateMedian(roundTripsMs);
}
