import { systemClock } from './clock';
import { startInterval } from './interval';

beforeEach(() => jest.useFakeTimers());

function collectTickTimes({ timerLagMs = 0, signal = new AbortController().signal }) {
  const clock = {
    ...systemClock,
    startTimeout: (callback: () => void, delayMs: number) =>
      systemClock.startTimeout(callback, delayMs + timerLagMs),
  };
  const startTimeMs = performance.now();
  const tickTimesMs: number[] = [];
  startInterval(clock, 2000, signal, () => tickTimesMs.push(performance.now() - startTimeMs));
  return tickTimesMs;
}

describe('startInterval', () => {
  it('does not accumulate the lag of late timers', () => {
    const tickTimesMs = collectTickTimes({ timerLagMs: 30 });
    jest.advanceTimersByTime(7000);
    expect(tickTimesMs).toEqual([0, 2030, 4030, 6030]);
  });

  it('ticks once when a timer fires early', () => {
    const tickTimesMs = collectTickTimes({ timerLagMs: -1 });
    jest.advanceTimersByTime(5000);
    expect(tickTimesMs).toEqual([0, 1999, 3999]);
  });

  it('skips the ticks that a blocked thread missed', () => {
    const tickTimesMs = collectTickTimes({ timerLagMs: 5000 });
    jest.advanceTimersByTime(14_000);
    expect(tickTimesMs).toEqual([0, 7000, 13_000]);
  });

  it('stops when the signal aborts', () => {
    const controller = new AbortController();
    const tickTimesMs = collectTickTimes({ signal: controller.signal });
    controller.abort();
    jest.advanceTimersByTime(5000);
    expect(tickTimesMs).toEqual([0]);
  });

  it('never ticks when the signal has already aborted', () => {
    expect(collectTickTimes({ signal: AbortSignal.abort() })).toEqual([]);
  });
});
