import { getDecodedByteCount } from '@/lib/utils/base64';
import { DATAGRAM_BYTES, decodeDatagramHeader } from '@/modules/network/iperf3/udp-datagram';
import {
  createUdpStreamReceiver,
  type UdpStreamStatistics,
} from '@/modules/network/iperf3/udp-statistics';
import type { DatagramHandler } from '@/modules/network/sockets/sockets';

import { calculateMbps } from './throughput';
import type { TransferDependencies } from './transfer';
import { createTransferMonitor } from './transfer-monitor';
import { createUdpParameters, type UdpTestRequest, type UdpTestResult } from './udp-test';

/** A UDP socket cannot pause, so the only bound on queued events is to end the transfer. */
const MAX_EVENT_BACKLOG_MS = 1000;

export function runUdpDownload(
  { client, clock }: TransferDependencies,
  request: UdpTestRequest,
): Promise<UdpTestResult> {
  return client.runSession({ ...createUdpParameters(request), reverse: true }, async (session) => {
    const monitor = createTransferMonitor(clock, session, request);
    const streams: UdpStreamStatistics[] = [];
    // The window is in native arrival times, which a busy JavaScript thread does not distort.
    let windowStartMs: number | null = null;
    let windowMs = request.durationMs;
    let windowByteCount = 0;
    let lastCheckedArrivalMs = 0;
    let hasOverflowed = false;

    function countBytes(byteCount: number, arrivalTimeMs: number): void {
      windowStartMs ??= arrivalTimeMs;
      const offsetMs = arrivalTimeMs - windowStartMs;
      if (offsetMs < windowMs) windowByteCount += byteCount;
      monitor.addBytes(byteCount);
    }

    function checkBacklog(arrivalTimeMs: number): void {
      lastCheckedArrivalMs = arrivalTimeMs;
      monitor.pollTimerLagMs();
      const backlogMs = clock.getWallTimeMs() - arrivalTimeMs;
      if (backlogMs <= MAX_EVENT_BACKLOG_MS || !monitor.isRunning()) return;
      hasOverflowed = true;
      // The queued events cover at least the backlog, even if the clock has only just started.
      windowMs = Math.min(windowMs, Math.max(monitor.getElapsedMs(), MAX_EVENT_BACKLOG_MS));
      monitor.endTransfer();
    }

    function createStreamHandler(): DatagramHandler {
      const { statistics, recordDatagram } = createUdpStreamReceiver();
      streams.push(statistics);
      return (base64, arrivalTimeMs) => {
        const header = decodeDatagramHeader(base64);
        if (header === null) return;
        recordDatagram(header, arrivalTimeMs);
        countBytes(getDecodedByteCount(base64), arrivalTimeMs);
        if (arrivalTimeMs !== lastCheckedArrivalMs) checkBacklog(arrivalTimeMs);
      };
    }

    await session.openUdpStreams(createStreamHandler);
    await monitor.runTransfer();
    const results = await session.exchangeResults();

    return {
      mbps: calculateMbps(windowByteCount, windowMs),
      receivingMs: windowMs,
      points: monitor.points,
      streams,
      sentCount: results.byteCount / DATAGRAM_BYTES,
      endedEarlyAtMs: windowMs < request.durationMs ? windowMs : null,
      isDeviceLimited: hasOverflowed || monitor.isThreadSaturated(),
    };
  });
}
