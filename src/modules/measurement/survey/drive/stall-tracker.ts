import { runOnAbort } from '@/lib/utils/abort';
import type { CancelTimeout, Clock } from '@/lib/utils/clock';

import type { TimeAndPosition } from '../run-context';
import type { DriveContext } from './drive-run';

// Buffering is a stall once it lasts longer than the threshold for its situation.
const PLAYBACK_THRESHOLD_MS = 500;
const FIRST_LOAD_THRESHOLD_MS = 10_000;
/** A stream that opens again, as after a resume, has an empty buffer even on a fast link. */
const RELOAD_THRESHOLD_MS = 3000;

/** Converts the player's status changes into `streamStatus`, `stallStart` and stall events. */
export type StallTracker = {
  reportPlaying: () => void;
  /** Playback is buffering or has failed. Repeated reports continue one stall. */
  reportInterruption: () => void;
  /** The playlist request confirmed that the service is not at fault. */
  reportNetworkError: () => void;
  reportServiceError: () => void;
  /** The stream played to its end, so the next one's loading follows. */
  reportEnded: () => void;
};

type Interruption = {
  start: TimeAndPosition;
  thresholdMs: number;
  /** Until this `elapsedMs`, the network is known to have been the cause. */
  confirmedElapsedMs: number;
  cancelStatusUpdate: CancelTimeout;
};

export function createStallTracker(clock: Clock, context: DriveContext): StallTracker {
  const { getRun, updateRun, signal, getTimeAndPosition } = context;
  let interruption: Interruption | null = null;

  function startInterruption(thresholdMs: number): void {
    const start = getTimeAndPosition();
    const cancelStatusUpdate = clock.startTimeout(
      () => updateRun({ streamStatus: 'stalled', stallStart: start }),
      thresholdMs,
    );
    interruption = { start, thresholdMs, confirmedElapsedMs: start.elapsedMs, cancelStatusUpdate };
  }

  function endInterruption(endElapsedMs = getTimeAndPosition().elapsedMs): void {
    if (interruption === null) return;
    const { start, thresholdMs, cancelStatusUpdate } = interruption;
    interruption = null;
    cancelStatusUpdate();
    updateRun({ stallStart: null });

    const durationMs = endElapsedMs - start.elapsedMs;
    if (durationMs > thresholdMs) context.recordEvent({ kind: 'stall', ...start, durationMs });
  }

  function startLoading(): void {
    const { hasStreamPlayed } = getRun();
    updateRun({ streamStatus: 'loading' });
    startInterruption(hasStreamPlayed ? RELOAD_THRESHOLD_MS : FIRST_LOAD_THRESHOLD_MS);
  }

  startLoading();
  runOnAbort(signal, () => {
    updateRun({ streamStatus: null });
    endInterruption();
  });

  return {
    reportPlaying: () => {
      updateRun({ streamStatus: 'playing', hasStreamPlayed: true });
      endInterruption();
    },

    reportInterruption: () => {
      const isPlaying = interruption === null && getRun().streamStatus === 'playing';
      if (isPlaying) startInterruption(PLAYBACK_THRESHOLD_MS);
    },

    reportNetworkError: () => {
      if (interruption === null) startLoading();
      else interruption.confirmedElapsedMs = getTimeAndPosition().elapsedMs;
    },

    reportServiceError: () => {
      updateRun({ streamStatus: 'serviceError', hadVideoServiceError: true });
      endInterruption(interruption?.confirmedElapsedMs);
    },

    reportEnded: () => {
      endInterruption();
      // A failed write of that stall pauses the run.
      if (!signal.aborted) startLoading();
    },
  };
}
