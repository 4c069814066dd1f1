import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import { DATAGRAM_BYTES, encodeDatagram } from '@/modules/iperf3/udp-datagram';
import type { UdpSocket } from '@/modules/sockets/sockets';

import { calculateMbps, convertIntervalsToPoints } from './throughput';
import type { TransferDependencies } from './transfer';
import { createTransferMonitor, type TransferMonitor } from './transfer-monitor';
import { createUdpParameters, type UdpTestRequest, type UdpTestResult } from './udp-test';
import { findReceivingWindow } from './udp-upload-window';

const PACING_INTERVAL_MS = 1;
const MAX_PENDING_SENDS = 64;

/** Catching up after a longer stall would send a burst that overflows the link's queue. */
const MAX_CATCH_UP_MS = 40;

/**
 * A full queue would drop a TEST_END that followed the last datagram at once, and the server would
 * count the wait for its retransmission as test time.
 */
const TEST_END_DELAY_MS = 10;

/** A rate below this share of the rate that was offered to it marks the bottleneck. */
const BOTTLENECK_RATIO = 0.95;

/** Sends at `targetMbps`, in rotation over `streams`. Resolves with the number of datagrams sent. */
async function sendDatagrams(
  clock: Clock,
  monitor: TransferMonitor,
  streams: readonly UdpSocket[],
  targetMbps: number,
): Promise<number> {
  const datagramIntervalMs = (DATAGRAM_BYTES * 8) / (targetMbps * 1000);
  const startTimeMs = clock.getWallTimeMs();
  let nextSendMs = 0;
  let sentCount = 0;
  let pendingCount = 0;

  function sendDueDatagrams(): void {
    const elapsedMs = monitor.getElapsedMs();
    nextSendMs = Math.max(nextSendMs, elapsedMs - MAX_CATCH_UP_MS);
    while (monitor.isRunning() && nextSendMs <= elapsedMs && pendingCount < MAX_PENDING_SENDS) {
      const datagram = encodeDatagram({
        sequenceNumber: Math.floor(sentCount / streams.length) + 1,
        sendTimeMs: startTimeMs + monitor.getElapsedMs(),
      });
      streams[sentCount % streams.length]?.send(datagram, completeSend);
      monitor.addBytes(DATAGRAM_BYTES);
      nextSendMs += datagramIntervalMs;
      sentCount += 1;
      pendingCount += 1;
    }
  }

  function completeSend(): void {
    pendingCount -= 1;
    sendDueDatagrams();
  }

  while (monitor.isRunning()) {
    sendDueDatagrams();
    await waitForDelay(clock, PACING_INTERVAL_MS);
  }
  return sentCount;
}

export function runUdpUpload(
  { client, clock }: TransferDependencies,
  request: UdpTestRequest,
): Promise<UdpTestResult> {
  const { targetMbps, idleRttMs } = request;
  const parameters = { ...createUdpParameters(request), get_server_output: 1 } as const;

  return client.runSession(parameters, async (session) => {
    const monitor = createTransferMonitor(clock, session, request);
    const streams = await session.openUdpStreams();
    const transfer = monitor.runTransfer();
    const sending = sendDatagrams(clock, monitor, streams, targetMbps);
    await transfer;
    const sendingMs = monitor.getElapsedMs();
    await waitForDelay(clock, TEST_END_DELAY_MS);
    const endDelayMs = monitor.getElapsedMs() - sendingMs;
    const results = await session.exchangeResults();
    const sentCount = await sending;

    const received = findReceivingWindow(results, { sendingMs, endDelayMs, idleRttMs });
    const mbps = calculateMbps(received.byteCount, received.elapsedMs);
    const sentMbps = calculateMbps(sentCount * DATAGRAM_BYTES, sendingMs);
    return {
      mbps,
      receivingMs: received.elapsedMs,
      points: convertIntervalsToPoints(results.intervals, 0),
      streams: results.udpStreams,
      sentCount,
      isDeviceLimited:
        sentMbps < targetMbps * BOTTLENECK_RATIO && mbps >= sentMbps * BOTTLENECK_RATIO,
    };
  });
}
