import type {
  ConnectFailure,
  Endpoint,
  SocketDependencies,
  TcpHandlers,
  TcpSocket,
} from './sockets';

type ConnectOptions = Partial<Pick<TcpHandlers, 'onData' | 'onClose'>> & {
  timeoutMs: number;
  signal: AbortSignal;
};

type TcpConnection = { socket: TcpSocket; remoteAddress: string; elapsedMs: number };

type ConnectResult =
  | ({ status: 'connected' } & TcpConnection)
  | { status: ConnectFailure | 'aborted'; elapsedMs: number };

/** Never rejects. `timeoutMs` and `elapsedMs` include DNS. `signal` aborts only the connect. */
export function connectTcp(
  { sockets, clock }: SocketDependencies,
  endpoint: Endpoint,
  { timeoutMs, signal, onData = () => {}, onClose = () => {} }: ConnectOptions,
): Promise<ConnectResult> {
  if (signal.aborted) return Promise.resolve({ status: 'aborted', elapsedMs: 0 });

  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimeout(() => failConnect('timeout'), timeoutMs);
    signal.addEventListener('abort', abortConnect);

    const startMs = clock.getMonotonicTimeMs();
    const socket = sockets.openTcpSocket(endpoint, timeoutMs, {
      onConnect: (remoteAddress) =>
        resolve({ status: 'connected', socket, remoteAddress, elapsedMs: stopTiming() }),
      onConnectFailure: failConnect,
      onData,
      onClose,
    });

    function stopTiming(): number {
      const elapsedMs = clock.getMonotonicTimeMs() - startMs;
      cancelTimeout();
      signal.removeEventListener('abort', abortConnect);
      return elapsedMs;
    }

    function failConnect(status: ConnectFailure | 'aborted'): void {
      resolve({ status, elapsedMs: stopTiming() });
      socket.close();
    }

    function abortConnect(): void {
      failConnect('aborted');
    }
  });
}
