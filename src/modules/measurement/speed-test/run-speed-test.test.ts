import { addFakeRouter } from '@dev/stand-ins/fake-gateway';
import { SILENT_PEER } from '@dev/stand-ins/fake-sockets';
import { createSpeedTestHarness } from '@tests/support/speed-test-harness';

jest.useFakeTimers();

describe('a TCP speed test', () => {
  it('measures both speeds and the latency of the link', async () => {
    const { result } = await createSpeedTestHarness().runTest();
    expect(result).toMatchObject({
      downMbps: expect.closeTo(100, 0),
      upMbps: expect.closeTo(20, 1),
      latencyMs: 10,
      jitterMs: 0,
    });
  });

  it('does not count the render of a progress update as latency', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    let renderingMs = 0;
    const getMonotonicTimeMs = () => performance.now() + renderingMs;
    dependencies.clock = { ...dependencies.clock, getMonotonicTimeMs };
    const onProgress = () => Promise.resolve().then(() => (renderingMs += 8));
    expect((await runTest({}, { onProgress })).result.latencyMs).toBe(10);
  });

  it('splits the duration between the directions', async () => {
    const { elapsedMs } = await createSpeedTestHarness().runTest({ durationS: 20 });
    expect(elapsedMs).toBeGreaterThan(20_000);
    expect(elapsedMs).toBeLessThan(21_000);
  });

  it('gives a single direction the whole duration', async () => {
    const { runTest, server } = createSpeedTestHarness();
    await runTest({ direction: 'download' });
    expect(server.tests[1]?.parameters).toMatchObject({ reverse: true, time: 10 });
  });

  it('leaves a skipped direction null', async () => {
    const { result } = await createSpeedTestHarness().runTest({ direction: 'upload' });
    expect(result).toMatchObject({ downMbps: null, download: null });
  });

  it('omits the reverse key from an upload, because servers ignore its value', async () => {
    const { runTest, server } = createSpeedTestHarness();
    await runTest({ direction: 'upload' });
    expect(server.tests[1]?.parameters).not.toHaveProperty('reverse');
  });

  it('times an upload itself for a 3.1 server, which reports no end_time', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.reportsEndTime = false;
    expect((await runTest()).result.upMbps).toBeCloseTo(20, 0);
  });

  it('counts the bytes of both directions', async () => {
    const { bytesUsed } = await createSpeedTestHarness().runTest();
    expect(bytesUsed / 1_000_000).toBeCloseTo(75, 0);
  });

  it('reports no limit when the network is the limit', async () => {
    const { result } = await createSpeedTestHarness().runTest();
    expect([result.download?.limitedBy, result.upload?.limitedBy]).toEqual([null, null]);
  });

  it('leaves no socket open', async () => {
    const { runTest, sockets } = createSpeedTestHarness();
    await runTest();
    expect(sockets.getOpenSocketCount()).toBe(0);
  });

  it('measures the latency that each transfer adds', async () => {
    const { runTest, behavior } = createSpeedTestHarness();
    behavior.queueDelayMs = 300;
    expect((await runTest()).result).toMatchObject({
      latencyMs: 10,
      download: { loadedLatencyMs: 310 },
      upload: { loadedLatencyMs: 310 },
    });
  });
});

describe('the router round trip', () => {
  it('is measured idle and under load on Wi-Fi', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    addFakeRouter(dependencies, { rttMs: 3 });
    expect((await runTest()).result).toMatchObject({
      routerRttMs: 3,
      download: { loadedRouterRttMs: 3 },
      upload: { loadedRouterRttMs: 3 },
    });
  });

  it('is not measured on cellular', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    addFakeRouter(dependencies, { rttMs: 3 });
    const { result } = await runTest({}, { networkType: 'cellular' });
    expect(result).toMatchObject({ routerRttMs: null, download: { loadedRouterRttMs: null } });
  });

  it('is null without a gateway', async () => {
    const report = await createSpeedTestHarness().runTest();
    expect(report).toMatchObject({ failureReason: null, result: { routerRttMs: null } });
  });

  it('counts a refusal as an answer', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    addFakeRouter(dependencies, { rttMs: 3 }).acceptTcp = () => 'refused';
    expect((await runTest()).result.routerRttMs).toBe(3);
  });

  it('uses the next port when the router ignores the first', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    const router = addFakeRouter(dependencies, { rttMs: 3 });
    router.acceptTcp = (port) => (port === 80 ? SILENT_PEER : 'timeout');
    dependencies.gatewayLocator.endpoints.push({ host: 'router.test', port: 80 });
    expect((await runTest()).result.routerRttMs).toBe(3);
  });

  it('does not prolong a test when the router never answers', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    addFakeRouter(dependencies, { rttMs: 3 }).acceptTcp = () => 'timeout';
    expect((await runTest()).elapsedMs).toBeLessThan(11_000);
  });

  it('is measured when the Local Network prompt is accepted during the test', async () => {
    const { runTest, dependencies } = createSpeedTestHarness();
    const router = addFakeRouter(dependencies, { rttMs: 3 });
    router.acceptTcp = () => 'localNetworkDenied';
    setTimeout(() => (router.acceptTcp = () => SILENT_PEER), 6000);
    expect((await runTest()).result.routerRttMs).toBe(3);
  });
});
