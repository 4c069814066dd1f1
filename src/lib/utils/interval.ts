import { runOnAbort } from './abort';
import type { CancelTimeout, Clock } from './clock';

/**
 * Calls `onTick` now and at every multiple of `intervalMs` from now, until `signal` aborts. A late
 * timer does not delay later ticks, and ticks missed by a blocked thread are skipped.
 */
export function startInterval(
  clock: Clock,
  intervalMs: number,
  signal: AbortSignal,
  onTick: () => void,
): void {
  if (signal.aborted) return;

  const startTimeMs = clock.getMonotonicTimeMs();
  let tickIndex = 0;
  let cancelTimeout: CancelTimeout;

  function runTick(): void {
    const elapsedMs = clock.getMonotonicTimeMs() - startTimeMs;
    tickIndex = Math.max(tickIndex, Math.floor(elapsedMs / intervalMs)) + 1;
    cancelTimeout = clock.startTimeout(runTick, tickIndex * intervalMs - elapsedMs);
    onTick();
  }

  runOnAbort(signal, () => cancelTimeout());
  runTick();
}
