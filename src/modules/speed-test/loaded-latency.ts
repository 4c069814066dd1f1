import { calculateMedian } from '@/lib/utils/statistics';
import { measureRoundTripAfterRender } from '@/modules/sockets/round-trip';
import type { Endpoint, SocketDependencies } from '@/modules/sockets/sockets';

/** Long enough for a badly buffered link, whose slowest answers are the point of the figure. */
const PROBE_TIMEOUT_MS = 5000;

/** Collects the round trips to one host during one transfer. */
export type LoadedLatencySampler = {
  /**
   * Does nothing while a probe is pending, because Android runs two connects at a time and the
   * server and the router need one each.
   */
  sendProbe: (endpoint: Endpoint, signal: AbortSignal) => Promise<void>;
  getMedianMs: () => number | null;
};

export function createLoadedLatencySampler(dependencies: SocketDependencies): LoadedLatencySampler {
  const roundTripsMs: number[] = [];
  let isProbePending = false;

  return {
    getMedianMs: () => calculateMedian(roundTripsMs),
    sendProbe: async (endpoint, signal) => {
      if (isProbePending) return;
      isProbePending = true;
      const roundTripMs = await measureRoundTripAfterRender(
        dependencies,
        endpoint,
        signal,
        PROBE_TIMEOUT_MS,
      );
      isProbePending = false;
      if (roundTripMs !== null) roundTripsMs.push(roundTripMs);
    },
  };
}
