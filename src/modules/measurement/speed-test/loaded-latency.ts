import { calculateMedian } from '@/lib/utils/statistics';
import { excludeLostHandshakes, type Handshake } from '@/modules/network/sockets/lost-handshakes';
import {
  measureRoundTripAfterRender,
  type RoundTripTarget,
} from '@/modules/network/sockets/round-trip';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

/** Exceeds the round trip under severe bufferbloat, so that slow replies are measured. */
const PROBE_TIMEOUT_MS = 5000;

/** Collects the round trips to one host during one transfer. */
type LoadedLatencySampler = {
  /**
   * Call it at a regular interval. It skips the probe while another is pending, because Android runs
   * two connects at a time and the server and the router need one each.
   */
  sendProbe: (target: RoundTripTarget, signal: AbortSignal) => Promise<void>;
  getMedianMs: () => number | null;
};

/**
 * Probes are skipped only in slow periods, so leaving them out would lower the median. Each takes
 * the value of the next probe, not of the pending one, whose delay may be just a lost packet.
 */
export function createLoadedLatencySampler(dependencies: SocketDependencies): LoadedLatencySampler {
  const { clock } = dependencies;
  const handshakes: Handshake[] = [];
  let latest: Handshake | null = null;
  let skippedCount = 0;
  let isProbePending = false;

  function repeatLatest(count: number): Handshake[] {
    return latest === null ? [] : Array(count).fill(latest);
  }

  return {
    getMedianMs: () => {
      const timedHandshakes = excludeLostHandshakes([...handshakes, ...repeatLatest(skippedCount)]);
      return calculateMedian(timedHandshakes.map(({ elapsedMs }) => elapsedMs));
    },

    sendProbe: async (target, signal) => {
      if (isProbePending) {
        skippedCount += 1;
        return;
      }
      const weight = 1 + skippedCount;
      const startMs = clock.getMonotonicTimeMs();
      skippedCount = 0;
      isProbePending = true;
      const roundTripMs = await measureRoundTripAfterRender(
        dependencies,
        target,
        signal,
        PROBE_TIMEOUT_MS,
      );
      isProbePending = false;

      if (roundTripMs !== null) {
        latest = { elapsedMs: roundTripMs, isAnswered: true };
      } else if (skippedCount > 0) {
        const waitedMs = (clock.getMonotonicTimeMs() - startMs) / (target.roundTripsPerReply ?? 1);
        if (waitedMs > (latest?.elapsedMs ?? 0))
          latest = { elapsedMs: waitedMs, isAnswered: false };
      }
      handshakes.push(...repeatLatest(weight));
    },
  };
}
