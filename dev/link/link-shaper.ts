import { setTimeout as waitForTimeout } from 'node:timers/promises';

import { getRoute, type LinkConditions } from './link-conditions';

/** Capacity that may be used late, so that imprecise timers do not lower the rate. */
const BURST_MS = 20;
const UDP_QUEUE_MS = 50;
const OUTAGE_POLL_INTERVAL_MS = 50;

/** Delivers in order and never drops. Resolves when the bytes have left the sender. */
export type ReliableFlow = (byteCount: number, deliver: () => void) => Promise<void>;

/** One direction of the emulated link. All flows share its rate and its queue. */
type LinkShaper = {
  createFlow: (port: number) => ReliableFlow;
  /** Drops the datagram when the queue is full. */
  sendDatagram: (port: number, byteCount: number, deliver: () => void) => void;
};

export type ShapedLink = {
  getConditions: () => LinkConditions;
  downlink: LinkShaper;
  uplink: LinkShaper;
};

async function waitIfPositive(delayMs: number): Promise<void> {
  if (delayMs > 0) await waitForTimeout(delayMs);
}

function createLinkShaper(
  getConditions: () => LinkConditions,
  rateKey: 'downMbps' | 'upMbps',
): LinkShaper {
  let busyUntilMs = 0;

  function getRateMbps(): number {
    const conditions = getConditions();
    return conditions.isOnline ? Math.min(conditions[rateKey], conditions.wifiMbps) : 0;
  }

  /** Queues `byteCount` bytes and returns the time until they have been sent. */
  function reserveCapacityMs(byteCount: number): number {
    const nowMs = performance.now();
    const sendingMs = (byteCount * 8) / (getRateMbps() * 1000);
    busyUntilMs = Math.max(busyUntilMs, nowMs - BURST_MS) + sendingMs;
    return Math.max(0, busyUntilMs - nowMs);
  }

  async function waitUntilSent(port: number, byteCount: number): Promise<void> {
    while (getRateMbps() === 0) await waitForTimeout(OUTAGE_POLL_INTERVAL_MS);
    if (getRoute(getConditions(), port).isRateLimited) {
      await waitIfPositive(reserveCapacityMs(byteCount));
    }
  }

  return {
    createFlow: (port) => {
      let lastSend = Promise.resolve();
      let lastDelivery = Promise.resolve();
      return (byteCount, deliver) => {
        const { oneWayDelayMs } = getRoute(getConditions(), port);
        lastSend = lastSend.then(() => waitUntilSent(port, byteCount));
        const arrival = lastSend.then(() => waitIfPositive(oneWayDelayMs));
        lastDelivery = Promise.all([lastDelivery, arrival]).then(deliver);
        return lastSend;
      };
    },

    sendDatagram: (port, byteCount, deliver) => {
      const { dropsUdp, oneWayDelayMs } = getRoute(getConditions(), port);
      const isQueueFull = busyUntilMs - performance.now() > UDP_QUEUE_MS;
      const isLost = Math.random() * 100 < getConditions().udpLossPercent;
      if (dropsUdp || isLost || isQueueFull || getRateMbps() === 0) return;
      setTimeout(deliver, reserveCapacityMs(byteCount) + oneWayDelayMs);
    },
  };
}

export function createShapedLink(getConditions: () => LinkConditions): ShapedLink {
  return {
    getConditions,
    downlink: createLinkShaper(getConditions, 'downMbps'),
    uplink: createLinkShaper(getConditions, 'upMbps'),
  };
}
