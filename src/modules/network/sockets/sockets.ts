// Payloads are padded base64, as the native modules deliver them. Decoding every byte in
// JavaScript would limit a test to about 25 Mbit/s, so callers decode only what they read.
import type { Clock } from '@/lib/utils/clock';

export type Endpoint = { host: string; port: number };

/** iOS reports `localNetworkDenied` until the user has accepted its Local Network prompt. */
export type ConnectFailure =
  'refused' | 'unknownHost' | 'unreachable' | 'timeout' | 'localNetworkDenied';

/** No handler is called synchronously, or after `onConnectFailure`, `onClose` or `close`. */
export type TcpHandlers = {
  onConnect: (remoteAddress: string) => void;
  onConnectFailure: (failure: ConnectFailure) => void;
  onData: (base64: string) => void;
  /** The peer closed or a write failed. Android reports a reset only on the next write. */
  onClose: () => void;
};

/** Every method does nothing once the socket has closed. */
export type TcpSocket = {
  /** `onWritten` means that the kernel accepted the bytes, not that the peer received them. */
  write: (base64: string, onWritten?: () => void) => void;
  pause: () => void;
  resume: () => void;
  close: () => void;
};

/** `arrivalTimeMs` is the Unix time at which native code received the datagram. */
export type DatagramHandler = (base64: string, arrivalTimeMs: number) => void;

export type UdpSocket = {
  /**
   * Android also calls `onSent` when the datagram could not be sent. iOS does not: it closes the
   * socket, as after overfilling the link, and later datagrams leave from another port.
   */
  send: (base64: string, onSent?: () => void) => void;
  close: () => void;
};

export type Sockets = {
  openTcpSocket: (endpoint: Endpoint, timeoutMs: number, handlers: TcpHandlers) => TcpSocket;
  /** `peer.host` is an IP address. Resolves null when no local port can be bound. */
  openUdpSocket: (peer: Endpoint, onDatagram: DatagramHandler) => Promise<UdpSocket | null>;
};

export type SocketDependencies = { sockets: Sockets; clock: Clock };
