export type CancelTimeout = () => void;

export type Clock = {
  /** Unix time. It jumps when the phone's clock is set, so use it only for timestamps. */
  getWallTimeMs: () => number;
  /** Never decreases and has an arbitrary origin, so use it only for durations. */
  getMonotonicTimeMs: () => number;
  startTimeout: (callback: () => void, delayMs: number) => CancelTimeout;
};

export const systemClock: Clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => performance.now(),
  startTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
