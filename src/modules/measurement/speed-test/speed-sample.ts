import type { FailureReason, TransferDirection } from '@/modules/model/speed-result';
import { createIperf3Client, type ServerAddress } from '@/modules/network/iperf3/client';
import { getFailureReason } from '@/modules/network/iperf3/iperf3-error';
import { createMeteredSockets } from '@/modules/network/sockets/metered-sockets';
import type { SocketDependencies } from '@/modules/network/sockets/sockets';

import { retryWhileBusy } from './busy-retry';
import { findStableDownloadMbps, findStableUploadMbps } from './stable-rate';
import { measureTcpDownload } from './tcp-download';
import type { TcpTransfer } from './tcp-rate';
import { measureTcpUpload } from './tcp-upload';
import type { TransferDependencies } from './transfer';

/** The most that each direction transfers for. */
const MAX_SAMPLE_DIRECTION_MS = 4000;

const STREAM_COUNT = 4;

/** Ends long enough after the server's count at 1 s that one retransmission cannot span both. */
const MIN_SHORT_UPLOAD_MS = 1250;
const SHORT_UPLOAD_RTT_COUNT = 20;

const SERVER_FAILURE_REASONS: readonly FailureReason[] = [
  'busy',
  'refused',
  'serverError',
  'protocolError',
];

export type SpeedSampleProgress = {
  direction: TransferDirection;
  /** Null until a transfer has a rate. During an upload this counts sent bytes. */
  liveMbps: number | null;
  /** From 0 to 1 for the whole sample. It never decreases, and jumps when a direction ends early. */
  completedRatio: number;
  /** True while the sample waits for a busy server. */
  isServerBusy: boolean;
  bytesUsed: number;
};

type SpeedSampleRequest = {
  server: ServerAddress;
  signal: AbortSignal;
  /** Called when a transfer starts, four times a second during it, and when a direction ends. */
  onProgress?: (progress: SpeedSampleProgress) => void;
};

export type SpeedSampleResult = {
  /** A finished download is kept when the upload fails or is aborted. */
  downMbps: number | null;
  upMbps: number | null;
  /** True when the phone was the limit or the rate was still rising. */
  isDownLowerBound: boolean;
  isUpLowerBound: boolean;
  /** Null when both directions finished, and `userCancelled` when the signal aborted. */
  failureReason: FailureReason | null;
  /** Every payload byte, also after a failure. */
  bytesUsed: number;
};

type SampleContext = TransferDependencies & {
  signal: AbortSignal;
  reportProgress: (changes: Partial<SpeedSampleProgress>) => void;
};

type SampleTransfer = {
  direction: TransferDirection;
  /** The part of MAX_SAMPLE_DIRECTION_MS that an earlier transfer has used. */
  offsetMs?: number;
  durationMs: number;
  findStableMbps?: (transfer: TcpTransfer) => number | null;
};

type SampleRate = { mbps: number; isLowerBound: boolean; isStable: boolean };

/** Whether the server's host answered, so that `reason` is no evidence of a network failure. */
export function isServerFailure(reason: FailureReason): boolean {
  return SERVER_FAILURE_REASONS.includes(reason);
}

async function measureRate(
  context: SampleContext,
  { direction, offsetMs = 0, durationMs, findStableMbps }: SampleTransfer,
): Promise<SampleRate> {
  const measureTcp = direction === 'download' ? measureTcpDownload : measureTcpUpload;
  const startMs = direction === 'download' ? offsetMs : MAX_SAMPLE_DIRECTION_MS + offsetMs;
  let stableMbps: number | null = null;

  function reportLiveSpeed(liveMbps: number | null, elapsedMs: number): void {
    const completedRatio = (startMs + elapsedMs) / (2 * MAX_SAMPLE_DIRECTION_MS);
    context.reportProgress({ direction, liveMbps, completedRatio, isServerBusy: false });
  }

  const onBusy = (): void => context.reportProgress({ liveMbps: null, isServerBusy: true });
  const { mbps, limitedBy } = await retryWhileBusy({ ...context, onBusy }, () =>
    measureTcp(context, {
      streamCount: STREAM_COUNT,
      durationMs,
      onStart: () => reportLiveSpeed(null, 0),
      onPoint: (point) => reportLiveSpeed(point.mbps, point.elapsedMs),
      onReceiverSamples: (transfer, endTransfer) => {
        stableMbps = findStableMbps?.(transfer) ?? null;
        if (stableMbps !== null) endTransfer();
      },
    }),
  );
  return stableMbps === null
    ? { mbps, isLowerBound: limitedBy !== null, isStable: false }
    : { mbps: stableMbps, isLowerBound: limitedBy === 'device', isStable: true };
}

/**
 * The server reports an upload only after its end. A short one is therefore tried when the download
 * was stable, and a second one takes the remaining time if its rate varied.
 */
async function measureUploadRate(
  context: SampleContext,
  download: SampleRate,
): Promise<SampleRate> {
  const rttMs = context.client.getRttMs() ?? 0;
  const shortMs = Math.max(MIN_SHORT_UPLOAD_MS, Math.round(SHORT_UPLOAD_RTT_COUNT * rttMs));
  let offsetMs = 0;
  if (download.isStable && shortMs <= MAX_SAMPLE_DIRECTION_MS / 2) {
    const rate = await measureRate(context, {
      direction: 'upload',
      durationMs: shortMs,
      // A delayed control exchange would overstate slow start, and with it the rate.
      findStableMbps: (transfer) =>
        findStableUploadMbps({ ...transfer, rttMs: Math.min(rttMs, transfer.rttMs) }),
    });
    if (rate.isStable) return rate;
    offsetMs = shortMs;
  }
  const durationMs = MAX_SAMPLE_DIRECTION_MS - offsetMs;
  return measureRate(context, { direction: 'upload', offsetMs, durationMs });
}

/**
 * A TCP download and upload that each stop as soon as their rate is known: after about a second on
 * a stable link, and 4 s at the latest. Every socket is closed by the time it resolves.
 */
export async function measureSpeedSample(
  { sockets: unmeteredSockets, clock }: SocketDependencies,
  { server, signal, onProgress }: SpeedSampleRequest,
): Promise<SpeedSampleResult> {
  const sockets = createMeteredSockets(unmeteredSockets);
  const client = createIperf3Client({ sockets, clock }, { server, signal });
  const context = { client, clock, signal, reportProgress };
  let progress: SpeedSampleProgress = {
    direction: 'download',
    liveMbps: null,
    completedRatio: 0,
    isServerBusy: false,
    bytesUsed: 0,
  };

  function reportProgress(changes: Partial<SpeedSampleProgress>): void {
    progress = { ...progress, ...changes, bytesUsed: sockets.getByteCount() };
    onProgress?.(progress);
  }

  let download: SampleRate | undefined;
  let upload: SampleRate | undefined;
  let failureReason: FailureReason | null = null;
  try {
    download = await measureRate(context, {
      direction: 'download',
      durationMs: MAX_SAMPLE_DIRECTION_MS,
      findStableMbps: findStableDownloadMbps,
    });
    reportProgress({ liveMbps: download.mbps, completedRatio: 0.5 });
    upload = await measureUploadRate(context, download);
    reportProgress({ liveMbps: upload.mbps, completedRatio: 1 });
  } catch (error) {
    failureReason = getFailureReason(error);
  }

  return {
    downMbps: download?.mbps ?? null,
    upMbps: upload?.mbps ?? null,
    isDownLowerBound: download?.isLowerBound ?? false,
    isUpLowerBound: upload?.isLowerBound ?? false,
    failureReason,
    bytesUsed: sockets.getByteCount(),
  };
}
