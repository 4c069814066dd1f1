import type { Clock } from '@/lib/utils/clock';
import { createDeferred } from '@/lib/utils/deferred';
import type { Endpoint } from '@/modules/network/sockets/sockets';

import { Iperf3Error, type Iperf3Failure } from './iperf3-error';

/** Joins the sockets and timers of one session, so that the first failure stops them all. */
export type FailureScope = {
  /** Aborts on the first failure. */
  signal: AbortSignal;
  reportFailure: (failure: Iperf3Failure, cause?: string) => void;
  getFailure: () => Iperf3Failure | null;
  /** Rejects with an Iperf3Error if the scope has failed, or fails before `promise` settles. */
  waitFor: <Value>(promise: Promise<Value>) => Promise<Value>;
  /** Like `waitFor`, and fails the scope with `failure` after `timeoutMs`. */
  waitWithTimeout: <Value>(
    promise: Promise<Value>,
    timeoutMs: number,
    failure: Iperf3Failure,
  ) => Promise<Value>;
};

/** The scope fails with `aborted` when `parentSignal` aborts. */
export function createFailureScope(
  clock: Clock,
  endpoint: Endpoint,
  parentSignal: AbortSignal,
): FailureScope {
  const controller = new AbortController();
  const rejection = createDeferred<never>();
  let firstFailure: Iperf3Failure | null = null;

  function reportFailure(failure: Iperf3Failure, cause?: string): void {
    if (firstFailure !== null) return;
    firstFailure = failure;
    parentSignal.removeEventListener('abort', abortScope);
    rejection.reject(new Iperf3Error(failure, endpoint, cause));
    controller.abort();
  }

  function abortScope(): void {
    reportFailure('aborted');
  }

  function waitFor<Value>(promise: Promise<Value>): Promise<Value> {
    return Promise.race([rejection.promise, promise]);
  }

  // Prevents an unhandled rejection when the scope fails while no `waitFor` is pending.
  rejection.promise.catch(() => {});
  parentSignal.addEventListener('abort', abortScope);
  if (parentSignal.aborted) abortScope();

  return {
    signal: controller.signal,
    reportFailure,
    getFailure: () => firstFailure,
    waitFor,
    waitWithTimeout: (promise, timeoutMs, failure) => {
      const cause = `no answer within timeoutMs=${timeoutMs}`;
      const cancelTimeout = clock.startTimeout(() => reportFailure(failure, cause), timeoutMs);
      return waitFor(promise).finally(cancelTimeout);
    },
  };
}
