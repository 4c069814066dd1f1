import type { Clock } from './clock';

export class TimeoutError extends Error {
  constructor(timeoutMs: number) {
    super(`Operation did not settle within timeoutMs=${timeoutMs}`);
    this.name = 'TimeoutError';
  }
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. Never rejects. */
export function waitForDelay(clock: Clock, delayMs: number, signal?: AbortSignal): Promise<void> {
  if (signal?.aborted) return Promise.resolve();

  return new Promise((resolve) => {
    const cancelTimeout = clock.startTimeout(endDelay, delayMs);
    signal?.addEventListener('abort', endDelay);

    function endDelay(): void {
      cancelTimeout();
      signal?.removeEventListener('abort', endDelay);
      resolve();
    }
  });
}

/** Rejects with a TimeoutError unless `promise` settles in time. The operation is not cancelled. */
export function applyTimeout<Value>(
  clock: Clock,
  promise: Promise<Value>,
  timeoutMs: number,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = clock.startTimeout(() => reject(new TimeoutError(timeoutMs)), timeoutMs);
    promise.finally(cancelTimeout).then(resolve, reject);
  });
}
