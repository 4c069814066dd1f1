import type { PortRange } from '@/modules/model/server';

import { LOOPBACK_HOST } from '../endpoints';

function createPortRange(first: number, last = first): PortRange {
  return { first, last };
}

/** The loopback servers that `npm run dev` starts, as the preview sees them through the relay. */
export const LINK_PORT_RANGES = {
  /** Real iperf3 servers, in order of rising latency. */
  working: [
    createPortRange(15201, 15203),
    createPortRange(15211),
    createPortRange(15221),
    createPortRange(15231),
  ],
  /** A real iperf3 server whose datagrams the relay drops. */
  udpBlocked: createPortRange(15241),
  busy: createPortRange(15251),
  notIperf3: createPortRange(15261),
  /** The relay never answers a connect. */
  unreachable: createPortRange(15271),
  /** Nothing listens. */
  refused: createPortRange(15281),
} as const;

/** Stands in for the router. Nothing needs to listen, because a refusal is a round trip too. */
export const GATEWAY_ENDPOINT = { host: LOOPBACK_HOST, port: 15291 };
