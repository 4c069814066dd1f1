import { systemClock } from './clock';
import { applyTimeout, TimeoutError, waitForDelay } from './timeouts';

beforeEach(() => {
  jest.useFakeTimers();
});

describe('waitForDelay', () => {
  it('resolves when the delay has elapsed', async () => {
    const startedAt = Date.now();
    const resolvedAt = waitForDelay(systemClock, 500).then(() => Date.now());
    await jest.advanceTimersByTimeAsync(2000);
    expect((await resolvedAt) - startedAt).toBe(500);
  });

  it('resolves and clears its timer when the signal aborts', async () => {
    const controller = new AbortController();
    const delay = waitForDelay(systemClock, 500, controller.signal);
    controller.abort();
    await delay;
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('applyTimeout', () => {
  it('returns the value of a promise that settles in time', async () => {
    await expect(applyTimeout(systemClock, Promise.resolve(7), 500)).resolves.toBe(7);
  });

  it('clears its timer when the promise settles', async () => {
    await applyTimeout(systemClock, Promise.resolve(7), 500);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('rejects with a TimeoutError when the promise stays pending', async () => {
    const result = applyTimeout(systemClock, new Promise(() => {}), 500);
    jest.advanceTimersByTime(500);
    await expect(result).rejects.toThrow(TimeoutError);
  });
});
