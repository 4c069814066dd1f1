import type { FakeSockets } from './fake-sockets';

const HANDSHAKE_MS = 2;

/** Puts a proxy before every TCP host. It completes each handshake itself, and then relays data. */
export function addFakeTcpProxy(sockets: FakeSockets): void {
  const { clock, openTcpSocket } = sockets;

  sockets.openTcpSocket = (endpoint, timeoutMs, handlers) => {
    const cancelHandshake = clock.startTimeout(
      () => handlers.onConnect(endpoint.host),
      HANDSHAKE_MS,
    );
    const bufferedWrites: (() => void)[] = [];
    let isConnected = false;

    const upstream = openTcpSocket(endpoint, timeoutMs, {
      ...handlers,
      onConnect: () => {
        isConnected = true;
        for (const flushWrite of bufferedWrites) flushWrite();
      },
      onConnectFailure: handlers.onClose,
    });

    return {
      ...upstream,
      write: (base64, onWritten) => {
        if (isConnected) upstream.write(base64, onWritten);
        else bufferedWrites.push(() => upstream.write(base64, onWritten));
      },
      close: () => {
        cancelHandshake();
        upstream.close();
      },
    };
  };
}
