import { systemClock } from '@/lib/utils/clock';
import { encodeBytes, STATES } from '@/modules/network/iperf3/protocol';
import type { Sockets, TcpSocket } from '@/modules/network/sockets/sockets';
import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { createSpeedTestHarness } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

const DOWNLOAD = { direction: 'download', durationS: 5 } as const;

/** The app's timers fire `lagMs` late, as when they queue behind data events. */
function createLaggingHarness(lagMs: number) {
  const harness = createSpeedTestHarness();
  harness.dependencies.clock = {
    ...systemClock,
    startTimeout: (callback, delayMs) => systemClock.startTimeout(callback, delayMs + lagMs),
  };
  return harness;
}

function overrideTcpSockets(
  { sockets }: ReturnType<typeof createSpeedTestHarness>,
  createOverrides: (socket: TcpSocket) => Partial<TcpSocket>,
) {
  const { openTcpSocket } = sockets;
  sockets.openTcpSocket = (...parameters) => {
    const socket = openTcpSocket(...parameters);
    return { ...socket, ...createOverrides(socket) };
  };
}

function delayUdpSendCallbacks(sockets: Sockets, delayMs: number) {
  const { openUdpSocket } = sockets;
  sockets.openUdpSocket = async (...parameters) => {
    const socket = (await openUdpSocket(...parameters))!;
    return {
      ...socket,
      send: (base64, onSent = () => {}) => socket.send(base64, () => setTimeout(onSent, delayMs)),
    };
  };
}

describe('a TCP download on a saturated thread', () => {
  it('is limited by the device', async () => {
    const { result } = await createLaggingHarness(400).runTest(DOWNLOAD);
    expect(result.download?.limitedBy).toBe('device');
  });

  it('has no loaded latency, which would be the delay of the phone', async () => {
    const harness = createLaggingHarness(400);
    addFakeRouter(harness.dependencies, { rttMs: 3 });
    const { result } = await harness.runTest(DOWNLOAD);
    expect(result.download).toMatchObject({ loadedLatencyMs: null, loadedRouterRttMs: null });
  });

  it('pauses its stream and resumes it', async () => {
    const harness = createLaggingHarness(400);
    const calls: string[] = [];
    overrideTcpSockets(harness, () => ({
      pause: () => calls.push('pause'),
      resume: () => calls.push('resume'),
    }));
    await harness.runTest({ ...DOWNLOAD, streamCount: 1 });
    expect(calls.slice(0, 3)).toEqual(['pause', 'resume', 'pause']);
  });

  it('keeps its speed when the results time out while data is still arriving', async () => {
    const harness = createLaggingHarness(400);
    overrideTcpSockets(harness, (socket) => ({
      write: (base64) => {
        const isDownload = harness.server.tests.at(-1)?.parameters.reverse;
        if (!isDownload || base64 !== encodeBytes([STATES.TEST_END])) socket.write(base64);
      },
    }));
    expect((await harness.runTest(DOWNLOAD)).result.downMbps).toBeCloseTo(100, -1);
  });

  it('has no speed when the link disappears before the end', async () => {
    const { runTest, sockets } = createLaggingHarness(400);
    const report = await runTest(DOWNLOAD, {
      onProgress: ({ points = [] }) => points.length === 8 && sockets.setLinkUp(false),
    });
    expect(report).toMatchObject({ failureReason: 'connectionLost', result: { downMbps: null } });
  });

  it('ends on time', async () => {
    const { bytesUsed } = await createLaggingHarness(2000).runTest(DOWNLOAD);
    expect(bytesUsed / 12_500_000).toBeCloseTo(5, 1);
  });
});

describe('the device limit', () => {
  it('is not reported for timers that are two frames late', async () => {
    const { result } = await createLaggingHarness(34).runTest(DOWNLOAD);
    expect(result.download?.limitedBy).toBeNull();
  });

  it('is reported for a TCP upload that spends its time writing', async () => {
    const harness = createSpeedTestHarness();
    // The fake server's clock does not include `writingMs`, so its time would be impossible.
    harness.behavior.reportsEndTime = false;
    let writingMs = 0;
    const getMonotonicTimeMs = () => performance.now() + writingMs;
    harness.dependencies.clock = { ...systemClock, getMonotonicTimeMs };
    overrideTcpSockets(harness, (socket) => ({
      write: (...parameters) => {
        writingMs += 18;
        socket.write(...parameters);
      },
    }));
    const { result } = await harness.runTest({ direction: 'upload' });
    expect(result.upload?.limitedBy).toBe('device');
  });

  it('ends a UDP download early once its events are a second behind', async () => {
    const { dependencies, runTest } = createSpeedTestHarness();
    let backlogMs = 0;
    dependencies.clock = { ...systemClock, getWallTimeMs: () => Date.now() + backlogMs };
    setTimeout(() => (backlogMs = 1500), 3000);
    expect(
      await runTest({ ...DOWNLOAD, mode: 'udp', udpTargetMbps: 2, durationS: 60 }),
    ).toMatchObject({
      elapsedMs: expect.closeTo(3000, -3),
      result: {
        downMbps: expect.closeTo(2, 1),
        download: { limitedBy: 'device', udpEarlyEndMs: expect.closeTo(2500, -3) },
      },
    });
  });

  it('ends a UDP upload early once its sends have been blocked for 3 s', async () => {
    const { sockets, runTest } = createSpeedTestHarness();
    delayUdpSendCallbacks(sockets, 60_000);
    const { result } = await runTest({ mode: 'udp', direction: 'upload', udpTargetMbps: 10 });
    expect(result.upload?.udpEarlyEndMs).toBeCloseTo(3000, -3);
  });

  it('is reported for a UDP upload that cannot send at its target', async () => {
    const { sockets, runTest } = createSpeedTestHarness();
    delayUdpSendCallbacks(sockets, 500);
    const { result } = await runTest({ mode: 'udp', direction: 'upload', udpTargetMbps: 10 });
    expect(result.upload?.limitedBy).toBe('device');
  });
});
