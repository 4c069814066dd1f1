import type { CancelTimeout, Clock } from '@/lib/utils/clock';
import { createDeferred } from '@/lib/utils/deferred';
import type { ThroughputPoint } from '@/modules/model/speed-result';
import { IDLE_TIMEOUT_MS } from '@/modules/network/iperf3/protocol';
import type { Session } from '@/modules/network/iperf3/session';

import { type ByteSample, calculateMbpsBetween } from './throughput';
import type { TransferRequest } from './transfer';

const SAMPLE_INTERVAL_MS = 50;
const POINT_INTERVAL_MS = 250;
export const POINTS_PER_LIVE_WINDOW = 4;

/** Phones fire timers once per frame, so even an idle thread is this late. */
const DISPLAY_FRAME_MS = 17;

/** Timers spend about 2% of a transfer overdue when the network is the limit, and 80% otherwise. */
const SATURATED_LAG_RATIO = 0.5;

/** Times one transfer and samples its byte count until the session closes. */
export type TransferMonitor = {
  samples: readonly ByteSample[];
  /** Each point is the mean speed of the second before it. */
  points: ThroughputPoint[];
  addBytes: (byteCount: number) => void;
  /** Starts the clock. Resolves when the duration is over; rejects when the session fails. */
  runTransfer: () => Promise<void>;
  /** Ends the transfer before its duration is over. */
  endTransfer: () => void;
  isRunning: () => boolean;
  getElapsedMs: () => number;
  /** The requested duration, or less after an early end. */
  getDurationMs: () => number;
  /**
   * Returns by how much the sample timer is overdue. Timers queue behind data events, so a data
   * handler calls this to end the transfer on time.
   */
  pollTimerLagMs: () => number;
  isThreadSaturated: () => boolean;
};

/** `onSample` is called after each sample of the running transfer. */
type MonitorRequest = TransferRequest & { onSample?: () => void };

/** `warmUpMs` is left out of the live speed. */
export function createTransferMonitor(
  clock: Clock,
  { endpoint, scope, closed }: Session,
  { durationMs, onStart, onPoint, onSample }: MonitorRequest,
  warmUpMs = 0,
): TransferMonitor {
  const samples: ByteSample[] = [];
  const points: ThroughputPoint[] = [];
  const liveWindow: ByteSample[] = [];
  const controller = new AbortController();
  const end = createDeferred();
  let isRunning = false;
  let isSampling = false;
  let byteCount = 0;
  let startMs = 0;
  let endMs = durationMs;
  let nextSampleMs = 0;
  let nextPointMs = warmUpMs;
  let lastActivityMs = 0;
  let totalLagMs = 0;
  let cancelSampleTimer: CancelTimeout | undefined;

  function getElapsedMs(): number {
    return clock.getMonotonicTimeMs() - startMs;
  }

  function endTransfer(): void {
    if (isRunning) endMs = Math.min(durationMs, getElapsedMs());
    isRunning = false;
    controller.abort();
    end.resolve();
  }

  function addPoint(sample: ByteSample): void {
    const [windowStart] = liveWindow;
    if (liveWindow.push(sample) > POINTS_PER_LIVE_WINDOW) liveWindow.shift();
    nextPointMs = (Math.floor(sample.elapsedMs / POINT_INTERVAL_MS) + 1) * POINT_INTERVAL_MS;
    if (windowStart === undefined) return;

    const mbps = calculateMbpsBetween(windowStart, sample);
    const point = { elapsedMs: Math.round(Math.min(sample.elapsedMs, durationMs)), mbps };
    points.push(point);
    onPoint?.(point);
  }

  function takeSample(): void {
    const elapsedMs = getElapsedMs();
    const lagMs = Math.max(0, elapsedMs - nextSampleMs - DISPLAY_FRAME_MS);
    if (byteCount !== samples.at(-1)?.byteCount) lastActivityMs = elapsedMs;
    samples.push({ elapsedMs, byteCount });

    nextSampleMs = (Math.floor(elapsedMs / SAMPLE_INTERVAL_MS) + 1) * SAMPLE_INTERVAL_MS;
    cancelSampleTimer?.();
    cancelSampleTimer = clock.startTimeout(takeSample, Math.ceil(nextSampleMs - elapsedMs));
    if (!isRunning) return;

    totalLagMs += lagMs;
    if (elapsedMs >= nextPointMs) addPoint({ elapsedMs, byteCount });
    if (elapsedMs - lastActivityMs >= IDLE_TIMEOUT_MS) scope.reportFailure('connectionLost');
    onSample?.();
    if (elapsedMs >= durationMs) endTransfer();
  }

  scope.signal.addEventListener('abort', endTransfer);
  void closed.then(() => {
    isSampling = false;
    cancelSampleTimer?.();
  });

  return {
    samples,
    points,
    endTransfer,
    getElapsedMs,
    isRunning: () => isRunning,
    getDurationMs: () => endMs,
    isThreadSaturated: () => totalLagMs >= endMs * SATURATED_LAG_RATIO,

    addBytes: (addedByteCount) => {
      byteCount += addedByteCount;
    },

    runTransfer: () => {
      if (!scope.signal.aborted) {
        isRunning = true;
        isSampling = true;
        startMs = clock.getMonotonicTimeMs();
        takeSample();
        onStart?.({ server: endpoint, durationMs, signal: controller.signal });
      }
      return scope.waitFor(end.promise);
    },

    pollTimerLagMs: () => {
      if (!isSampling) return 0;
      const elapsedMs = getElapsedMs();
      const lagMs = elapsedMs - nextSampleMs;
      if (isRunning && elapsedMs >= durationMs) takeSample();
      return lagMs;
    },
  };
}
