import type { Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import { hasFailure } from '@/modules/network/iperf3/iperf3-error';

/** The client tries every port for 1.5 s in each attempt. */
const MAX_BUSY_ATTEMPT_COUNT = 4;
const BUSY_RETRY_DELAY_MS = 2000;

type RetryOptions = { clock: Clock; signal: AbortSignal; onBusy: () => void };

/** Repeats `runSession` while the server is busy. `onBusy` is called before each wait. */
export async function retryWhileBusy<Result>(
  { clock, signal, onBusy }: RetryOptions,
  runSession: () => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runSession();
    } catch (error) {
      if (!hasFailure(error, 'busy') || attemptCount === MAX_BUSY_ATTEMPT_COUNT) throw error;
    }
    onBusy();
    await waitForDelay(clock, BUSY_RETRY_DELAY_MS, signal);
  }
}
