import { gradeLatency } from '@/modules/grading/grade';

import { type ProbeDependencies, sendProbe, warmUpRegion } from './probe';
import { PROBE_REGIONS } from './probe-service';

/** One probe can be lost, or queue behind another region's handshake. */
const TIMED_PROBE_COUNT = 2;

/**
 * Resolves to null when no region replies. It waits for every warm-up: the first region to answer
 * is the one without a cold start, and selecting that one would make runs incomparable.
 */
export async function selectFastestRegion(dependencies: ProbeDependencies): Promise<string | null> {
  let fastestRegion: string | null = null;
  let lowestLatencyMs = Infinity;

  async function measureRegion(region: string): Promise<void> {
    const isReachable = await warmUpRegion(dependencies, region);
    if (!isReachable && gradeLatency(lowestLatencyMs) === 'good') return;

    for (let probeIndex = 0; probeIndex < TIMED_PROBE_COUNT; probeIndex += 1) {
      const { latencyMs } = await sendProbe(dependencies, region);
      if (latencyMs !== null && latencyMs < lowestLatencyMs) {
        fastestRegion = region;
        lowestLatencyMs = latencyMs;
      }
    }
  }

  await Promise.all(PROBE_REGIONS.map(measureRegion));
  return fastestRegion;
}
