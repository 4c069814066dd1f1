import {
  advanceUntilSettled,
  createSpeedTestHarness,
  TEST_SERVER,
} from '@tests/support/speed-test-harness';

import { createIperf3Client } from './client';
import { STATES } from './protocol';

jest.useFakeTimers();

function createClientHarness() {
  const { dependencies, controller, behavior } = createSpeedTestHarness();
  const client = createIperf3Client(dependencies, {
    server: TEST_SERVER,
    signal: controller.signal,
  });
  const parameters = { tcp: true, time: 1, parallel: 1, len: 4096 } as const;
  const measureRttMs = () =>
    advanceUntilSettled(client.runSession(parameters, async (session) => session.getRttMs()));
  return { behavior, measureRttMs };
}

describe('an iperf3 session', () => {
  it.each([10, 600])('has a round trip of %d ms before its streams open', async (rttMs) => {
    const { behavior, measureRttMs } = createClientHarness();
    behavior.rttMs = rttMs;
    expect(await measureRttMs()).toBe(rttMs);
  });

  it('rejects with the host, port and cause of a failure', async () => {
    const { behavior, measureRttMs } = createClientHarness();
    behavior.interceptState = (state, control) => {
      if (state === STATES.CREATE_STREAMS) control.close();
      return state === STATES.CREATE_STREAMS;
    };
    await expect(measureRttMs()).rejects.toMatchObject({
      host: 'iperf.test',
      port: 5201,
      cause: 'control connection closed after states=[9]',
    });
  });
});
