import type { Clock } from '@/lib/utils/clock';
import type {
  ConnectFailure,
  DatagramHandler,
  Endpoint,
  Sockets,
  TcpHandlers,
  TcpSocket,
  UdpSocket,
} from '@/modules/network/sockets/sockets';

/** The app's end of a connection or UDP socket, as a fake host sees it. */
export type FakeClient = { send: (base64: string) => void; close: () => void };

/** A fake host's end of a connection. It calls `acceptWrite` to let the app's write complete. */
export type FakeTcpPeer = {
  onData: (base64: string, acceptWrite: () => void) => void;
  onClose?: () => void;
};

export type FakeHost = {
  getRttMs: () => number;
  /** `timeout` never answers. */
  acceptTcp: (port: number, client: FakeClient) => FakeTcpPeer | ConnectFailure;
  receiveDatagram?: (base64: string, client: FakeClient) => void;
};

export type FakeSockets = Sockets & {
  clock: Clock;
  /** A connect to any other host is refused. */
  hostsByName: Map<string, FakeHost>;
  /** While the link is down, nothing arrives in either direction. */
  setLinkUp: (isLinkUp: boolean) => void;
  getOpenSocketCount: () => number;
};

/** A peer that accepts every write and never answers. */
export const SILENT_PEER: FakeTcpPeer = { onData: (_base64, acceptWrite) => acceptWrite() };

const REFUSING_HOST: FakeHost = { getRttMs: () => 0, acceptTcp: () => 'refused' };

/** An in-memory network on `clock`. The app's data arrives at once; answers take a round trip. */
export function createFakeSockets(clock: Clock): FakeSockets {
  const hostsByName = new Map<string, FakeHost>();
  const openSockets = new Set<TcpSocket | UdpSocket>();
  let isLinkUp = true;

  function deliverToApp(socket: TcpSocket | UdpSocket, delayMs: number, deliver: () => void): void {
    clock.startTimeout(() => {
      if (isLinkUp && openSockets.has(socket)) deliver();
    }, delayMs);
  }

  function openTcpSocket(endpoint: Endpoint, _timeoutMs: number, handlers: TcpHandlers): TcpSocket {
    const host = hostsByName.get(endpoint.host) ?? REFUSING_HOST;
    // Fixed for the connection, so that its data stays in order.
    const rttMs = host.getRttMs();
    let peer: FakeTcpPeer | null = null;

    const socket: TcpSocket = {
      write: (base64, onWritten = () => {}) => {
        if (!isLinkUp || !openSockets.has(socket)) return;
        peer?.onData(base64, () => void Promise.resolve().then(onWritten));
      },
      pause: () => {},
      resume: () => {},
      close: () => {
        if (openSockets.delete(socket) && isLinkUp) peer?.onClose?.();
      },
    };
    const client: FakeClient = {
      send: (base64) => deliverToApp(socket, rttMs, () => handlers.onData(base64)),
      close: () =>
        deliverToApp(socket, rttMs, () => {
          socket.close();
          handlers.onClose();
        }),
    };

    openSockets.add(socket);
    deliverToApp(socket, rttMs, () => {
      const answer = host.acceptTcp(endpoint.port, client);
      if (typeof answer === 'object') {
        peer = answer;
        handlers.onConnect(endpoint.host);
      } else if (answer !== 'timeout') {
        socket.close();
        handlers.onConnectFailure(answer);
      }
    });
    return socket;
  }

  async function openUdpSocket(peer: Endpoint, onDatagram: DatagramHandler): Promise<UdpSocket> {
    const host = hostsByName.get(peer.host) ?? REFUSING_HOST;
    const socket: UdpSocket = {
      send: (base64, onSent) => {
        if (isLinkUp) host.receiveDatagram?.(base64, client);
        void Promise.resolve().then(onSent);
      },
      close: () => openSockets.delete(socket),
    };
    // Without delay, because a timer for each datagram would make fake-clock tests slow.
    const client: FakeClient = {
      send: (base64) => {
        if (isLinkUp && openSockets.has(socket)) onDatagram(base64, clock.getWallTimeMs());
      },
      close: () => {},
    };
    openSockets.add(socket);
    return socket;
  }

  return {
    clock,
    hostsByName,
    openTcpSocket,
    openUdpSocket,
    getOpenSocketCount: () => openSockets.size,
    setLinkUp: (nextIsLinkUp) => {
      isLinkUp = nextIsLinkUp;
    },
  };
}
