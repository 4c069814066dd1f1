import type { FailureReason } from '@/modules/model/speed-result';
import type { ConnectFailure } from '@/modules/sockets/sockets';

export type Iperf3Failure = FailureReason | ConnectFailure | 'aborted' | 'udpHandshakeLost';

/** Unwinds a test in progress. The speed test's entry points return it as a `FailureReason`. */
export class Iperf3Error extends Error {
  readonly failure: Iperf3Failure;

  constructor(failure: Iperf3Failure) {
    super(`iperf3 test ended with failure=${failure}`);
    this.name = 'Iperf3Error';
    this.failure = failure;
  }
}

export function hasFailure(error: unknown, ...failures: Iperf3Failure[]): error is Iperf3Error {
  return error instanceof Iperf3Error && failures.includes(error.failure);
}

/** Rethrows any other error, because that is a defect and not a result. */
export function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof Iperf3Error)) throw error;
  if (error.failure === 'aborted') return 'userCancelled';
  if (error.failure === 'udpHandshakeLost') return 'connectionLost';
  return error.failure === 'localNetworkDenied' ? 'unreachable' : error.failure;
}
