import type { CancelTimeout, Clock } from '@/lib/utils/clock';

/** A link often comes up before it carries traffic. After these, only a new request retries. */
const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];

export type SyncScheduler = {
  /** Resolves when a pass that started after this call has ended and no other is requested. */
  requestSync: () => Promise<void>;
  /** Aborts the running pass and requests a new one. */
  restartSync: () => void;
};

/** Runs one pass at a time, and merges the requests made meanwhile. `runPass` must not reject. */
export function createSyncScheduler(
  clock: Clock,
  runPass: (signal: AbortSignal) => Promise<{ shouldRetry: boolean }>,
): SyncScheduler {
  let isPassRequested = false;
  let runningPasses: Promise<void> | null = null;
  let controller = new AbortController();
  let retryCount = 0;
  let cancelRetry: CancelTimeout | null = null;

  function scheduleRetry(): void {
    const delayMs = RETRY_DELAYS_MS[retryCount++];
    if (delayMs !== undefined) cancelRetry = clock.startTimeout(() => void enqueuePass(), delayMs);
  }

  async function runRequestedPasses(): Promise<void> {
    let shouldRetry = false;
    while (isPassRequested) {
      isPassRequested = false;
      controller = new AbortController();
      ({ shouldRetry } = await runPass(controller.signal));
    }
    runningPasses = null;
    if (shouldRetry) scheduleRetry();
  }

  function enqueuePass(): Promise<void> {
    cancelRetry?.();
    isPassRequested = true;
    // Starting in a microtask assigns `runningPasses` before a pass can request another.
    runningPasses ??= Promise.resolve().then(runRequestedPasses);
    return runningPasses;
  }

  function requestSync(): Promise<void> {
    retryCount = 0;
    return enqueuePass();
  }

  function restartSync(): void {
    controller.abort();
    void requestSync();
  }

  return { requestSync, restartSync };
}
