import { waitForDelay } from '@/lib/utils/timeouts';
import { Iperf3Error } from '@/modules/network/iperf3/iperf3-error';
import { DATAGRAM_BYTES } from '@/modules/network/iperf3/udp-datagram';

import { calculateMbps, convertIntervalsToPoints } from './throughput';
import type { TransferDependencies } from './transfer';
import { createTransferMonitor } from './transfer-monitor';
import { createUdpSender } from './udp-sender';
import { createUdpParameters, type UdpTestRequest, type UdpTestResult } from './udp-test';
import { findReceivingWindow } from './udp-upload-window';

/**
 * A full queue would drop a TEST_END that followed the last datagram at once, and the server would
 * count the wait for its retransmission as test time.
 */
const TEST_END_DELAY_MS = 10;

/** A rate below this share of the rate that was offered to it marks the bottleneck. */
const BOTTLENECK_RATIO = 0.95;

/** Rejects with `udpSendOverflow` when `targetMbps` made iOS close a socket. */
export function runUdpUpload(
  { client, clock }: TransferDependencies,
  request: UdpTestRequest,
): Promise<UdpTestResult> {
  const { targetMbps, idleRttMs } = request;
  const parameters = { ...createUdpParameters(request), get_server_output: 1 } as const;

  return client.runSession(parameters, async (session) => {
    const monitor = createTransferMonitor(clock, session, request);
    const sender = createUdpSender(clock, monitor, await session.openUdpStreams());
    const transfer = monitor.runTransfer();
    const sending = sender.sendDatagrams(targetMbps);
    await transfer;
    const sendingMs = monitor.getElapsedMs();
    await waitForDelay(clock, TEST_END_DELAY_MS);
    const endDelayMs = monitor.getElapsedMs() - sendingMs;
    const results = await session.exchangeResults();
    const { sentCount, hasStalled } = await sending;
    if (await sender.detectClosedSocket(results.udpStreams)) {
      const cause = `sends at targetMbps=${targetMbps} never called back`;
      throw new Iperf3Error('udpSendOverflow', session.endpoint, cause);
    }

    const received = findReceivingWindow(results, { sendingMs, endDelayMs, idleRttMs });
    const mbps = calculateMbps(received.byteCount, received.elapsedMs);
    const sentMbps = calculateMbps(sentCount * DATAGRAM_BYTES, sendingMs);
    return {
      mbps,
      receivingMs: received.elapsedMs,
      points: convertIntervalsToPoints(results.intervals),
      streams: results.udpStreams,
      sentCount,
      endedEarlyAtMs: hasStalled ? sendingMs : null,
      isDeviceLimited:
        !hasStalled &&
        sentMbps < targetMbps * BOTTLENECK_RATIO &&
        mbps >= sentMbps * BOTTLENECK_RATIO,
    };
  });
}
