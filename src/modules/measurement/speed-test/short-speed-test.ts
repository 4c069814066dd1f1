import type { CancelTimeout } from '@/lib/utils/clock';
import {
  type FailureReason,
  type ThroughputPoint,
  type TransferDirection,
  transferDirectionSchema,
} from '@/modules/model/speed-result';
import { createIperf3Client, type ServerAddress } from '@/modules/network/iperf3/client';
import { getFailureReason } from '@/modules/network/iperf3/iperf3-error';
import { getNextPort } from '@/modules/network/iperf3/ports';
import { createMeteredSockets } from '@/modules/network/sockets/metered-sockets';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

import { measureTcpDownload } from './tcp-download';
import { measureTcpUpload } from './tcp-upload';
import type { TransferRequest, TransferResult } from './transfer';

const STREAM_COUNT = 4;

/** The total for both directions. */
export const SHORT_SPEED_TEST_DURATION_MS = 5000;

/** The timeout for the results of an upload. A longer wait counts as a lost connection. */
const MAX_UPLOAD_DRAIN_MS = 3000;

type ShortSpeedTestRequest = {
  server: ServerAddress;
  firstPort: number;
  signal: AbortSignal;
  /** Receives the newly used bytes: 4 times a second, after each megabyte, on abort and at the end. */
  onBytesUsed: (byteCount: number) => void;
  /** Reports whether test data is moving. */
  onTransferActiveChange: (isActive: boolean) => void;
};

export type ShortSpeedTestResult = {
  downMbps: number | null;
  upMbps: number | null;
  /** True when the phone was the limit or the rate was still rising. */
  isDownLowerBound: boolean;
  isUpLowerBound: boolean;
  risingDirections?: TransferDirection[];
  /** `userCancelled` when the signal aborted. */
  failureReason: FailureReason | null;
  /** The `firstPort` for the next test: the same port after a success, another after a failure. */
  nextPort: number;
};

/** A TCP download and upload of 5 s in total, without the latency and router phases. */
export async function runShortSpeedTest(
  { sockets: unmeteredSockets, clock }: SocketDependencies,
  { server, firstPort, signal, onBytesUsed, onTransferActiveChange }: ShortSpeedTestRequest,
): Promise<ShortSpeedTestResult> {
  const sockets = createMeteredSockets(unmeteredSockets, reportBytesUsed);
  const client = createIperf3Client({ sockets, clock }, { server, firstPort, signal });
  let reportedByteCount = 0;
  let isTransferActive = false;

  function reportBytesUsed(): void {
    const newByteCount = sockets.getByteCount() - reportedByteCount;
    reportedByteCount += newByteCount;
    onBytesUsed(newByteCount);
  }

  function setTransferActive(isActive: boolean): void {
    if (isActive === isTransferActive) return;
    isTransferActive = isActive;
    onTransferActiveChange(isActive);
  }

  const request: TransferRequest = {
    streamCount: STREAM_COUNT,
    durationMs: SHORT_SPEED_TEST_DURATION_MS / 2,
  };

  function measureDownload(): Promise<TransferResult> {
    function onPoint({ mbps }: ThroughputPoint): void {
      // A download that has stalled in a dead zone does not load the link.
      setTransferActive(mbps > 0);
      reportBytesUsed();
    }
    return measureTcpDownload(
      { client, clock },
      { ...request, onStart: () => setTransferActive(true), onPoint },
    );
  }

  // Full send buffers accept no write while they load the link, so only the results end an upload.
  function measureUpload(): Promise<TransferResult> {
    let cancelTimeout: CancelTimeout | undefined;
    function onStart(): void {
      setTransferActive(true);
      const timeoutMs = request.durationMs + MAX_UPLOAD_DRAIN_MS;
      cancelTimeout = clock.startTimeout(() => setTransferActive(false), timeoutMs);
    }
    return measureTcpUpload(
      { client, clock },
      { ...request, onStart, onPoint: reportBytesUsed },
    ).finally(() => cancelTimeout?.());
  }

  let download: TransferResult | undefined;
  let upload: TransferResult | undefined;
  let failureReason: FailureReason | null = null;
  signal.addEventListener('abort', reportBytesUsed);
  try {
    download = await measureDownload();
    setTransferActive(false);
    upload = await measureUpload();
  } catch (error) {
    failureReason = getFailureReason(error);
  } finally {
    signal.removeEventListener('abort', reportBytesUsed);
    setTransferActive(false);
    reportBytesUsed();
  }

  const port = client.getPort();
  const resultsByDirection = { download, upload };
  return {
    downMbps: download?.mbps ?? null,
    upMbps: upload?.mbps ?? null,
    isDownLowerBound: Boolean(download?.limitedBy),
    isUpLowerBound: Boolean(upload?.limitedBy),
    risingDirections: transferDirectionSchema.options.filter(
      (direction) => resultsByDirection[direction]?.limitedBy === 'rampUp',
    ),
    failureReason,
    nextPort: failureReason === null ? port : getNextPort(server.portRange, port),
  };
}
