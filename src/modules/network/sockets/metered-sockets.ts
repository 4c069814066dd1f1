import { getDecodedByteCount } from '@/lib/utils/base64';

import type { Sockets } from './sockets';

const MEGABYTE = 1_000_000;

type MeteredSockets = Sockets & { getByteCount: () => number };

/**
 * Counts every payload byte that `sockets` sends or receives. Packet headers are not visible.
 * `onMegabyte` is called from socket events, so it keeps pace even when timers are delayed.
 */
export function createMeteredSockets(sockets: Sockets, onMegabyte?: () => void): MeteredSockets {
  let byteCount = 0;
  let notifiedByteCount = 0;

  function countBytes(base64: string): void {
    byteCount += getDecodedByteCount(base64);
    if (byteCount - notifiedByteCount < MEGABYTE) return;
    notifiedByteCount = byteCount;
    onMegabyte?.();
  }

  return {
    getByteCount: () => byteCount,

    openTcpSocket: (endpoint, timeoutMs, handlers) => {
      const socket = sockets.openTcpSocket(endpoint, timeoutMs, {
        ...handlers,
        onData: (base64) => {
          countBytes(base64);
          handlers.onData(base64);
        },
      });
      return {
        ...socket,
        write: (base64, onWritten) =>
          socket.write(base64, () => {
            countBytes(base64);
            onWritten?.();
          }),
      };
    },

    openUdpSocket: async (peer, onDatagram) => {
      const socket = await sockets.openUdpSocket(peer, (base64, arrivalTimeMs) => {
        countBytes(base64);
        onDatagram(base64, arrivalTimeMs);
      });
      if (socket === null) return null;
      return {
        ...socket,
        send: (base64, onSent) => {
          countBytes(base64);
          socket.send(base64, onSent);
        },
      };
    },
  };
}
