import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import { DATAGRAM_BYTES, encodeDatagram } from '@/modules/network/iperf3/udp-datagram';
import type { UdpStreamStatistics } from '@/modules/network/iperf3/udp-statistics';
import type { UdpSocket } from '@/modules/network/sockets/sockets';

import type { TransferMonitor } from './transfer-monitor';

const PACING_INTERVAL_MS = 1;
const MAX_PENDING_SENDS = 64;

/** Catching up after a longer stall would send a burst that overflows the link's queue. */
const MAX_CATCH_UP_MS = 40;

/** The transfer ends when no pending send has called back for this long. */
const STALL_TIMEOUT_MS = 3000;

/** After the transfer, a send that has not called back within this time never will. */
const CALLBACK_TIMEOUT_MS = 1000;
const CALLBACK_POLL_INTERVAL_MS = 50;

type PendingSend = { streamIndex: number; sequenceNumber: number };

type UdpSender = {
  /** Resolves when `monitor`'s transfer is over. A stalled sender has ended it early. */
  sendDatagrams: (targetMbps: number) => Promise<{ sentCount: number; hasStalled: boolean }>;
  /** Reports whether a send was dropped with its socket: it neither called back nor arrived. */
  detectClosedSocket: (received: readonly UdpStreamStatistics[]) => Promise<boolean>;
};

/** Sends at a constant bitrate, in rotation over `streams`. */
export function createUdpSender(
  clock: Clock,
  monitor: TransferMonitor,
  streams: readonly UdpSocket[],
): UdpSender {
  const pendingSends = new Set<PendingSend>();
  let lastActivityMs = 0;

  function getInactiveMs(): number {
    return monitor.getElapsedMs() - lastActivityMs;
  }

  return {
    sendDatagrams: async (targetMbps) => {
      const datagramIntervalMs = (DATAGRAM_BYTES * 8) / (targetMbps * 1000);
      const startTimeMs = clock.getWallTimeMs();
      let nextSendMs = 0;
      let sentCount = 0;
      let hasStalled = false;

      function sendDatagram(): void {
        const streamIndex = sentCount % streams.length;
        const sequenceNumber = Math.floor(sentCount / streams.length) + 1;
        const sendTimeMs = startTimeMs + monitor.getElapsedMs();
        const pendingSend = { streamIndex, sequenceNumber };
        pendingSends.add(pendingSend);
        sentCount += 1;
        nextSendMs += datagramIntervalMs;
        monitor.addBytes(DATAGRAM_BYTES);
        streams[streamIndex]?.send(encodeDatagram({ sequenceNumber, sendTimeMs }), () => {
          pendingSends.delete(pendingSend);
          sendDueDatagrams();
        });
      }

      function sendDueDatagrams(): void {
        if (pendingSends.size >= MAX_PENDING_SENDS) return;
        const elapsedMs = monitor.getElapsedMs();
        lastActivityMs = elapsedMs;
        nextSendMs = Math.max(nextSendMs, elapsedMs - MAX_CATCH_UP_MS);
        while (
          monitor.isRunning() &&
          nextSendMs <= elapsedMs &&
          pendingSends.size < MAX_PENDING_SENDS
        ) {
          sendDatagram();
        }
      }

      while (monitor.isRunning()) {
        sendDueDatagrams();
        hasStalled = getInactiveMs() >= STALL_TIMEOUT_MS;
        if (hasStalled) monitor.endTransfer();
        await waitForDelay(clock, PACING_INTERVAL_MS);
      }
      return { sentCount, hasStalled };
    },

    detectClosedSocket: async (received) => {
      function isMissing({ streamIndex, sequenceNumber }: PendingSend): boolean {
        return sequenceNumber > (received[streamIndex]?.highestSequenceNumber ?? 0);
      }

      while ([...pendingSends].some(isMissing)) {
        if (getInactiveMs() >= CALLBACK_TIMEOUT_MS) return true;
        await waitForDelay(clock, CALLBACK_POLL_INTERVAL_MS);
      }
      return false;
    },
  };
}
