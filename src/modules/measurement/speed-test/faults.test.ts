import { encodeBytes, frameJson, STATES } from '@/modules/network/iperf3/protocol';
import { SILENT_PEER } from '@dev/stand-ins/fake-sockets';
import { createSpeedTestHarness, TEST_SERVER } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

const NO_SPEEDS = { downMbps: null, upMbps: null };

describe('a busy server', () => {
  it('is tested on the next port in its range', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.busyPorts = [5201];
    expect(await runTest()).toMatchObject({ failureReason: null, result: { serverPort: 5202 } });
  });

  it('fails as busy, without speeds, when every port is busy', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.busyPorts = [5201, 5202, 5203];
    expect(await runTest()).toMatchObject({ failureReason: 'busy', result: NO_SPEEDS });
  });

  it("is waited for while the end of the app's own previous test is delayed", async () => {
    const { runTest, sockets } = createSpeedTestHarness();
    const { openTcpSocket } = sockets;
    sockets.openTcpSocket = (...parameters) => {
      const socket = openTcpSocket(...parameters);
      return {
        ...socket,
        write: (base64, onWritten) => {
          if (base64 !== encodeBytes([STATES.IPERF_DONE])) socket.write(base64, onWritten);
        },
        close: () => setTimeout(socket.close, 3000),
      };
    };
    const server = { ...TEST_SERVER, portRange: { first: 5201, last: 5201 } };
    expect((await runTest({}, { server })).failureReason).toBeNull();
  });

  it('moves to another port when its port is taken between the directions', async () => {
    const { runTest, behavior, server } = createSpeedTestHarness();
    setTimeout(() => (behavior.busyPorts = [5201]), 3000);
    await runTest();
    expect(server.tests.map(({ port }) => port)).toEqual([5201, 5201, 5202]);
  });
});

describe('a server that cannot be reached', () => {
  it.each(['refused', 'unknownHost', 'unreachable'] as const)(
    'fails as %s within 2 s',
    async (failure) => {
      const { runTest, behavior } = createSpeedTestHarness();
      behavior.interceptConnect = () => failure;
      const report = await runTest();
      expect(report).toMatchObject({ failureReason: failure, result: NO_SPEEDS });
      expect(report.elapsedMs).toBeLessThan(2000);
    },
  );

  it.each([
    ['never answers the connect', 'timeout' as const],
    ['accepts the connect and stays silent', SILENT_PEER],
  ])('times out after 10 s when it %s', async (_description, answer) => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptConnect = () => answer;
    expect(await runTest()).toMatchObject({
      failureReason: 'timeout',
      elapsedMs: expect.closeTo(10_000, -3),
    });
  });

  it('is retried while the Local Network prompt is open', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptConnect = () => 'localNetworkDenied';
    setTimeout(() => delete behavior.interceptConnect, 6000);
    expect((await runTest()).failureReason).toBeNull();
  });

  it('fails as unreachable when the Local Network prompt is declined', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptConnect = () => 'localNetworkDenied';
    expect((await runTest()).failureReason).toBe('unreachable');
  });
});

describe('a peer that breaks the protocol', () => {
  it('fails at once when it is not iperf3', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptConnect = (client) => {
      client.send(btoa('SSH-2.0-OpenSSH_9.2\r\n'));
      return SILENT_PEER;
    };
    expect(await runTest()).toMatchObject({ failureReason: 'protocolError', elapsedMs: 50 });
  });

  it.each([
    ['malformed', frameJson({ streams: 'none' })],
    ['oversized', [0x7f, 0xff, 0xff, 0xff]],
  ])('fails at once when its results are %s', async (_description, bytes) => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptState = (state, control) => {
      if (state === STATES.EXCHANGE_RESULTS) control.send(encodeBytes([state, ...bytes]));
      return state === STATES.EXCHANGE_RESULTS;
    };
    const { failureReason, elapsedMs } = await runTest();
    expect(failureReason).toBe('protocolError');
    expect(elapsedMs).toBeLessThan(500);
  });
});

describe('a server with impossible results', () => {
  it.each([
    ['tcp', 'upload', 'more bytes than were sent', { bytes: 1_400_000_000 }],
    ['tcp', 'upload', 'a time of 0', { end_time: 0 }],
    ['tcp', 'upload', 'a time of 2 ms', { end_time: 0.002 }],
    ['tcp', 'upload', 'a time of an hour', { end_time: 3600 }],
    ['udp', 'upload', 'more bytes than were sent', { bytes: 1_400_000_000 }],
    ['udp', 'upload', 'more datagrams than were sent', { packets: 1_000_000 }],
    ['udp', 'download', 'far more bytes than the target allows', { bytes: 1_400_000_000 }],
  ] as const)(
    'fails a %s %s as a protocol error for %s',
    async (mode, direction, _claim, overrides) => {
      const { runTest, behavior } = createSpeedTestHarness();
      setTimeout(() => (behavior.streamResultOverrides = overrides), 2000);
      expect(await runTest({ mode, direction, durationS: 5, udpTargetMbps: 1 })).toMatchObject({
        failureReason: 'protocolError',
        result: NO_SPEEDS,
      });
    },
  );
});

describe('a server that rejects the parameters', () => {
  it('gets the requested duration when it rejects the extended one', async () => {
    const { runTest, behavior, server } = createSpeedTestHarness();
    behavior.rttMs = 600;
    behavior.interceptState = (state, control) => {
      const isRejected =
        state === STATES.CREATE_STREAMS && server.tests.at(-1).parameters.time > 20;
      if (isRejected) control.send(encodeBytes([STATES.SERVER_ERROR, 0, 0, 0, 37, 0, 0, 0, 0]));
      return isRejected;
    };
    expect(await runTest({ direction: 'download', durationS: 10 })).toMatchObject({
      failureReason: null,
      result: { download: { limitedBy: 'rampUp' } },
    });
    expect(server.tests.map(({ parameters }) => parameters.time).slice(-2)).toEqual([35, 10]);
  });

  it.each([
    ['by closing, as up to 3.16', []],
    ['with SERVER_ERROR, as from 3.17', [STATES.SERVER_ERROR, 0, 0, 0, 37, 0, 0, 0, 0]],
  ])('fails as a server error when it does so %s', async (_description, bytes) => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptState = (state, control) => {
      if (state !== STATES.CREATE_STREAMS) return false;
      control.send(encodeBytes(bytes));
      control.close();
      return true;
    };
    expect((await runTest()).failureReason).toBe('serverError');
  });
});

describe('a server that resets connections between the directions', () => {
  function createResettingHarness(resetMs: number, isResetReported: boolean) {
    const harness = createSpeedTestHarness();
    const { behavior, server } = harness;
    behavior.interceptState = (state) => {
      if (state !== STATES.DISPLAY_RESULTS || server.tests.length !== 2) return false;
      setTimeout(() => delete behavior.interceptConnect, resetMs);
      behavior.interceptConnect = (client) => {
        let remainingWriteCount = isResetReported ? 1 : 2;
        return { onData: () => --remainingWriteCount === 0 && client.close() };
      };
      return false;
    };
    return harness;
  }

  it('gets the upload retried after 300 ms of resets', async () => {
    const { result } = await createResettingHarness(300, true).runTest();
    expect(result.upMbps).toBeCloseTo(20, 1);
  });

  it('gets the upload retried on Android, which reports a reset only on the next write', async () => {
    const { result } = await createResettingHarness(300, false).runTest();
    expect(result.upMbps).toBeCloseTo(20, 1);
  });

  it('leaves the finished download in a failed test', async () => {
    expect(await createResettingHarness(60_000, true).runTest()).toMatchObject({
      failureReason: 'refused',
      result: { downMbps: expect.closeTo(100, 0), upMbps: null },
    });
  });
});

describe('an upload into a large socket buffer', () => {
  it('is 1.0 Mbit/s when the socket accepts 4,000,000 bytes and the server receives 1,250,000 in 10 s', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    Object.assign(behavior, { writeMbps: 3.2, upMbps: 1 });
    const { result } = await runTest({ direction: 'upload', durationS: 12 });
    expect(result.upMbps).toBeCloseTo(1, 3);
  });
});

describe.each([
  ['latency', 1, NO_SPEEDS],
  ['download', 2, NO_SPEEDS],
  ['upload', 3, { downMbps: expect.closeTo(100, 0), upMbps: null }],
])('in the %s phase', (_phase, sessionNumber, expectedSpeeds) => {
  const STATE_NAMES = ['CREATE_STREAMS', 'TEST_RUNNING', 'EXCHANGE_RESULTS'] as const;

  describe.each(['server', 'link'])('a %s that disappears', (subject) => {
    it.each(STATE_NAMES)('before %s leaves no socket and no invented speed', async (stateName) => {
      const { runTest, behavior, server, sockets } = createSpeedTestHarness();
      behavior.interceptState = (state, control) => {
        if (state !== STATES[stateName] || server.tests.length !== sessionNumber) return false;
        if (subject === 'server') control.close();
        else sockets.setLinkUp(false);
        return true;
      };
      const report = await runTest();
      expect(report).toMatchObject({ failureReason: expect.any(String), result: expectedSpeeds });
      expect(sockets.getOpenSocketCount()).toBe(0);
    });
  });
});

describe('a server that closes before its last state byte', () => {
  it('has completed each direction, because its results have arrived', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptState = (state, control) => {
      if (state === STATES.DISPLAY_RESULTS) control.close();
      return state === STATES.DISPLAY_RESULTS;
    };
    expect(await runTest()).toMatchObject({
      failureReason: null,
      result: { downMbps: expect.closeTo(100, 0), upMbps: expect.closeTo(20, 0) },
    });
  });
});

describe('a link that disappears during a long transfer', () => {
  it.each(['download', 'upload'] as const)(
    'ends the %s after 10 s of silence',
    async (direction) => {
      const { runTest, sockets } = createSpeedTestHarness();
      setTimeout(() => sockets.setLinkUp(false), 3000);
      const { failureReason, elapsedMs } = await runTest({ direction, durationS: 60 });
      expect(failureReason).toBe('connectionLost');
      expect(elapsedMs).toBeLessThan(15_000);
    },
  );
});

describe.each([0, 15, 35, 100, 3000, 5400, 8000])('a test cancelled after %d ms', (delayMs) => {
  async function cancelTest() {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.controller.abort(), delayMs);
    return { ...harness, report: await harness.runTest() };
  }

  it('frees the server and every socket within a second', async () => {
    const { report, server, sockets } = await cancelTest();
    expect(report.elapsedMs - delayMs).toBeLessThan(1000);
    expect([server.isBusy(), sockets.getOpenSocketCount()]).toEqual([false, 0]);
  });

  it('has no speeds', async () => {
    const { report } = await cancelTest();
    expect(report).toMatchObject({ failureReason: 'userCancelled', result: NO_SPEEDS });
  });
});
