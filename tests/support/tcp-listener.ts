import { once } from 'node:events';
import { type AddressInfo, createServer, type Socket } from 'node:net';

import { LOOPBACK_HOST } from '@dev/endpoints';

/** Listens on an ephemeral loopback port. `stop` also ends its connections. */
export async function startTcpListener(
  onConnection: (socket: Socket) => void = () => {},
  host = LOOPBACK_HOST,
) {
  const sockets: Socket[] = [];
  const listener = createServer((socket) => {
    sockets.push(socket.on('error', () => {}));
    onConnection(socket);
  });
  await once(listener.listen(0, host), 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    host,
    port,
    portRange: { first: port, last: port },
    stop: async () => {
      for (const socket of sockets) socket.destroy();
      await once(listener.close(), 'close');
    },
  };
}
