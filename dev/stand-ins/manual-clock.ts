import type { Clock } from '@/lib/utils/clock';
import { START_TIMESTAMP } from '@dev/sample-data/record-builders';

export type ManualClock = Clock & {
  /** Runs the due timers synchronously. */
  advanceTime: (durationMs: number) => void;
  /** Runs one timer that is due before `endTimeMs`. Without one, moves there and returns false. */
  runNextTimer: (endTimeMs: number) => boolean;
};

type Timer = { dueTimeMs: number; callback: () => void };

/** A clock that moves only when its owner advances it. */
export function createManualClock(): ManualClock {
  let timers: Timer[] = [];
  let timeMs = 0;

  return {
    getWallTimeMs: () => START_TIMESTAMP + timeMs,
    getMonotonicTimeMs: () => timeMs,

    startTimeout: (callback, delayMs) => {
      const timer = { dueTimeMs: timeMs + Math.max(0, delayMs), callback };
      const laterIndex = timers.findIndex(({ dueTimeMs }) => dueTimeMs > timer.dueTimeMs);
      timers.splice(laterIndex === -1 ? timers.length : laterIndex, 0, timer);
      return () => {
        timers = timers.filter((otherTimer) => otherTimer !== timer);
      };
    },

    advanceTime: (durationMs) => {
      const endTimeMs = timeMs + durationMs;
      for (let timer = timers[0]; timer && timer.dueTimeMs <= endTimeMs; timer = timers[0]) {
        timers.shift();
        timeMs = timer.dueTimeMs;
        timer.callback();
      }
      timeMs = endTimeMs;
    },

    runNextTimer: (endTimeMs) => {
      const timer = timers[0] && timers[0].dueTimeMs < endTimeMs ? timers.shift() : undefined;
      timeMs = timer?.dueTimeMs ?? endTimeMs;
      timer?.callback();
      return timer !== undefined;
    },
  };
}
