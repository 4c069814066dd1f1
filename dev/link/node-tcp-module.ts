import { connect, type Socket } from 'node:net';
import { setImmediate } from 'node:timers';

import type { NativeTcp, NativeTcpEvents } from '@/lib/device/native-socket-modules';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import type { TargetResolver } from './allowed-targets';
import { createNativeEventEmitter } from './native-event-emitter';

const THREAD_COUNT = 2;
const READ_BUFFER_BYTES = 16_384;

type Task = () => Promise<void> | void;

/** Like a fixed Java thread pool: tasks start in order, asynchronously, `threadCount` at a time. */
function createExecutor(threadCount: number): (task: Task) => void {
  const tasks: Task[] = [];
  let busyThreadCount = 0;

  async function runThread(): Promise<void> {
    busyThreadCount += 1;
    await Promise.resolve();
    while (tasks.length > 0) await tasks.shift()?.();
    busyThreadCount -= 1;
  }

  return (task) => {
    tasks.push(task);
    if (busyThreadCount < threadCount) void runThread();
  };
}

/**
 * `NativeModules.TcpSockets` on Node, with Android's restrictions: connects and destroys share two
 * threads, a call with a destroyed id throws, and a read error emits no event.
 */
export function createNodeTcpModule(resolveTarget: TargetResolver): NativeTcp {
  const events = createNativeEventEmitter<NativeTcpEvents>();
  const socketsById = new Map<number, Socket>();
  const execute = createExecutor(THREAD_COUNT);

  function getSocket(id: number): Socket {
    const socket = socketsById.get(id);
    if (socket === undefined) throw new Error(`No socket with id ${id}`);
    return socket;
  }

  function openSocket(id: number, endpoint: Endpoint): Socket {
    const buffer = Buffer.alloc(READ_BUFFER_BYTES);
    function emitData(byteCount: number): boolean {
      events.emit('data', { id, data: buffer.toString('base64', 0, byteCount) });
      return true;
    }
    const socket = connect({
      ...endpoint,
      allowHalfOpen: true,
      onread: { buffer, callback: emitData },
    });
    socket.on('end', () => events.emit('end', { id }));
    socket.on('error', () => {});
    socketsById.set(id, socket);
    return socket;
  }

  /** Resolves with null once connected, or with the suffix of Android's error message. */
  function waitForConnect(socket: Socket, timeoutMs: number): Promise<string | null> {
    return new Promise<string | null>((resolve) => {
      socket.setTimeout(timeoutMs, () => resolve(''));
      socket.once('connect', () => resolve(null));
      socket.once('error', ({ code }: NodeJS.ErrnoException) => resolve(`: ${code}`));
      socket.once('close', () => resolve(': Socket closed'));
    }).finally(() => socket.setTimeout(0));
  }

  async function connectSocket(id: number, target: Endpoint, timeoutMs: number): Promise<void> {
    const { host, port } = target;
    const address = resolveTarget(host);
    if (address === null) {
      return events.emit('error', { id, error: `Unable to resolve host "${host}": not loopback` });
    }
    const socket = openSocket(id, { host: address, port });
    const errorSuffix = await waitForConnect(socket, timeoutMs);
    if (errorSuffix === null) {
      return events.emit('connect', { id, connection: { remoteAddress: address } });
    }
    socket.destroy();
    const error = `failed to connect to /${address} (port ${port}) after ${timeoutMs}ms`;
    events.emit('error', { id, error: error + errorSuffix });
  }

  function destroySocket(id: number): void {
    socketsById.get(id)?.destroy();
    if (socketsById.delete(id)) events.emit('close', { id });
  }

  function reportWrite(id: number, msgId: number, error?: Error | null): void {
    events.emit('written', { id, msgId, err: error?.message ?? null });
    if (error) events.emit('error', { id, error: error.message });
  }

  return {
    events,
    module: {
      connect: (id, host, port, { connectTimeout }) =>
        execute(() => connectSocket(id, { host, port }, connectTimeout)),
      destroy: (id) => {
        if (socketsById.get(id)?.isPaused()) {
          throw new Error(`Destroying the paused socket with id ${id} leaks its reader thread`);
        }
        execute(() => destroySocket(id));
      },
      setNoDelay: (id, isEnabled) => getSocket(id).setNoDelay(isEnabled),
      pause: (id) => getSocket(id).pause(),
      resume: (id) => getSocket(id).resume(),
      // Node can complete a write without yielding to timers, which a native event never does.
      write: (id, base64, msgId) =>
        getSocket(id).write(base64, 'base64', (error) =>
          setImmediate(reportWrite, id, msgId, error),
        ),
    },
  };
}
