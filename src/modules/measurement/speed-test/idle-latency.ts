import { calculateMean, calculateMedian } from '@/lib/utils/statistics';
import type { SpeedResult } from '@/modules/model/speed-result';
import type { Iperf3Client } from '@/modules/network/iperf3/client';
import type { TestParameters } from '@/modules/network/iperf3/protocol';
import { measureRoundTripSeries, type RoundTripTarget } from '@/modules/network/sockets/round-trip';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

const EMPTY_UPLOAD_PARAMETERS: TestParameters = { tcp: true, time: 5, parallel: 1, len: 4096 };

/** Without a proxy, the fastest control exchange exceeds the median handshake by at most these. */
const MAX_DIRECT_RTT_RATIO = 1.1;
const MAX_SERVER_DELAY_MS = 5;

/** A proxy's own handshake with the server, and then the server's reply. */
const TYPICAL_ROUND_TRIPS_PER_REPLY = 2;

/** A tunnel adds up to two for TLS. A slower reply has been retransmitted. */
const MAX_ROUND_TRIPS_PER_REPLY = 4;

type IdleLatency = Pick<SpeedResult, 'latencyMs' | 'jitterMs'> &
  Pick<RoundTripTarget, 'roundTripsPerReply'>;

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

function isProxied(handshakesMs: readonly number[], serverRttMs: number): boolean {
  const handshakeMs = calculateMedian(handshakesMs) ?? 0;
  return serverRttMs > handshakeMs * MAX_DIRECT_RTT_RATIO + MAX_SERVER_DELAY_MS;
}

/** The control channel gives the round trip, and the replies give its variation. */
function calculateProxiedLatency(repliesMs: readonly number[], controlRttMs: number): IdleLatency {
  const replyMs =
    repliesMs.length === 0 ? controlRttMs * TYPICAL_ROUND_TRIPS_PER_REPLY : Math.min(...repliesMs);
  const latencyMs = Math.min(controlRttMs, replyMs);
  const roundTripsPerReply = Math.min(replyMs / latencyMs, MAX_ROUND_TRIPS_PER_REPLY);
  // The variation of a sum of independent round trips grows with the square root of their count.
  const jitterMs = calculateJitterMs(repliesMs.map((ms) => ms / Math.sqrt(roundTripsPerReply)));
  return { latencyMs, jitterMs, roundTripsPerReply };
}

/**
 * Times connects while the server is held in an upload that sends nothing. A busy server just
 * replies ACCESS_DENIED; an idle one would log each as an error and restart its listener.
 */
export function measureIdleLatency(
  dependencies: SocketDependencies & { client: Iperf3Client },
  onProgress: (completedRatio: number) => void,
): Promise<IdleLatency & { lossRatio: number }> {
  return dependencies.client.runSession(EMPTY_UPLOAD_PARAMETERS, async (session) => {
    const { endpoint, scope } = session;

    async function measureRepliesMs(): Promise<number[]> {
      const target = { ...endpoint, roundTripsPerReply: TYPICAL_ROUND_TRIPS_PER_REPLY };
      const series = measureRoundTripSeries(dependencies, target, scope.signal, () => {});
      return (await scope.waitFor(series)).map((rttMs) => rttMs * target.roundTripsPerReply);
    }

    await session.openTcpStreams();
    let attemptCount = 0;
    const handshakesMs = await scope.waitFor(
      measureRoundTripSeries(dependencies, endpoint, scope.signal, (completedRatio) => {
        attemptCount += 1;
        onProgress(completedRatio);
      }),
    );
    const repliesMs = isProxied(handshakesMs, session.getRttMs()) ? await measureRepliesMs() : [];
    await session.exchangeResults();

    // Loss or a busy server can delay a few exchanges, so every timing has to confirm the proxy.
    const replyRttsMs = repliesMs.map((replyMs) => replyMs / TYPICAL_ROUND_TRIPS_PER_REPLY);
    const latency = isProxied(handshakesMs, Math.min(session.getRttMs(), ...replyRttsMs))
      ? calculateProxiedLatency(repliesMs, session.getRttMs())
      : { latencyMs: calculateMedian(handshakesMs), jitterMs: calculateJitterMs(handshakesMs) };
    return { ...latency, lossRatio: 1 - handshakesMs.length / attemptCount };
  });
}
