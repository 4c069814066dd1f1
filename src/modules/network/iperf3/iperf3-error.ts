import type { FailureReason } from '@/modules/model/speed-result';
import type { ConnectFailure, Endpoint } from '@/modules/network/sockets/sockets';

export type Iperf3Failure =
  FailureReason | ConnectFailure | 'aborted' | 'udpHandshakeLost' | 'udpSendOverflow';

/** Unwinds a test in progress. The speed test's entry points return it as a `FailureReason`. */
export class Iperf3Error extends Error {
  readonly failure: Iperf3Failure;
  readonly host: string;
  readonly port: number;

  /** `cause` is the underlying error, or a description of what the server or the socket did. */
  constructor(failure: Iperf3Failure, { host, port }: Endpoint, cause: unknown) {
    super(`iperf3 test with host=${host} port=${port} ended with failure=${failure}`, { cause });
    this.name = 'Iperf3Error';
    this.failure = failure;
    this.host = host;
    this.port = port;
  }
}

export function hasFailure(error: unknown, ...failures: Iperf3Failure[]): error is Iperf3Error {
  return error instanceof Iperf3Error && failures.includes(error.failure);
}

/** Rethrows any other error, because that is a defect and not a result. */
export function getFailureReason(error: unknown): FailureReason {
  if (!(error instanceof Iperf3Error)) throw error;
  if (error.failure === 'aborted') return 'userCancelled';
  if (error.failure === 'udpHandshakeLost' || error.failure === 'udpSendOverflow')
    return 'connectionLost';
  return error.failure === 'localNetworkDenied' ? 'unreachable' : error.failure;
}
