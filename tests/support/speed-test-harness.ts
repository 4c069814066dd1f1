import { systemClock } from '@/lib/utils/clock';
import {
  runSpeedTest,
  type SpeedTestRequest,
} from '@/modules/measurement/speed-test/run-speed-test';
import type { Server } from '@/modules/model/server';
import { DEFAULT_SETTINGS } from '@/modules/model/settings';
import type { SpeedTestOptions } from '@/modules/model/speed-result';
import { createFakeGatewayLocator } from '@dev/stand-ins/fake-gateway';
import { addFakeIperf3Server } from '@dev/stand-ins/fake-iperf3-server';
import { createFakeSockets } from '@dev/stand-ins/fake-sockets';

export const TEST_SERVER: Server = {
  id: 'example',
  name: 'Example Net',
  host: 'iperf.test',
  portRange: { first: 5201, last: 5203 },
  city: null,
  countryCode: null,
  continent: null,
  supportsUdp: true,
  builtIn: true,
};

/** Advances Jest's fake clock until `promise` settles. */
export async function advanceUntilSettled<Value>(promise: Promise<Value>) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await jest.advanceTimersByTimeAsync(50);
  return promise;
}

/** A scripted iperf3 server at 100/20 Mbit/s and 10 ms, for tests that use fake timers. */
export function createSpeedTestHarness() {
  const sockets = createFakeSockets(systemClock);
  const dependencies = { sockets, clock: systemClock, gatewayLocator: createFakeGatewayLocator() };
  const server = addFakeIperf3Server(sockets, TEST_SERVER);
  const controller = new AbortController();

  async function runTest(
    options: Partial<SpeedTestOptions> = {},
    request: Partial<SpeedTestRequest> = {},
  ) {
    const startMs = Date.now();
    const report = await advanceUntilSettled(
      runSpeedTest(dependencies, {
        server: TEST_SERVER,
        options: { ...DEFAULT_SETTINGS.speedTestOptions, ...options },
        networkType: 'wifi',
        signal: controller.signal,
        ...request,
      }),
    );
    return { ...report, elapsedMs: Date.now() - startMs };
  }

  return { dependencies, sockets, server, behavior: server.behavior, controller, runTest };
}
