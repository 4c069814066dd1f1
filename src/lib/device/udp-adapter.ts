import { systemClock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { Sockets, UdpSocket } from '@/modules/network/sockets/sockets';

import type { NativeUdp } from './native-socket-modules';

const ANY_PORT = 0;

/** A null address binds both IP versions. iOS would parse any other address as IPv4. */
const ANY_ADDRESS = null;

const DRAIN_INTERVAL_MS = 100;

/** A server that missed the end of its test stops sending only when the port closes. */
const MAX_DRAIN_INTERVAL_COUNT = 20;

function ignoreResult(): void {}

/**
 * Create one adapter for each native module, because the adapter assigns the socket ids.
 *
 * Both modules search an unsynchronized table of all sockets for each datagram. During a `close`,
 * iOS can throw there, and Android can pick another socket. So sockets close one at a time, once
 * datagrams have stopped on all of them, and none is created meanwhile.
 */
export function createUdpAdapter({ module, events }: NativeUdp): Pick<Sockets, 'openUdpSocket'> {
  const pendingCloses: (() => Promise<unknown>)[] = [];
  let closing = Promise.resolve();
  let hasReceivedDatagram = false;
  let nextSocketId = 0;

  async function waitUntilDrained(): Promise<void> {
    for (let index = 0; hasReceivedDatagram && index < MAX_DRAIN_INTERVAL_COUNT; index += 1) {
      hasReceivedDatagram = false;
      await waitForDelay(systemClock, DRAIN_INTERVAL_MS);
    }
  }

  async function runPendingCloses(): Promise<void> {
    if (hasReceivedDatagram) await waitUntilDrained();
    while (pendingCloses[0] !== undefined) {
      await pendingCloses[0]();
      pendingCloses.shift();
    }
  }

  return {
    openUdpSocket: async (peer, onDatagram) => {
      await closing;
      const id = nextSocketId++;
      let isClosed = false;
      const subscription = events.addListener(`udp-${id}-data`, ({ data, port, ts }) => {
        hasReceivedDatagram = true;
        if (!isClosed && port === peer.port) onDatagram(data, Number(ts));
      });

      const socket: UdpSocket = {
        send: (base64, onSent = ignoreResult) => {
          if (!isClosed) module.send(id, base64, peer.port, peer.host, onSent);
        },
        close: () => {
          if (isClosed) return;
          isClosed = true;
          pendingCloses.push(() => {
            subscription.remove();
            return new Promise((resolve) => module.close(id, resolve));
          });
          if (pendingCloses.length === 1) closing = runPendingCloses();
        },
      };

      module.createSocket(id, { type: peer.host.includes(':') ? 'udp6' : 'udp4' });
      const bindError = await new Promise((resolve) =>
        module.bind(id, ANY_PORT, ANY_ADDRESS, {}, resolve),
      );
      if (!bindError) return socket;
      socket.close();
      return null;
    },
  };
}
