import { getDecodedByteCount } from '@/lib/utils/base64';

import type { Sockets } from './sockets';

export type MeteredSockets = Sockets & { getByteCount: () => number };

/** Counts every payload byte that `sockets` sends or receives. Packet headers are not visible. */
export function createMeteredSockets(sockets: Sockets): MeteredSockets {
  let byteCount = 0;

  return {
    getByteCount: () => byteCount,

    openTcpSocket: (endpoint, timeoutMs, handlers) => {
      const socket = sockets.openTcpSocket(endpoint, timeoutMs, {
        ...handlers,
        onData: (base64) => {
          byteCount += getDecodedByteCount(base64);
          handlers.onData(base64);
        },
      });
      return {
        ...socket,
        write: (base64, onWritten) =>
          socket.write(base64, () => {
            byteCount += getDecodedByteCount(base64);
            onWritten?.();
          }),
      };
    },

    openUdpSocket: async (peer, onDatagram) => {
      const socket = await sockets.openUdpSocket(peer, (base64, arrivalTimeMs) => {
        byteCount += getDecodedByteCount(base64);
        onDatagram(base64, arrivalTimeMs);
      });
      if (socket === null) return null;
      return {
        ...socket,
        send: (base64, onSent) => {
          byteCount += getDecodedByteCount(base64);
          socket.send(base64, onSent);
        },
      };
    },
  };
}
