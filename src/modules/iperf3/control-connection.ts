import { toByteArray } from 'base64-js';

import { createDeferred, type Deferred } from '@/lib/utils/deferred';
import type { Endpoint, SocketDependencies } from '@/modules/sockets/sockets';
import { connectTcp } from '@/modules/sockets/tcp-connect';

import { type ControlMessage, createControlReader } from './control-reader';
import type { FailureScope } from './failure-scope';
import { Iperf3Error } from './iperf3-error';
import { encodeBytes, SILENCE_TIMEOUT_MS, STATES } from './protocol';
import type { ServerResults } from './server-results';

const SERVER_CLOSE_TIMEOUT_MS = 1000;

export type ControlConnection = {
  remoteAddress: string;
  send: (bytes: readonly number[]) => void;
  waitForState: (state: number) => Promise<void>;
  waitForResults: () => Promise<ServerResults>;
  /** Tells the server that the test is over, and gives it a second to close first. */
  close: () => Promise<void>;
};

/** Whatever goes wrong on the connection fails `scope`, which rejects the pending wait. */
export async function openControlConnection(
  dependencies: SocketDependencies,
  endpoint: Endpoint,
  scope: FailureScope,
): Promise<ControlConnection> {
  const readMessages = createControlReader();
  const receivedStates = new Set<number>();
  const arrivalsByState = new Map<number, Deferred<void>>();
  const results = createDeferred<ServerResults>();
  const serverClose = createDeferred();

  function getArrival(state: number): Deferred<void> {
    const arrival = arrivalsByState.get(state) ?? createDeferred();
    arrivalsByState.set(state, arrival);
    return arrival;
  }

  function handleMessage(message: ControlMessage): void {
    if (message.kind === 'failure') scope.reportFailure(message.reason);
    if (message.kind === 'results') results.resolve(message.results);
    if (message.kind === 'state') {
      receivedStates.add(message.state);
      getArrival(message.state).resolve();
    }
  }

  function handleClose(): void {
    serverClose.resolve();
    if (!receivedStates.has(STATES.PARAM_EXCHANGE)) scope.reportFailure('refused');
    // Servers up to 3.16 reject parameters by closing, without SERVER_ERROR.
    else if (!receivedStates.has(STATES.TEST_START)) scope.reportFailure('serverError');
    else if (!receivedStates.has(STATES.DISPLAY_RESULTS)) scope.reportFailure('connectionLost');
  }

  function waitForAnswer<Value>(answer: Promise<Value>): Promise<Value> {
    const failure = receivedStates.has(STATES.TEST_RUNNING) ? 'connectionLost' : 'timeout';
    return scope.waitWithTimeout(answer, SILENCE_TIMEOUT_MS, failure);
  }

  const connection = await connectTcp(dependencies, endpoint, {
    timeoutMs: SILENCE_TIMEOUT_MS,
    signal: scope.signal,
    onData: (base64) => readMessages(toByteArray(base64)).forEach(handleMessage),
    onClose: handleClose,
  });
  if (connection.status !== 'connected') {
    scope.reportFailure(connection.status);
    throw new Iperf3Error(connection.status);
  }
  const { socket, remoteAddress } = connection;

  return {
    remoteAddress,
    send: (bytes) => socket.write(encodeBytes(bytes)),
    waitForState: (state) => waitForAnswer(getArrival(state).promise),
    waitForResults: () => waitForAnswer(results.promise),
    close: async () => {
      // A peer that is not iperf3 could flood the connection during the wait.
      if (receivedStates.has(STATES.PARAM_EXCHANGE) && scope.getFailure() !== 'protocolError') {
        const isComplete = receivedStates.has(STATES.DISPLAY_RESULTS);
        socket.write(encodeBytes([isComplete ? STATES.IPERF_DONE : STATES.CLIENT_TERMINATE]));
        const { startTimeout } = dependencies.clock;
        const cancelTimeout = startTimeout(serverClose.resolve, SERVER_CLOSE_TIMEOUT_MS);
        await serverClose.promise;
        cancelTimeout();
      }
      socket.close();
    },
  };
}
