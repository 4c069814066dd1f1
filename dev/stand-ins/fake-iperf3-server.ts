import { toByteArray } from 'base64-js';

import type { CancelTimeout, Clock } from '@/lib/utils/clock';
import type { ServerAddress } from '@/modules/network/iperf3/client';
import {
  encodeBytes,
  frameJson,
  LENGTH_PREFIX_BYTES,
  STATES,
  type TestParameters,
} from '@/modules/network/iperf3/protocol';
import type { ConnectFailure } from '@/modules/network/sockets/sockets';

import {
  createFakeTransfer,
  type FakeLinkRates,
  type FakeTransfer,
  STEP_MS,
} from './fake-iperf3-transfer';
import { type FakeClient, type FakeSockets, type FakeTcpPeer, SILENT_PEER } from './fake-sockets';

type FakeServerBehavior = FakeLinkRates & {
  rttMs: number;
  /** Added to `rttMs` while test data is moving. */
  queueDelayMs: number;
  busyPorts: number[];
  /** Null drops the handshake. */
  udpHandshakeReply: number[] | null;
  /** Servers before 3.2 report no `end_time`. */
  reportsEndTime: boolean;
  /** Replaces fields of each stream in the results. */
  streamResultOverrides?: object;
  /** Handles a new connection instead of the server, unless it returns undefined. */
  interceptConnect?: (client: FakeClient) => FakeTcpPeer | ConnectFailure | undefined;
  /** Called before the server sends `state`. Returning true suppresses the state. */
  interceptState?: (state: number, control: FakeClient) => boolean;
};

type FakeIperf3Server = {
  /** Changes apply at once. */
  behavior: FakeServerBehavior;
  /** Every test that a client has requested, oldest first. */
  tests: { port: number; parameters: TestParameters }[];
  isBusy: () => boolean;
};

type ServedTest = {
  control: FakeClient;
  parameters: TestParameters;
  transfer: FakeTransfer;
  elapsedMs: number;
  isDataMoving: boolean;
  cancelStep?: CancelTimeout;
};

const DEFAULT_BEHAVIOR: FakeServerBehavior = {
  downMbps: 100,
  upMbps: 20,
  writeMbps: null,
  rttMs: 10,
  queueDelayMs: 0,
  busyPorts: [],
  udpHandshakeReply: [0x36, 0x37, 0x38, 0x39],
  reportsEndTime: true,
};

function createResults(
  test: ServedTest,
  { reportsEndTime, streamResultOverrides }: FakeServerBehavior,
): object {
  const { transfer, elapsedMs } = test;
  return {
    streams: transfer.streams.map(({ byteCount, receiver: { statistics } }) => ({
      bytes: byteCount,
      packets: statistics.highestSequenceNumber,
      errors: statistics.lostCount,
      jitter: statistics.jitterMs / 1000,
      end_time: reportsEndTime ? elapsedMs / 1000 : undefined,
      ...streamResultOverrides,
    })),
  };
}

function scheduleStep(clock: Clock, test: ServedTest): void {
  test.cancelStep = clock.startTimeout(() => {
    test.elapsedMs += STEP_MS;
    test.transfer.advanceTransfer(test.elapsedMs);
    scheduleStep(clock, test);
  }, STEP_MS);
}

/**
 * A scripted iperf3 server for fake-clock tests and for faults that a real one cannot be made to
 * show. It serves one test at a time, and expects each client message in a write of its own,
 * or its length in one and its body in the next.
 */
export function addFakeIperf3Server(
  sockets: FakeSockets,
  { host, portRange }: ServerAddress,
): FakeIperf3Server {
  const behavior: FakeServerBehavior = { ...DEFAULT_BEHAVIOR, busyPorts: [] };
  const tests: FakeIperf3Server['tests'] = [];
  let activeTest: ServedTest | null = null;

  function sendState(control: FakeClient, state: number): void {
    if (!behavior.interceptState?.(state, control)) control.send(encodeBytes([state]));
  }

  function addStream(test: ServedTest, client: FakeClient): void {
    test.transfer.addStream(client);
    if (test.transfer.streams.length < test.parameters.parallel) return;
    sendState(test.control, STATES.TEST_START);
    sendState(test.control, STATES.TEST_RUNNING);
    test.isDataMoving = test.parameters.reverse === true;
    scheduleStep(sockets.clock, test);
  }

  function endTest(control: FakeClient): void {
    if (activeTest?.control !== control) return;
    activeTest.cancelStep?.();
    activeTest = null;
    control.close();
  }

  function handleControlMessage(port: number, control: FakeClient, message: Uint8Array): void {
    if (message.length === LENGTH_PREFIX_BYTES) return;
    const isJson = message.length > LENGTH_PREFIX_BYTES;
    if (isJson && activeTest === null) {
      const body = message[0] === 0 ? message.slice(LENGTH_PREFIX_BYTES) : message;
      const parameters = JSON.parse(new TextDecoder().decode(body));
      const transfer = createFakeTransfer(parameters, behavior);
      activeTest = { control, parameters, transfer, elapsedMs: 0, isDataMoving: false };
      tests.push({ port, parameters });
      sendState(control, STATES.CREATE_STREAMS);
    } else if (isJson && activeTest !== null) {
      control.send(encodeBytes(frameJson(createResults(activeTest, behavior))));
      sendState(control, STATES.DISPLAY_RESULTS);
    } else if (message[0] === STATES.TEST_END && activeTest !== null) {
      activeTest.cancelStep?.();
      activeTest.isDataMoving = false;
      sendState(control, STATES.EXCHANGE_RESULTS);
    } else {
      endTest(control);
    }
  }

  function acceptControl(port: number, control: FakeClient): FakeTcpPeer {
    let hasCookie = false;
    return {
      onData: (base64, acceptWrite) => {
        acceptWrite();
        if (hasCookie) return handleControlMessage(port, control, toByteArray(base64));
        hasCookie = true;
        sendState(control, STATES.PARAM_EXCHANGE);
        // A server probe ends its test in the same write as the cookie.
        if (toByteArray(base64).includes(STATES.IPERF_DONE)) control.close();
      },
      onClose: () => endTest(control),
    };
  }

  function acceptStream(test: ServedTest, client: FakeClient): FakeTcpPeer {
    addStream(test, client);
    return {
      onData: (base64, acceptWrite) => {
        if (base64.length > test.parameters.len) test.isDataMoving = true;
        test.transfer.receiveWrite(base64, acceptWrite);
      },
    };
  }

  function acceptTcp(port: number, client: FakeClient): FakeTcpPeer | ConnectFailure {
    if (port < portRange.first || port > portRange.last) return 'refused';
    if (activeTest === null && !behavior.busyPorts.includes(port)) {
      return acceptControl(port, client);
    }
    if (activeTest && activeTest.transfer.streams.length < activeTest.parameters.parallel) {
      return acceptStream(activeTest, client);
    }
    client.send(encodeBytes([STATES.ACCESS_DENIED]));
    client.close();
    return SILENT_PEER;
  }

  function receiveDatagram(base64: string, client: FakeClient): void {
    if (activeTest === null || behavior.udpHandshakeReply === null) return;
    const { transfer } = activeTest;
    const stream = transfer.streams.find((candidate) => candidate.client === client);
    if (stream) return transfer.receiveDatagram(base64, stream, sockets.clock.getWallTimeMs());
    client.send(encodeBytes(behavior.udpHandshakeReply));
    addStream(activeTest, client);
  }

  sockets.hostsByName.set(host, {
    getRttMs: () => behavior.rttMs + (activeTest?.isDataMoving ? behavior.queueDelayMs : 0),
    acceptTcp: (port, client) => behavior.interceptConnect?.(client) ?? acceptTcp(port, client),
    receiveDatagram,
  });
  return { behavior, tests, isBusy: () => activeTest !== null };
}
