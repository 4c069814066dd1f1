import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { systemClock } from '@/lib/utils/clock';
import { measureIdleLatency } from '@/modules/measurement/speed-test/idle-latency';
import {
  runSpeedTest,
  type SpeedTestRequest,
} from '@/modules/measurement/speed-test/run-speed-test';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { createIperf3Client, type ServerAddress } from '@/modules/network/iperf3/client';
import { probeServer } from '@/modules/network/iperf3/server-probe';
import { createLoopbackNetworkServices } from '@dev/link/loopback-services';
import { startIperf3Server } from '@tests/support/iperf3-server';
import { TEST_SERVER } from '@tests/support/speed-test-harness';
import { startTcpListener } from '@tests/support/tcp-listener';

const dependencies = { ...createLoopbackNetworkServices(), clock: systemClock };
const { signal } = new AbortController();

let server: ServerAddress & { stop: () => Promise<void> };
afterEach(() => server.stop());

// Shorter than the app allows, to keep the suite quick.
function runShortSpeedTest(
  options: Partial<SpeedTestOptions> = {},
  request: Partial<SpeedTestRequest> = {},
) {
  return runSpeedTest(dependencies, {
    server: { ...TEST_SERVER, ...server },
    options: { ...DEFAULT_SETTINGS.speedTestOptions, durationS: 3, ...options },
    networkType: 'other',
    signal,
    ...request,
  });
}

/** Calls `action` while another client has a session on the server. */
function runWhileBusy<Result>(action: () => Promise<Result>) {
  const client = createIperf3Client(dependencies, { server, signal });
  return client.runSession({ tcp: true, time: 30, parallel: 1, len: 4096 }, async (session) => {
    await session.openTcpStreams();
    return action();
  });
}

describe('a speed test against real iperf3', () => {
  it('completes over TCP and IPv6 on 8 streams, with a series for each direction', async () => {
    server = await startIperf3Server('::1');
    const { failureReason, series } = await runShortSpeedTest({ streamCount: 8, durationS: 4 });
    expect(failureReason).toBeNull();
    expect(series.map(({ direction }) => direction)).toEqual(['download', 'upload']);
  });

  it('completes over UDP and IPv6 on one stream', async () => {
    server = await startIperf3Server('::1');
    const details = { udpTargetMbps: 1, udpJitterMs: expect.any(Number) };
    expect(
      await runShortSpeedTest({ mode: 'udp', streamCount: 1, udpTargetMbps: 1 }),
    ).toMatchObject({
      failureReason: null,
      result: { download: details, upload: details },
    });
  });

  it('fails as busy while another client is testing', async () => {
    server = await startIperf3Server();
    expect((await runWhileBusy(runShortSpeedTest)).failureReason).toBe('busy');
  });

  it.each(['download', 'upload'] as const)(
    'leaves the server free for the next test when cancelled during the %s',
    async (direction) => {
      server = await startIperf3Server();
      const controller = new AbortController();
      await runShortSpeedTest(
        { direction, durationS: 30 },
        { signal: controller.signal, onProgress: ({ liveMbps }) => liveMbps && controller.abort() },
      );
      const client = createIperf3Client(dependencies, { server, signal });
      const { latencyMs } = await measureIdleLatency({ ...dependencies, client }, () => {});
      expect(latencyMs).toBeGreaterThan(0);
    },
  );

  it.each(['download', 'upload'] as const)(
    'fails without a speed when the server is killed during the %s',
    async (direction) => {
      server = await startIperf3Server();
      const report = await runShortSpeedTest(
        { direction, durationS: 30 },
        { onProgress: ({ liveMbps }) => liveMbps && server.stop() },
      );
      expect(report).toMatchObject({
        failureReason: 'connectionLost',
        result: { downMbps: null, upMbps: null },
      });
    },
  );

  it('fails as refused when the server has stopped', async () => {
    server = await startIperf3Server();
    await server.stop();
    expect((await runShortSpeedTest()).failureReason).toBe('refused');
  });
});

describe('a speed test against another peer', () => {
  it('fails as a protocol error on a web server', async () => {
    server = await startTcpListener((socket) => socket.write('HTTP/1.1 400 Bad Request\r\n\r\n'));
    expect((await runShortSpeedTest()).failureReason).toBe('protocolError');
  });

  it('detects a reset that the socket module does not report', async () => {
    server = await startTcpListener((socket) =>
      socket.once('data', () => socket.resetAndDestroy()),
    );
    expect((await runShortSpeedTest()).failureReason).toBe('refused');
  });
});

describe('probing real iperf3', () => {
  it('finds an idle server available by its host name', async () => {
    server = await startIperf3Server();
    const probe = await probeServer(dependencies, { ...server, host: 'localhost' }, signal);
    expect(probe.status).toBe('available');
  });

  it('finds a server busy while another client is testing', async () => {
    server = await startIperf3Server();
    const probe = await runWhileBusy(() => probeServer(dependencies, server, signal));
    expect(probe.status).toBe('busy');
  });
});

describe('measure:speed', () => {
  it('prints the result as one line of JSON', async () => {
    server = await startIperf3Server();
    const { stdout } = await promisify(execFile)('npm', [
      ...['run', '--silent', 'measure:speed', '--'],
      ...['--host', server.host, '--port', `${server.portRange.first}`],
      ...['--mode', 'udp', '--udp-target', '1', '--streams', '2', '--duration', '5'],
    ]);
    expect(
      stdout
        .trimEnd()
        .split('\n')
        .map((line) => JSON.parse(line)),
    ).toMatchObject([
      { status: 'completed', failureReason: null, mode: 'udp', upMbps: expect.any(Number) },
    ]);
  });
});
