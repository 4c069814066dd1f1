import { addFakeTcpProxy } from '@dev/stand-ins/fake-tcp-proxy';
import { createSpeedTestHarness } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

function createProxiedHarness(rttMs: number) {
  const harness = createSpeedTestHarness();
  harness.behavior.rttMs = rttMs;
  addFakeTcpProxy(harness.sockets);
  return harness;
}

describe('a speed test through a proxy that answers handshakes', () => {
  it.each([30, 600])('measures the %d ms to the server', async (rttMs) => {
    const { result } = await createProxiedHarness(rttMs).runTest();
    expect(result.latencyMs).toBe(rttMs);
  });

  it('measures the delay that each transfer adds beyond the proxy', async () => {
    const { runTest, behavior } = createProxiedHarness(100);
    behavior.queueDelayMs = 300;
    expect((await runTest()).result).toMatchObject({
      download: { loadedLatencyMs: 400 },
      upload: { loadedLatencyMs: 400 },
    });
  });

  it('measures jitter beyond the proxy', async () => {
    const { runTest, sockets } = createProxiedHarness(100);
    let connectionCount = 0;
    sockets.hostsByName.get('iperf.test')!.getRttMs = () => (connectionCount++ % 2 ? 140 : 100);
    expect((await runTest()).result.jitterMs).toBeGreaterThanOrEqual(40);
  });

  it('leaves no socket open when it is cancelled while waiting for a reply', async () => {
    const { runTest, controller, sockets } = createProxiedHarness(600);
    setTimeout(() => controller.abort(), 4000);
    await runTest();
    expect(sockets.getOpenSocketCount()).toBe(0);
  });
});

describe('a speed test without a proxy', () => {
  it('keeps the handshake time when only the control connection is slow', async () => {
    const { runTest, sockets } = createSpeedTestHarness();
    sockets.hostsByName.get('iperf.test')!.getRttMs = jest
      .fn()
      .mockReturnValueOnce(220)
      .mockReturnValue(20);
    expect((await runTest()).result.latencyMs).toBe(20);
  });
});
