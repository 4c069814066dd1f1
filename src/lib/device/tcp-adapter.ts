import type {
  ConnectFailure,
  Sockets,
  TcpHandlers,
  TcpSocket,
} from '@/modules/network/sockets/sockets';

import type { NativeTcp } from './native-socket-modules';

/** Native errors have no code. The first match wins: Android ends every message with its timeout. */
const FAILURE_PATTERNS: [RegExp, ConnectFailure][] = [
  [/ECONNREFUSED|ECONNRESET|Connection (refused|reset)|disconnected before connect/, 'refused'],
  [/Unable to resolve host|nodename nor servname/, 'unknownHost'],
  [/E(HOST|NET)UNREACH/, 'unreachable'],
  [/timed out|after \d+ms$/, 'timeout'],
  [/^No route to host/, 'localNetworkDenied'],
];

type SocketEntry = {
  handlers: TcpHandlers;
  /** A socket is `abandoned` when it was closed with its connect still pending. */
  status: 'connecting' | 'abandoned' | 'open' | 'closed';
  hasPeerClosed: boolean;
  isPaused: boolean;
  writeCallbacksByMessageId: Map<number, () => void>;
};

function classifyConnectError(message: string): ConnectFailure {
  return FAILURE_PATTERNS.find(([pattern]) => pattern.test(message))?.[1] ?? 'unreachable';
}

/** Create one adapter for each native module, because the adapter assigns the socket ids. */
export function createTcpAdapter({ module, events }: NativeTcp): Pick<Sockets, 'openTcpSocket'> {
  const entriesById = new Map<number, SocketEntry>();
  let nextSocketId = 0;

  function destroySocket(id: number, entry: SocketEntry): void {
    entry.status = 'closed';
    entriesById.delete(id);
    // Android's reader thread never exits if its socket is destroyed while paused.
    if (entry.isPaused) module.resume(id);
    // Android keeps even a socket that failed to connect until it is destroyed.
    module.destroy(id);
  }

  function handleTermination(id: number, errorMessage = ''): void {
    const entry = entriesById.get(id);
    if (entry === undefined) return;
    const { status, handlers } = entry;
    destroySocket(id, entry);
    if (status === 'connecting') handlers.onConnectFailure(classifyConnectError(errorMessage));
    if (status === 'open') handlers.onClose();
  }

  events.addListener('connect', ({ id, connection }) => {
    const entry = entriesById.get(id);
    // Android ignores a destroy that overtakes its connect on the other thread.
    if (entry?.status === 'abandoned') destroySocket(id, entry);
    if (entry?.status !== 'connecting') return;
    entry.status = 'open';
    module.setNoDelay(id, true);
    entry.handlers.onConnect(connection.remoteAddress);
    if (entry.hasPeerClosed) handleTermination(id);
  });
  events.addListener('data', ({ id, data }) => {
    const entry = entriesById.get(id);
    if (entry !== undefined && entry.status !== 'abandoned') entry.handlers.onData(data);
  });
  events.addListener('written', ({ id, msgId, err }) => {
    if (err) return handleTermination(id);
    const callbacks = entriesById.get(id)?.writeCallbacksByMessageId;
    const onWritten = callbacks?.get(msgId);
    callbacks?.delete(msgId);
    onWritten?.();
  });
  events.addListener('end', ({ id }) => {
    const entry = entriesById.get(id);
    // Android starts reading before it reports the connect, so `data` and `end` can come first.
    if (entry?.status === 'connecting') entry.hasPeerClosed = true;
    else handleTermination(id);
  });
  events.addListener('close', ({ id }) => handleTermination(id));
  events.addListener('error', ({ id, error }) => handleTermination(id, error ?? ''));

  function createSocket(id: number, entry: SocketEntry): TcpSocket {
    let nextMessageId = 0;
    return {
      write: (base64, onWritten) => {
        if (entry.status !== 'open') return;
        const messageId = nextMessageId++;
        if (onWritten) entry.writeCallbacksByMessageId.set(messageId, onWritten);
        module.write(id, base64, messageId);
      },
      pause: () => {
        if (entry.status !== 'open') return;
        entry.isPaused = true;
        module.pause(id);
      },
      resume: () => {
        if (entry.status !== 'open') return;
        entry.isPaused = false;
        module.resume(id);
      },
      close: () => {
        if (entry.status === 'open') destroySocket(id, entry);
        if (entry.status !== 'connecting') return;
        entry.status = 'abandoned';
        module.destroy(id);
      },
    };
  }

  return {
    openTcpSocket: ({ host, port }, timeoutMs, handlers) => {
      const id = nextSocketId++;
      const entry: SocketEntry = {
        handlers,
        status: 'connecting',
        hasPeerClosed: false,
        isPaused: false,
        writeCallbacksByMessageId: new Map(),
      };
      entriesById.set(id, entry);
      // iOS truncates the timeout to whole seconds.
      module.connect(id, host, port, { connectTimeout: Math.ceil(timeoutMs / 1000) * 1000 });
      return createSocket(id, entry);
    },
  };
}
