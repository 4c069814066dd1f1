import { systemClock } from './clock';
import { forEachInSteps } from './steps';
import { CancellationError, createTimeSlicer } from './time-slicer';

function createHarness() {
  const controller = new AbortController();
  const yieldTimesMs: number[] = [];
  let nowMs = 0;
  const clock = {
    ...systemClock,
    getMonotonicTimeMs: () => nowMs,
    startTimeout: (callback: () => void, delayMs: number) => {
      yieldTimesMs.push(nowMs);
      return systemClock.startTimeout(callback, delayMs);
    },
  };
  const advanceTime = (durationMs: number) => (nowMs += durationMs);
  return { controller, yieldTimesMs, advanceTime, ...createTimeSlicer(clock, controller.signal) };
}

describe('createTimeSlicer', () => {
  it('maps every item in order', async () => {
    const { mapItems } = createHarness();

    expect(await mapItems(['a', 'b'], (item, index) => item + index)).toEqual(['a0', 'b1']);
  });

  it('yields after each 40 ms of work', async () => {
    const { mapItems, advanceTime, yieldTimesMs } = createHarness();

    await mapItems(Array(10).fill(10), advanceTime);

    expect(yieldTimesMs).toEqual([40, 80]);
  });

  it('yields between steps after each 40 ms of work', async () => {
    const { runSteps, advanceTime, yieldTimesMs } = createHarness();

    await runSteps(forEachInSteps(Array(400).fill(0.25), advanceTime));

    expect(yieldTimesMs).toEqual([50, 100]);
  });

  it('rejects once the signal has aborted', async () => {
    const { mapItems, advanceTime, controller } = createHarness();

    const result = mapItems(Array(10).fill(10), advanceTime);
    controller.abort();

    await expect(result).rejects.toThrow(CancellationError);
  });
});
