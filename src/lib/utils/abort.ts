import type { Clock } from './clock';

/** Calls `cleanup` when `signal` aborts, or now if it already has. */
export function runOnAbort(signal: AbortSignal, cleanup: () => void): void {
  if (signal.aborted) cleanup();
  else signal.addEventListener('abort', () => cleanup());
}

/** Runs `operation` with a signal that aborts after `timeoutMs`. */
export async function runWithTimeoutSignal<Value>(
  clock: Clock,
  timeoutMs: number,
  operation: (timeoutSignal: AbortSignal) => Promise<Value>,
): Promise<Value> {
  const controller = new AbortController();
  const cancelTimeout = clock.startTimeout(() => controller.abort(), timeoutMs);
  try {
    return await operation(controller.signal);
  } finally {
    cancelTimeout();
  }
}
