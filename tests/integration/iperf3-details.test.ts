import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { systemClock } from '@/lib/utils/clock';
import { runSpeedTest } from '@/modules/measurement/speed-test/run-speed-test';
import { NO_SERVER_COUNTS, type SpeedTestOptions } from '@/modules/model/speed-result';
import { formatEquivalentCommand } from '@/modules/servers/equivalent-command';
import { createLoopbackNetworkServices } from '@dev/link/loopback-services';
import { buildSpeedResult } from '@dev/sample-data/record-builders';
import { startIperf3Server } from '@tests/support/iperf3-server';
import { TEST_SERVER } from '@tests/support/speed-test-harness';

/** Shorter than the app allows, to keep the suite quick. UDP sends 200 datagrams a second. */
const OPTIONS = { direction: 'both', streamCount: 2, durationS: 2, udpTargetMbps: 1.92 } as const;

let server: Awaited<ReturnType<typeof startIperf3Server>>;
beforeEach(async () => {
  server = await startIperf3Server();
});
afterEach(() => server.stop());

async function runCommand(mode: SpeedTestOptions['mode']) {
  const address = { serverHost: server.host, serverPort: server.portRange.first };
  const command = formatEquivalentCommand(buildSpeedResult({ ...OPTIONS, ...address, mode }))!;
  return (await promisify(exec)(command)).stdout;
}

async function measureServerCounts(mode: SpeedTestOptions['mode']) {
  const { result } = await runSpeedTest(
    { ...createLoopbackNetworkServices(), clock: systemClock },
    {
      server: { ...TEST_SERVER, ...server },
      options: { ...OPTIONS, mode },
      networkType: 'other',
      signal: new AbortController().signal,
    },
  );
  return { download: result.download?.serverCounts, upload: result.upload?.serverCounts };
}

describe('the equivalent command', () => {
  it.each(['tcp', 'udp'] as const)('runs both %s directions with the iperf3 CLI', async (mode) => {
    expect((await runCommand(mode)).match(/^\[SUM\].*receiver/gm)).toHaveLength(2);
  });
});

describe("a real server's counts", () => {
  const count = expect.any(Number);

  it('include retransmits only for a TCP download', async () => {
    expect(await measureServerCounts('tcp')).toEqual({
      download: { ...NO_SERVER_COUNTS, retransmitCount: count },
      upload: NO_SERVER_COUNTS,
    });
  });

  it("include only the server's side of each UDP direction", async () => {
    expect(await measureServerCounts('udp')).toEqual({
      download: { ...NO_SERVER_COUNTS, sentDatagramCount: count },
      upload: { ...NO_SERVER_COUNTS, receivedDatagramCount: count, lostDatagramCount: count },
    });
  });
});
