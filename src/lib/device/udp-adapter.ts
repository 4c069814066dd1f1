import type { Sockets, UdpSocket } from '@/modules/sockets/sockets';

import type { NativeUdp } from './native-socket-modules';

const ANY_PORT = 0;

/** A null address binds both IP versions. iOS would parse any other address as IPv4. */
const ANY_ADDRESS = null;

function ignoreResult(): void {}

/** Create one adapter for each native module, because the adapter assigns the socket ids. */
export function createUdpAdapter({ module, events }: NativeUdp): Pick<Sockets, 'openUdpSocket'> {
  const closingIds: number[] = [];
  let nextSocketId = 0;

  // One at a time, because Android would edit its unsynchronized socket table from two threads.
  function closeNextSocket(): void {
    const [id] = closingIds;
    if (id === undefined) return;
    module.close(id, () => {
      closingIds.shift();
      closeNextSocket();
    });
  }

  return {
    openUdpSocket: async (peer, onDatagram) => {
      const id = nextSocketId++;
      let isClosed = false;
      const subscription = events.addListener(`udp-${id}-data`, ({ data, port, ts }) => {
        if (port === peer.port) onDatagram(data, Number(ts));
      });

      const socket: UdpSocket = {
        send: (base64, onSent = ignoreResult) => {
          if (!isClosed) module.send(id, base64, peer.port, peer.host, onSent);
        },
        close: () => {
          if (isClosed) return;
          isClosed = true;
          subscription.remove();
          closingIds.push(id);
          if (closingIds.length === 1) closeNextSocket();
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
