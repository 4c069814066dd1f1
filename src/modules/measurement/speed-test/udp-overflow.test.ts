import { addIosUdpSendQueue } from '@dev/stand-ins/ios-udp-send-queue';
import { createSpeedTestHarness } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

const UDP_UPLOAD = { mode: 'udp', direction: 'upload', durationS: 5 } as const;

function createIosHarness(rateMbps: number, capacityBytes = 64_000) {
  const harness = createSpeedTestHarness();
  harness.behavior.upMbps = rateMbps;
  addIosUdpSendQueue(harness.dependencies, { rateMbps, capacityBytes });
  return harness;
}

describe('a UDP upload on iOS, which closes an overfilled socket without calling back', () => {
  it.each([1.5, 12])('finds the rate of a %d Mbit/s link within 15%%', async (rateMbps) => {
    const { result } = await createIosHarness(rateMbps).runTest(UDP_UPLOAD);
    expect(Math.abs(result.upMbps! / rateMbps - 1)).toBeLessThan(0.15);
  });

  it('lowers a chosen target to what the link carries, and reports a lower bound', async () => {
    const options = { ...UDP_UPLOAD, durationS: 20, udpTargetMbps: 50 };
    expect((await createIosHarness(3).runTest(options)).result).toMatchObject({
      upMbps: expect.closeTo(3, 0),
      upload: { udpTargetMbps: expect.closeTo(3, 0), limitedBy: 'udpTarget' },
    });
  });

  it('fails without a speed when every target closes a socket', async () => {
    expect(await createIosHarness(3, 1000).runTest(UDP_UPLOAD)).toMatchObject({
      failureReason: 'connectionLost',
      result: { upMbps: null },
    });
  });

  // UdpSocketClient.m registers a callback only after it has queued the send.
  it('keeps its target when a delivered datagram misses its callback', async () => {
    const { sockets, runTest } = createSpeedTestHarness();
    const { openUdpSocket } = sockets;
    let sendCount = 0;
    sockets.openUdpSocket = async (...parameters) => {
      const socket = (await openUdpSocket(...parameters))!;
      return {
        ...socket,
        send: (base64, onSent) => socket.send(base64, ++sendCount === 50 ? undefined : onSent),
      };
    };
    const { result } = await runTest({ ...UDP_UPLOAD, udpTargetMbps: 1 });
    expect(result.upload?.udpTargetMbps).toBe(1);
  });
});
