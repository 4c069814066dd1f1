import { encodeBytes, STATES } from '@/modules/network/iperf3/protocol';
import { createSeededRandom } from '@dev/sample-data/seeded-random';
import type { FakeSockets } from '@dev/stand-ins/fake-sockets';
import { createSpeedTestHarness } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

function addRandomDownloadLoss(sockets: FakeSockets, lossRatio: number, seed: number) {
  const getRandom = createSeededRandom(seed);
  const { openUdpSocket } = sockets;
  sockets.openUdpSocket = (peer, onDatagram) =>
    openUdpSocket(peer, (...datagram) => getRandom() >= lossRatio && onDatagram(...datagram));
}

describe('UDP Auto with 24% random loss', () => {
  it.each([
    [25, 19, 1],
    [25, 19, 2],
    [3, 2.28, 3],
  ])('reads a %d Mbit/s link within 10%% of %d (seed %d)', async (downMbps, expectedMbps, seed) => {
    const { runTest, behavior, sockets } = createSpeedTestHarness();
    behavior.downMbps = downMbps;
    addRandomDownloadLoss(sockets, 0.24, seed);
    const { result } = await runTest({ mode: 'udp', direction: 'download', durationS: 5 });
    expect(Math.abs(result.downMbps! / expectedMbps - 1)).toBeLessThan(0.1);
  });
});

describe.each([
  ['download', 'downMbps'],
  ['upload', 'upMbps'],
] as const)('a UDP %s', (direction, speedKey) => {
  async function runOnLink(linkMbps: number, udpTargetMbps: number | null) {
    const { runTest, behavior, server } = createSpeedTestHarness();
    behavior[speedKey] = linkMbps;
    const { result, elapsedMs } = await runTest({
      mode: 'udp',
      durationS: 5,
      direction,
      udpTargetMbps,
    });
    return { ...result[direction], mbps: result[speedKey], elapsedMs, tests: server.tests };
  }

  it('reads 10 Mbit/s with 80% loss when 80% of 50 Mbit/s on 4 streams is dropped', async () => {
    expect(await runOnLink(10, 50)).toMatchObject({
      mbps: expect.closeTo(10, 0),
      udpLossRatio: expect.closeTo(0.8, 2),
      udpTargetMbps: 50,
      limitedBy: null,
    });
  });

  it('has no loss at half the delivered rate when the target caused the loss', async () => {
    expect((await runOnLink(1, 5)).udpHalfRateLossRatio).toBe(0);
  });

  it('has no loaded latency when most of the handshakes would be lost', async () => {
    expect((await runOnLink(1, 5)).loadedLatencyMs).toBeNull();
  });

  it('is limited by its target when the link delivers all of it', async () => {
    expect(await runOnLink(10, 2)).toMatchObject({
      mbps: expect.closeTo(2, 1),
      udpLossRatio: 0,
      limitedBy: 'udpTarget',
    });
  });

  it('finds the rate of the link when the target is Auto', async () => {
    expect(await runOnLink(8, null)).toMatchObject({
      mbps: expect.closeTo(8, 0),
      udpTargetMbps: expect.closeTo(8, 0),
      limitedBy: null,
    });
  });

  it('counts the search toward the duration', async () => {
    expect((await runOnLink(8, null)).elapsedMs).toBeLessThan(5700);
  });
});

describe('a UDP test', () => {
  it('still has random loss at half the delivered rate', async () => {
    const { runTest, sockets } = createSpeedTestHarness();
    addRandomDownloadLoss(sockets, 0.15, 1);
    const { result } = await runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 5 });
    expect(result.download?.udpHalfRateLossRatio).toBeCloseTo(0.15, 1);
  });

  it('divides the target among the streams', async () => {
    const { runTest, server } = createSpeedTestHarness();
    await runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 2, streamCount: 4 });
    expect(server.tests[1]?.parameters.bandwidth).toBe(500_000);
  });

  it('measures for 2 s even when the search has used most of the duration', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    Object.assign(behavior, { downMbps: 8, upMbps: 1 });
    const { series } = await runTest({ mode: 'udp', durationS: 5 });
    expect(series[0]?.points.at(-1)?.elapsedMs).toBe(2000);
  });

  it('does not mistake a 150 ms dropout in the search for the limit of the link', async () => {
    const { runTest, behavior, server } = createSpeedTestHarness();
    behavior.downMbps = 8;
    behavior.interceptState = (state) => {
      if (state === STATES.TEST_RUNNING && server.tests.length === 2) {
        setTimeout(() => (behavior.downMbps = 0), 200);
        setTimeout(() => (behavior.downMbps = 8), 350);
      }
      return false;
    };
    const { result } = await runTest({ mode: 'udp', direction: 'download', durationS: 5 });
    expect(result.downMbps).toBeCloseTo(8, 0);
  });

  it("does not mistake a shaper's initial burst for the download rate of the link", async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.interceptState = (state) => {
      if (state === STATES.TEST_RUNNING) {
        behavior.downMbps = 100;
        setTimeout(() => (behavior.downMbps = 8), 130);
      }
      return false;
    };
    const { result } = await runTest({ mode: 'udp', direction: 'download', durationS: 5 });
    expect(result.download?.udpTargetMbps).toBeCloseTo(8, 0);
  });

  it('lets a full queue drain before it ends an upload', async () => {
    const { runTest, behavior, sockets } = createSpeedTestHarness();
    const host = sockets.hostsByName.get('iperf.test')!;
    const { receiveDatagram } = host;
    let lastArrivalMs = 0;
    let endDelayMs = 0;
    host.receiveDatagram = (...parameters) => {
      lastArrivalMs = Date.now();
      receiveDatagram?.(...parameters);
    };
    behavior.interceptState = (state) => {
      if (state === STATES.EXCHANGE_RESULTS) endDelayMs = Date.now() - lastArrivalMs;
      return false;
    };
    await runTest({ mode: 'udp', direction: 'upload', durationS: 5, udpTargetMbps: 10 });
    expect(endDelayMs).toBeGreaterThanOrEqual(10);
  });

  it('completes when a download delays the start states until its end', async () => {
    const { runTest, behavior, server } = createSpeedTestHarness();
    const startStates: number[] = [STATES.TEST_START, STATES.TEST_RUNNING];
    behavior.interceptState = (state, control) => {
      if (server.tests.length < 2) return false;
      if (state === STATES.EXCHANGE_RESULTS) control.send(encodeBytes(startStates));
      return startStates.includes(state);
    };
    const report = await runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 1 });
    expect(report.failureReason).toBeNull();
  });

  it('keeps the last accepted target when the server limits the bitrate', async () => {
    const { runTest, behavior, server } = createSpeedTestHarness();
    behavior.interceptState = (state, control) => {
      const bandwidth = server.tests.at(-1)?.parameters.bandwidth ?? 0;
      const isStartState = state === STATES.TEST_START || state === STATES.TEST_RUNNING;
      const isRejected = isStartState && bandwidth > 2_000_000;
      if (isRejected) control.close();
      return isRejected;
    };
    const { result } = await runTest({ mode: 'udp', direction: 'download', durationS: 5 });
    expect(result.download).toMatchObject({ udpTargetMbps: 5, limitedBy: 'udpTarget' });
  });

  it.each([
    ['3.12 and later', [0x36, 0x37, 0x38, 0x39]],
    ['big-endian 3.12', [0x39, 0x38, 0x37, 0x36]],
    ['3.1 to 3.11', [0xb1, 0x68, 0xde, 0x3a]],
    ['big-endian 3.1', [0x3a, 0xde, 0x68, 0xb1]],
  ])('accepts the handshake reply of %s servers', async (_version, reply) => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.udpHandshakeReply = reply;
    const report = await runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 1 });
    expect(report.failureReason).toBeNull();
  });

  it('fails as udpBlocked within 10 s when no handshake is answered', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.udpHandshakeReply = null;
    const { failureReason, elapsedMs } = await runTest({ mode: 'udp' });
    expect(failureReason).toBe('udpBlocked');
    expect(elapsedMs).toBeLessThan(10_000);
  });

  it('fails as udpBlocked when the handshake passes but no data does', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.downMbps = 0;
    expect((await runTest({ mode: 'udp' })).failureReason).toBe('udpBlocked');
  });

  it('starts again after one lost handshake', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    const { udpHandshakeReply } = behavior;
    behavior.udpHandshakeReply = null;
    setTimeout(() => Object.assign(behavior, { udpHandshakeReply }), 1000);
    const report = await runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 1 });
    expect(report.failureReason).toBeNull();
  });

  function runWithLostSecondHandshakes(lossCount: number) {
    const { runTest, sockets } = createSpeedTestHarness();
    const { openUdpSocket } = sockets;
    let socketCount = 0;
    sockets.openUdpSocket = (endpoint, onDatagram) => {
      socketCount += 1;
      const isReplyLost = socketCount % 2 === 0 && socketCount <= 2 * lossCount;
      return openUdpSocket(endpoint, isReplyLost ? () => {} : onDatagram);
    };
    return runTest({ mode: 'udp', direction: 'download', udpTargetMbps: 1 });
  }

  it('completes on a link that loses a handshake in five consecutive attempts', async () => {
    expect((await runWithLostSecondHandshakes(5)).failureReason).toBeNull();
  });

  it('does not report UDP as blocked when some handshakes are answered', async () => {
    expect((await runWithLostSecondHandshakes(Infinity)).failureReason).toBe('connectionLost');
  });

  it.each([2000, 7000])(
    'leaves no socket open when the link fails after %d ms',
    async (delayMs) => {
      const { runTest, sockets } = createSpeedTestHarness();
      setTimeout(() => sockets.setLinkUp(false), delayMs);
      const { failureReason } = await runTest({ mode: 'udp', udpTargetMbps: 1 });
      expect([failureReason, sockets.getOpenSocketCount()]).toEqual(['connectionLost', 0]);
    },
  );
});
