import { getDecodedByteCount } from '@/lib/utils/base64';
import type { Clock } from '@/lib/utils/clock';
import { createDeferred } from '@/lib/utils/deferred';
import type {
  DatagramHandler,
  Endpoint,
  SocketDependencies,
  TcpSocket,
  UdpSocket,
} from '@/modules/network/sockets/sockets';
import { connectTcp } from '@/modules/network/sockets/tcp-connect';

import { type ControlConnection, openControlConnection } from './control-connection';
import { createFailureScope, type FailureScope } from './failure-scope';
import { Iperf3Error } from './iperf3-error';
import {
  createClientResults,
  createCookie,
  encodeBytes,
  frameJson,
  LENGTH_PREFIX_BYTES,
  IDLE_TIMEOUT_MS,
  STATES,
  type TestParameters,
} from './protocol';
import { findImpossibleValue } from './results-validation';
import type { ServerResults } from './server-results';

const RESET_CHECK_DELAY_MS = 500;
const UDP_HANDSHAKE = [0x39, 0x38, 0x37, 0x36];
const UDP_HANDSHAKE_MARGIN_MS = 300;

/** One iperf3 test, in one direction, on a port that has accepted it. */
export type Session = {
  /** The server's IP address and port. */
  endpoint: Endpoint;
  /** Its signal also aborts when `close` is called. */
  scope: FailureScope;
  /** The shortest control exchange so far. Unlike a handshake, no proxy can answer it. */
  getRttMs: () => number;
  /** Resolves when the test is running. Download data can arrive before that. */
  openTcpStreams: (onData?: (base64: string) => void) => Promise<TcpSocket[]>;
  /** Like `openTcpStreams`. Calls `createHandler` once for each stream. */
  openUdpStreams: (createHandler?: () => DatagramHandler) => Promise<UdpSocket[]>;
  /**
   * Ends the test, and fails with `protocolError` if the results cannot be true. The streams stay
   * open, because closing one early can crash a 3.1 server.
   */
  exchangeResults: () => Promise<ServerResults>;
  /** Frees the server and closes every socket, whether or not the test finished. */
  close: () => Promise<void>;
  /** While this is false after `close`, the server may still be busy with this test. */
  hasServerClosed: () => boolean;
  /** Resolves when `close` has finished. Data can arrive until then. */
  closed: Promise<void>;
};

type SessionRequest = { endpoint: Endpoint; parameters: TestParameters; signal: AbortSignal };

/** Sends the cookie and the parameters. Resolves when the server asks for the streams. */
async function requestTest(
  clock: Clock,
  control: ControlConnection,
  cookie: number[],
  parameters: TestParameters,
): Promise<void> {
  const unsentBytes = frameJson(parameters);
  // Android reports a reset only on the next write, so a slow server gets the length unrequested.
  const cancelResetCheck = clock.startTimeout(
    () => control.send(unsentBytes.splice(0, LENGTH_PREFIX_BYTES)),
    RESET_CHECK_DELAY_MS,
  );
  await control.requestState(cookie, STATES.PARAM_EXCHANGE).finally(cancelResetCheck);
  await control.requestState(unsentBytes, STATES.CREATE_STREAMS);
}

/** Rejects with an Iperf3Error, leaving no socket open, unless the port accepts the test. */
export async function openSession(
  dependencies: SocketDependencies,
  { endpoint, parameters, signal }: SessionRequest,
): Promise<Session> {
  const scope = createFailureScope(dependencies.clock, endpoint, signal);
  const control = await openControlConnection(dependencies, endpoint, scope);
  const cookie = createCookie();
  const session = createSession(dependencies, {
    endpoint: { host: control.remoteAddress, port: endpoint.port },
    scope,
    control,
    cookie,
    parameters,
  });

  try {
    await requestTest(dependencies.clock, control, cookie, parameters);
    return session;
  } catch (error) {
    await session.close();
    throw error;
  }
}

type SessionParts = Pick<Session, 'endpoint' | 'scope'> & {
  control: ControlConnection;
  cookie: number[];
  parameters: TestParameters;
};

function createSession(
  dependencies: SocketDependencies,
  { endpoint, scope, control, cookie, parameters }: SessionParts,
): Session {
  const { clock } = dependencies;
  const openTimeMs = clock.getMonotonicTimeMs();
  const openSockets: (TcpSocket | UdpSocket)[] = [];
  const closure = createDeferred();
  let hasTestEnded = false;
  let hasUdpReply = false;
  let startTimeMs = openTimeMs;
  let sentByteCount = 0;

  function countSentBytes(send: UdpSocket['send']): UdpSocket['send'] {
    return (base64, onSent) => {
      sentByteCount += getDecodedByteCount(base64);
      send(base64, onSent);
    };
  }

  async function openTcpStream(onData?: (base64: string) => void): Promise<TcpSocket> {
    const connection = await connectTcp(dependencies, endpoint, {
      timeoutMs: IDLE_TIMEOUT_MS,
      signal: scope.signal,
      onData,
      onClose: () => {
        if (!hasTestEnded) scope.reportFailure('connectionLost', 'data stream closed');
      },
    });
    if (connection.status !== 'connected') {
      const cause = `stream connect ended with status=${connection.status}`;
      throw new Iperf3Error(scope.getFailure() ?? 'connectionLost', endpoint, cause);
    }
    const { socket } = connection;
    openSockets.push(socket);
    socket.write(encodeBytes(cookie));
    return { ...socket, write: countSentBytes(socket.write) };
  }

  async function openUdpStream(onDatagram?: DatagramHandler): Promise<UdpSocket> {
    const reply = createDeferred();
    let hasReply = false;
    // The reply's content is ignored, because it depends on the server's version and byte order.
    const socket = await dependencies.sockets.openUdpSocket(endpoint, (base64, arrivalTimeMs) => {
      if (hasReply) return onDatagram?.(base64, arrivalTimeMs);
      hasReply = true;
      reply.resolve();
    });
    if (socket === null) throw new Iperf3Error('udpBlocked', endpoint, 'UDP bind failed');
    openSockets.push(socket);
    // Never retransmitted: the server would count a duplicate as test data.
    socket.send(encodeBytes(UDP_HANDSHAKE));
    const timeoutMs = 2 * control.getRttMs() + UDP_HANDSHAKE_MARGIN_MS;
    await scope.waitWithTimeout(
      reply.promise,
      timeoutMs,
      hasUdpReply ? 'udpHandshakeLost' : 'udpBlocked',
    );
    hasUdpReply = true;
    return { ...socket, send: countSentBytes(socket.send) };
  }

  async function openStreams<Stream>(openStream: () => Promise<Stream>): Promise<Stream[]> {
    const streams: Stream[] = [];
    while (streams.length < parameters.parallel) streams.push(await openStream());
    startTimeMs = clock.getMonotonicTimeMs();
    return streams;
  }

  return {
    endpoint,
    scope,
    closed: closure.promise,
    getRttMs: control.getRttMs,
    hasServerClosed: control.hasServerClosed,

    openTcpStreams: async (onData) => {
      const streams = await openStreams(() => openTcpStream(onData));
      await control.waitForState(STATES.TEST_RUNNING);
      startTimeMs = clock.getMonotonicTimeMs();
      return streams;
    },

    // The test starts with the last handshake reply. On servers such as 3.9, Nagle's algorithm delays
    // TEST_RUNNING, and a download that overfills the link can then drop it indefinitely.
    openUdpStreams: (createHandler) => openStreams(() => openUdpStream(createHandler?.())),

    exchangeResults: async () => {
      hasTestEnded = true;
      const transferMs = clock.getMonotonicTimeMs() - startTimeMs;
      await control.requestState([STATES.TEST_END], STATES.EXCHANGE_RESULTS);
      const results = await control.requestResults(
        frameJson(createClientResults(parameters.parallel)),
      );
      const sessionMs = clock.getMonotonicTimeMs() - openTimeMs;
      const cause = findImpossibleValue(results, {
        parameters,
        sentByteCount,
        transferMs,
        sessionMs,
      });
      if (cause !== null) throw new Iperf3Error('protocolError', endpoint, cause);
      return results;
    },

    close: async () => {
      scope.reportFailure('aborted');
      await control.close();
      for (const socket of openSockets) socket.close();
      closure.resolve();
    },
  };
}
