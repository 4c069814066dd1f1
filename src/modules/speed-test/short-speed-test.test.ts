import { getEventListeners } from 'node:events';

import {
  advanceUntilSettled,
  createSpeedTestHarness,
  TEST_SERVER,
} from '@tests/support/speed-test-harness';

import { runShortSpeedTest } from './short-speed-test';

jest.useFakeTimers();

async function runSlot({ dependencies, controller } = createSpeedTestHarness(), firstPort = 5201) {
  const startMs = Date.now();
  const activeChanges: boolean[] = [];
  let bytesUsed = 0;
  const result = await advanceUntilSettled(
    runShortSpeedTest(dependencies, {
      server: TEST_SERVER,
      firstPort,
      signal: controller.signal,
      onBytesUsed: (byteCount) => (bytesUsed += byteCount),
      onTransferActiveChange: (isActive) => activeChanges.push(isActive),
    }),
  );
  return { ...result, activeChanges, bytesUsed, elapsedMs: Date.now() - startMs };
}

describe('runShortSpeedTest', () => {
  it('measures both directions in about 5 s', async () => {
    expect(await runSlot()).toMatchObject({
      downMbps: expect.closeTo(100, 0),
      upMbps: expect.closeTo(20, 1),
      elapsedMs: expect.closeTo(5000, -3),
    });
  });

  it('reports every byte once', async () => {
    expect((await runSlot()).bytesUsed / 1_000_000).toBeCloseTo(37.5, 0);
  });

  it('reports when each direction moves data', async () => {
    expect((await runSlot()).activeChanges).toEqual([true, false, true, false]);
  });

  it('stays on the port that worked', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.busyPorts = [5203];
    expect((await runSlot(harness, 5203)).nextPort).toBe(5201);
  });

  it('moves to another port after a failure', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.busyPorts = [5201, 5202, 5203];
    expect(await runSlot(harness)).toMatchObject({ failureReason: 'busy', nextPort: 5202 });
  });

  it('leaves no listener on a signal that outlives it', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.busyPorts = [5201];
    await runSlot(harness);
    expect(getEventListeners(harness.controller.signal, 'abort')).toEqual([]);
  });
});
