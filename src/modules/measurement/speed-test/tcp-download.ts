import { getDecodedByteCount } from '@/lib/utils/base64';
import type { Clock } from '@/lib/utils/clock';
import { NO_SERVER_COUNTS } from '@/modules/model/speed-result';
import { hasFailure } from '@/modules/network/iperf3/iperf3-error';
import type { TestParameters } from '@/modules/network/iperf3/protocol';
import type { TcpSocket } from '@/modules/network/sockets/sockets';

import { estimateTcpRate } from './tcp-rate';
import {
  NO_UDP_DETAILS,
  type TcpTransferRequest,
  type TransferDependencies,
  type TransferResult,
} from './transfer';
import { createTransferMonitor } from './transfer-monitor';

const SERVER_WRITE_BYTES = 131_072;
const MAX_TIMER_LAG_MS = 50;
const DEVICE_LIMITED_PAUSE_RATIO = 0.1;

type Backpressure = { pauseUntilDrained: () => void; getPausedMs: () => number };

/** Native code reads without limit, so its events pile up in memory when JavaScript is slower. */
function createBackpressure(clock: Clock, streams: readonly TcpSocket[]): Backpressure {
  let isPaused = false;
  let pausedMs = 0;

  return {
    getPausedMs: () => pausedMs,
    pauseUntilDrained: () => {
      if (isPaused) return;
      isPaused = true;
      const pauseStartMs = clock.getMonotonicTimeMs();
      for (const stream of streams) stream.pause();
      // This timer queues behind the pending data events.
      clock.startTimeout(() => {
        isPaused = false;
        pausedMs += clock.getMonotonicTimeMs() - pauseStartMs;
        for (const stream of streams) stream.resume();
      }, 0);
    },
  };
}

export function measureTcpDownload(
  { client, clock }: TransferDependencies,
  request: TcpTransferRequest,
): Promise<TransferResult> {
  const { streamCount, durationMs, onReceiverSamples } = request;
  const parameters: TestParameters = {
    tcp: true,
    reverse: true,
    time: Math.ceil(durationMs / 1000),
    parallel: streamCount,
    len: SERVER_WRITE_BYTES,
  };

  return client.runSession(parameters, async (session) => {
    const rttMs = session.getRttMs();
    const monitor = createTransferMonitor(clock, session, {
      ...request,
      onSample: (): void => onReceiverSamples?.(transfer, monitor.endTransfer),
    });
    const transfer = { samples: monitor.samples, durationMs, rttMs, streamCount };
    let backpressure: Backpressure | null = null;
    let chunkCount = 0;
    const streams = await session.openTcpStreams((base64) => {
      chunkCount += 1;
      monitor.addBytes(getDecodedByteCount(base64));
      if (monitor.pollTimerLagMs() > MAX_TIMER_LAG_MS) backpressure?.pauseUntilDrained();
    });
    backpressure = createBackpressure(clock, streams);

    await monitor.runTransfer();
    const isDeviceLimited =
      monitor.isThreadSaturated() ||
      backpressure.getPausedMs() >= monitor.getDurationMs() * DEVICE_LIMITED_PAUSE_RATIO;
    const chunkCountAtEnd = chunkCount;
    const results = await session.exchangeResults().catch((error: unknown) => {
      // The server's answer only confirms that the link held, and it can time out behind a backlog
      // of data events. Data that is still arriving confirms the same.
      const isBehindBacklog = isDeviceLimited && chunkCount > chunkCountAtEnd;
      if (!isBehindBacklog || !hasFailure(error, 'connectionLost')) throw error;
      return null;
    });

    const { mbps, limitedBy } = estimateTcpRate({
      ...transfer,
      durationMs: monitor.getDurationMs(),
    });
    return {
      ...NO_UDP_DETAILS,
      mbps,
      points: monitor.points,
      serverCounts: { ...NO_SERVER_COUNTS, retransmitCount: results?.retransmitCount ?? null },
      limitedBy: isDeviceLimited ? 'device' : limitedBy,
    };
  });
}
