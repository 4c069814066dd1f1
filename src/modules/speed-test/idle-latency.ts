import { calculateMean, calculateMedian } from '@/lib/utils/statistics';
import type { Iperf3Client } from '@/modules/iperf3/client';
import type { TestParameters } from '@/modules/iperf3/protocol';
import type { SpeedResult } from '@/modules/model/speed-result';
import { measureRoundTripSeries } from '@/modules/sockets/round-trip';
import type { SocketDependencies } from '@/modules/sockets/sockets';

const EMPTY_UPLOAD_PARAMETERS: TestParameters = { tcp: true, time: 5, parallel: 1, len: 4096 };

/** The mean absolute difference of consecutive round trips; null for fewer than two. */
export function calculateJitterMs(roundTripsMs: readonly number[]): number | null {
  const differencesMs: number[] = [];
  let previousMs: number | null = null;
  for (const roundTripMs of roundTripsMs) {
    if (previousMs !== null) differencesMs.push(Math.abs(roundTripMs - previousMs));
    previousMs = roundTripMs;
  }
  return calculateMean(differencesMs);
}

/**
 * Times connects while the server is held in an upload that sends nothing. A busy server just
 * turns them away; an idle one would log each as an error and restart its listener.
 */
export function measureIdleLatency(
  dependencies: SocketDependencies & { client: Iperf3Client },
  onProgress: (completedRatio: number) => void,
): Promise<Pick<SpeedResult, 'latencyMs' | 'jitterMs'>> {
  return dependencies.client.runSession(EMPTY_UPLOAD_PARAMETERS, async (session) => {
    const { endpoint, scope } = session;
    await session.openTcpStreams();
    const roundTripsMs = await scope.waitFor(
      measureRoundTripSeries(dependencies, endpoint, scope.signal, onProgress),
    );
    await session.exchangeResults();
    return { latencyMs: calculateMedian(roundTripsMs), jitterMs: calculateJitterMs(roundTripsMs) };
  });
}
