import type { Clock } from './clock';

/** Calls `cleanup` when `signal` aborts, or now if it already has. */
export function runOnAbort(signal: AbortSignal, cleanup: () => void): void {
  if (signal.aborted) cleanup();
  else signal.addEventListener('abort', () => cleanup());
}

/**
 * Runs `operation` with a signal that aborts after `timeoutMs`. Resolves to null at that time, even
 * if `operation` ignores the signal.
 */
export async function runWithTimeoutSignal<Value>(
  clock: Clock,
  timeoutMs: number,
  operation: (timeoutSignal: AbortSignal) => Promise<Value>,
): Promise<Value | null> {
  const controller = new AbortController();
  const cancelTimeout = clock.startTimeout(() => controller.abort(), timeoutMs);
  const timeout = new Promise<null>((resolve) =>
    runOnAbort(controller.signal, () => resolve(null)),
  );
  try {
    return await Promise.race([timeout, operation(controller.signal)]);
  } finally {
    cancelTimeout();
  }
}
