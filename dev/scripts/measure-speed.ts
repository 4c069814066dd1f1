// Runs the app's own speed test and socket adapters from Node, and prints one line of JSON.
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { systemClock } from '@/lib/utils/clock';
import { getTestStatus } from '@/modules/measurement/speed-test/record-speed-test';
import { runSpeedTest } from '@/modules/measurement/speed-test/run-speed-test';
import { type Server, serverSchema } from '@/modules/model/server';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import { type SpeedTestOptions, speedTestOptionsSchema } from '@/modules/model/speed-result';

import { createTargetResolver, type TargetPolicy } from '../link/allowed-targets';
import { createLoopbackNetworkServices } from '../link/loopback-services';

const USAGE = `Usage: npm run --silent measure:speed -- --host H --port P[-Q] [--mode tcp|udp]
  [--streams 1-8] [--duration 5-60] [--direction both|download|upload] [--udp-target MBPS]
  [--allow-benchmark-network]
H is a loopback address, or with --allow-benchmark-network an address in 10.77.0.0/24.`;

type Measurement = { server: Server; options: SpeedTestOptions; policy: TargetPolicy };

function parseServer(host: string, portText: string): Server {
  const [, first, last = first] = /^(\d+)(?:-(\d+))?$/.exec(portText) ?? [];
  const portRange = { first: Number(first), last: Number(last) };
  if (!(portRange.first <= portRange.last)) {
    throw new Error(`--port ${portText} is not a port or an ascending range`);
  }
  const location = { city: null, countryCode: null, continent: null };
  const server = { id: host, name: host, host, portRange, supportsUdp: true, builtIn: false };
  return serverSchema.parse({ ...server, ...location });
}

function parseCommandLine(): Measurement {
  const defaults = DEFAULT_SETTINGS.speedTestOptions;
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      port: { type: 'string' },
      mode: { type: 'string', default: defaults.mode },
      streams: { type: 'string', default: String(defaults.streamCount) },
      duration: { type: 'string', default: String(defaults.durationS) },
      direction: { type: 'string', default: defaults.direction },
      'udp-target': { type: 'string' },
      'allow-benchmark-network': { type: 'boolean' },
    },
  });
  const { host, port, 'udp-target': udpTarget } = values;
  const policy = { allowBenchmarkNetwork: values['allow-benchmark-network'] };
  if (host === undefined || port === undefined) throw new Error('--host and --port are required');
  if (createTargetResolver(policy)(host) === null) throw new Error(`--host ${host} is not allowed`);

  const options = speedTestOptionsSchema.parse({
    mode: values.mode,
    streamCount: Number(values.streams),
    durationS: Number(values.duration),
    direction: values.direction,
    udpTargetMbps: udpTarget === undefined ? null : Number(udpTarget),
  });
  return { server: parseServer(host, port), options, policy };
}

async function printMeasurement({ server, options, policy }: Measurement): Promise<void> {
  const controller = new AbortController();
  process.once('SIGINT', () => controller.abort());

  const { failureReason, result, bytesUsed } = await runSpeedTest(
    { ...createLoopbackNetworkServices(policy), clock: systemClock },
    // Not Wi-Fi, because there is no real router to time.
    { server, options, networkType: 'other', signal: controller.signal },
  );
  const status = getTestStatus(failureReason);
  console.log(JSON.stringify({ status, failureReason, ...result, bytesUsed }));
  if (status !== 'completed') process.exitCode = 1;
}

try {
  void printMeasurement(parseCommandLine());
} catch (error) {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message);
  console.error(USAGE);
  process.exitCode = 2;
}
