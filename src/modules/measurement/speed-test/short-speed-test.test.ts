import { getEventListeners } from 'node:events';

import { sum } from 'simple-statistics';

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
  let lastActiveMs = 0;
  const byteCounts: number[] = [];
  const result = await advanceUntilSettled(
    runShortSpeedTest(dependencies, {
      server: TEST_SERVER,
      firstPort,
      signal: controller.signal,
      onBytesUsed: (byteCount) => byteCounts.push(byteCount),
      onTransferActiveChange: (isActive) => {
        activeChanges.push(isActive);
        lastActiveMs = Date.now() - startMs;
      },
    }),
  );
  return { ...result, activeChanges, lastActiveMs, byteCounts, elapsedMs: Date.now() - startMs };
}

describe('runShortSpeedTest', () => {
  it('measures both directions in about 5 s', async () => {
    expect(await runSlot()).toMatchObject({
      downMbps: expect.closeTo(100, 0),
      upMbps: expect.closeTo(20, 1),
      elapsedMs: expect.closeTo(5000, -3),
    });
  });

  it('is a lower bound when slow start outlasts it', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.rttMs = 600;
    expect(await runSlot(harness)).toMatchObject({
      isDownLowerBound: true,
      isUpLowerBound: true,
      risingDirections: ['download', 'upload'],
    });
  });

  it('reports every byte once', async () => {
    expect(sum((await runSlot()).byteCounts) / 1_000_000).toBeCloseTo(37.5, 0);
  });

  it('reports after each megabyte, without waiting for a timer', async () => {
    expect(Math.max(...(await runSlot()).byteCounts)).toBeLessThan(1_500_000);
  });

  it('reports when each direction moves data', async () => {
    expect((await runSlot()).activeChanges).toEqual([true, false, true, false]);
  });

  it('reports an upload as active while full send buffers accept no write', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.writeMbps = 0;
    expect((await runSlot(harness)).lastActiveMs).toBeGreaterThan(5000);
  });

  it('stops reporting an upload as active 3 s after its end in a dead zone', async () => {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.sockets.setLinkUp(false), 4000);
    expect((await runSlot(harness)).lastActiveMs).toBeCloseTo(8000, -3);
  });

  it('stops reporting a download as active once it has stalled for a second', async () => {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.sockets.setLinkUp(false), 500);
    expect((await runSlot(harness)).lastActiveMs).toBeCloseTo(1500, -3);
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
