import { toByteArray } from 'base64-js';

import { createDeferred, type Deferred } from '@/lib/utils/deferred';
import type { Endpoint, SocketDependencies } from '@/modules/network/sockets/sockets';
import { connectTcp } from '@/modules/network/sockets/tcp-connect';

import { type ControlMessage, createControlReader } from './control-reader';
import type { FailureScope } from './failure-scope';
import { Iperf3Error, type Iperf3Failure } from './iperf3-error';
import { encodeBytes, IDLE_TIMEOUT_MS, STATES } from './protocol';
import type { ServerResults } from './server-results';

const SERVER_CLOSE_TIMEOUT_MS = 1000;

export type ControlConnection = {
  remoteAddress: string;
  send: (bytes: readonly number[]) => void;
  waitForState: (state: number) => Promise<void>;
  /** Sends `bytes` and waits for `state`, which is the server's answer to them. */
  requestState: (bytes: readonly number[], state: number) => Promise<void>;
  /** Sends the client's results and waits for the server's, which complete the test. */
  requestResults: (bytes: readonly number[]) => Promise<ServerResults>;
  /** The shortest time from a request to its answer. Infinity before the first answer. */
  getRttMs: () => number;
  hasServerClosed: () => boolean;
  /** Tells the server that the test is over, and gives it a second to close first. */
  close: () => Promise<void>;
};

/** Any connection error fails `scope`, which rejects the pending wait. */
export async function openControlConnection(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  scope: FailureScope,
): Promise<ControlConnection> {
  const { clock } = dependencies;
  const readMessages = createControlReader();
  const receivedStates = new Set<number>();
  const arrivalsByState = new Map<number, Deferred<void>>();
  const results = createDeferred<ServerResults>();
  const serverClose = createDeferred();
  let hasResults = false;
  let hasServerClosed = false;
  let rttMs = Infinity;

  function getArrival(state: number): Deferred<void> {
    const arrival = arrivalsByState.get(state) ?? createDeferred();
    arrivalsByState.set(state, arrival);
    return arrival;
  }

  function reportFailure(failure: Iperf3Failure, event: string): void {
    scope.reportFailure(failure, `${event} after states=[${[...receivedStates].join()}]`);
  }

  function handleMessage(message: ControlMessage): void {
    if (message.kind === 'failure') reportFailure(message.reason, 'unexpected message');
    if (message.kind === 'results') {
      hasResults = true;
      results.resolve(message.results);
    }
    if (message.kind === 'state') {
      receivedStates.add(message.state);
      getArrival(message.state).resolve();
    }
  }

  function getCloseFailure(): Iperf3Failure {
    if (!receivedStates.has(STATES.PARAM_EXCHANGE)) return 'refused';
    // Servers up to 3.16 reject parameters by closing, without SERVER_ERROR.
    return receivedStates.has(STATES.TEST_START) ? 'connectionLost' : 'serverError';
  }

  function handleClose(): void {
    hasServerClosed = true;
    serverClose.resolve();
    if (!hasResults) reportFailure(getCloseFailure(), 'control connection closed');
  }

  function waitForAnswer<Value>(answer: Promise<Value>): Promise<Value> {
    const failure = receivedStates.has(STATES.TEST_RUNNING) ? 'connectionLost' : 'timeout';
    return scope.waitWithTimeout(answer, IDLE_TIMEOUT_MS, failure);
  }

  const connection = await connectTcp(dependencies, endpoint, {
    timeoutMs: IDLE_TIMEOUT_MS,
    signal: scope.signal,
    onData: (base64) => readMessages(toByteArray(base64)).forEach(handleMessage),
    onClose: handleClose,
  });
  if (connection.status !== 'connected') {
    scope.reportFailure(connection.status);
    const cause = `control connect failed after elapsedMs=${connection.elapsedMs}`;
    throw new Iperf3Error(connection.status, endpoint, cause);
  }
  const { socket, remoteAddress } = connection;

  async function sendRequest<Value>(
    bytes: readonly number[],
    answer: Promise<Value>,
  ): Promise<Value> {
    const startMs = clock.getMonotonicTimeMs();
    socket.write(encodeBytes(bytes));
    const value = await waitForAnswer(answer);
    rttMs = Math.min(rttMs, clock.getMonotonicTimeMs() - startMs);
    return value;
  }

  return {
    remoteAddress,
    send: (bytes) => socket.write(encodeBytes(bytes)),
    waitForState: (state) => waitForAnswer(getArrival(state).promise),
    requestState: (bytes, state) => sendRequest(bytes, getArrival(state).promise),
    requestResults: (bytes) => sendRequest(bytes, results.promise),
    getRttMs: () => rttMs,
    hasServerClosed: () => hasServerClosed,
    close: async () => {
      // A peer that is not iperf3 could flood the connection during the wait.
      if (receivedStates.has(STATES.PARAM_EXCHANGE) && scope.getFailure() !== 'protocolError') {
        socket.write(encodeBytes([hasResults ? STATES.IPERF_DONE : STATES.CLIENT_TERMINATE]));
        const cancelTimeout = clock.startTimeout(serverClose.resolve, SERVER_CLOSE_TIMEOUT_MS);
        await serverClose.promise;
        cancelTimeout();
      }
      socket.close();
    },
  };
}
