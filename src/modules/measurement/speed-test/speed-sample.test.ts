import {
  advanceUntilSettled,
  createSpeedTestHarness,
  TEST_SERVER,
} from '@tests/support/speed-test-harness';

import { isServerFailure, measureSpeedSample, type SpeedSampleProgress } from './speed-sample';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

async function runSample({ dependencies, controller } = createSpeedTestHarness()) {
  const startMs = Date.now();
  const updates: SpeedSampleProgress[] = [];
  const result = await advanceUntilSettled(
    measureSpeedSample(dependencies, {
      server: TEST_SERVER,
      signal: controller.signal,
      onProgress: (progress) => updates.push(progress),
    }),
  );
  return { ...result, updates, elapsedMs: Date.now() - startMs };
}

describe('measureSpeedSample', () => {
  it('measures both directions of a stable link', async () => {
    expect(await runSample()).toMatchObject({
      downMbps: expect.closeTo(100, 0),
      upMbps: expect.closeTo(20, 0),
      isDownLowerBound: false,
      isUpLowerBound: false,
      failureReason: null,
    });
  });

  it('uses 2 s of data on a stable link', async () => {
    expect((await runSample()).bytesUsed / 1_000_000).toBeCloseTo(12.3, 0);
  });

  it('continues for 4 s each way on a link that slows down', async () => {
    const harness = createSpeedTestHarness();
    setInterval(() => (harness.behavior.downMbps *= 0.8), 300);
    expect((await runSample(harness)).elapsedMs).toBeCloseTo(8000, -3);
  });

  it('repeats an unstable upload for the remaining time', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.upMbps = 0;
    await runSample(harness);
    expect(harness.server.tests.map(({ parameters }) => parameters.time)).toEqual([4, 2, 3]);
  });

  it('is a lower bound when slow start outlasts it', async () => {
    const harness = createSpeedTestHarness();
    harness.behavior.rttMs = 600;
    expect(await runSample(harness)).toMatchObject({
      isDownLowerBound: true,
      isUpLowerBound: true,
    });
  });

  it('reports the live rate of each direction', async () => {
    expect((await runSample()).updates).toEqual(
      expect.arrayContaining([
        expect.objectContaining({
          direction: 'download',
          liveMbps: expect.closeTo(100, -1),
          completedRatio: 0.0625,
        }),
        expect.objectContaining({
          direction: 'upload',
          liveMbps: expect.closeTo(20, -1),
          completedRatio: 0.625,
        }),
      ]),
    );
  });

  it('reports a completed ratio that rises to 1', async () => {
    const ratios = (await runSample()).updates.map(({ completedRatio }) => completedRatio);
    expect(ratios).toEqual([...ratios].sort((first, second) => first - second));
    expect(ratios.at(-1)).toBe(1);
  });

  it('keeps the download when the link drops during the upload', async () => {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.sockets.setLinkUp(false), 1500);
    expect(await runSample(harness)).toMatchObject({
      downMbps: expect.closeTo(100, 0),
      upMbps: null,
      failureReason: 'connectionLost',
    });
  });

  it('counts the bytes of an aborted download', async () => {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.controller.abort(), 450);
    expect(await runSample(harness)).toMatchObject({
      downMbps: null,
      failureReason: 'userCancelled',
      bytesUsed: expect.closeTo(5_000_000, -6),
    });
  });

  it('closes every socket when aborted', async () => {
    const harness = createSpeedTestHarness();
    setTimeout(() => harness.controller.abort(), 1500);
    await runSample(harness);
    expect(harness.sockets.getOpenSocketCount()).toBe(0);
  });
});

describe('measureSpeedSample on a busy server', () => {
  function createBusyHarness(busyMs: number) {
    const harness = createSpeedTestHarness();
    harness.behavior.busyPorts = [5201, 5202, 5203];
    setTimeout(() => (harness.behavior.busyPorts = []), busyMs);
    return harness;
  }

  it("waits for the end of another client's 10 s test", async () => {
    expect((await runSample(createBusyHarness(10_000))).failureReason).toBeNull();
  });

  it('reports the wait until the transfer starts', async () => {
    const { updates } = await runSample(createBusyHarness(3000));
    expect(updates.slice(0, 2)).toMatchObject([{ isServerBusy: true }, { isServerBusy: false }]);
  });

  it('fails when the server stays busy for 15 s', async () => {
    expect((await runSample(createBusyHarness(15_000))).failureReason).toBe('busy');
  });

  it('stops waiting when aborted', async () => {
    const harness = createBusyHarness(10_000);
    setTimeout(() => harness.controller.abort(), 2000);
    expect(await runSample(harness)).toMatchObject({
      failureReason: 'userCancelled',
      elapsedMs: expect.closeTo(2000, -3),
    });
  });
});

describe('isServerFailure', () => {
  it.each(['busy', 'refused', 'serverError', 'protocolError'] as const)(
    'is true for %s',
    (reason) => {
      expect(isServerFailure(reason)).toBe(true);
    },
  );

  it.each(['unknownHost', 'unreachable', 'timeout', 'connectionLost'] as const)(
    'is false for %s',
    (reason) => {
      expect(isServerFailure(reason)).toBe(false);
    },
  );
});
