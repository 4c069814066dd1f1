import { runOnAbort } from '@/lib/utils/abort';
import type { CancelTimeout, Clock } from '@/lib/utils/clock';

import type { RecordingContext, TimeAndPosition } from './run-context';

const MAX_TOLERATED_BUFFERING_MS = 500;

/** Converts the player's status changes into `streamStatus` and stall events. */
export type StallTracker = {
  reportPlaying: () => void;
  /** Playback is buffering or has failed. Repeated reports continue one stall. */
  reportInterruption: () => void;
  /** The playlist request confirmed that the service is not at fault. */
  reportNetworkError: () => void;
  reportServiceError: () => void;
  /** The stream played to its end, so the next one's initial loading follows. */
  reportEnded: () => void;
};

type Interruption = {
  start: TimeAndPosition;
  /** Until this `elapsedMs`, the network is known to have been the cause. */
  confirmedElapsedMs: number;
  cancelStatusUpdate: CancelTimeout;
};

export function createStallTracker(clock: Clock, context: RecordingContext): StallTracker {
  const { runStore, signal, getTimeAndPosition } = context;
  let interruption: Interruption | null = null;

  function startInterruption(): void {
    const start = getTimeAndPosition();
    const cancelStatusUpdate = clock.startTimeout(
      () => runStore.setState({ streamStatus: 'stalled' }),
      MAX_TOLERATED_BUFFERING_MS,
    );
    interruption = { start, confirmedElapsedMs: start.elapsedMs, cancelStatusUpdate };
  }

  function endInterruption(endElapsedMs = getTimeAndPosition().elapsedMs): void {
    if (interruption === null) return;
    const { start, cancelStatusUpdate } = interruption;
    interruption = null;
    cancelStatusUpdate();

    const durationMs = endElapsedMs - start.elapsedMs;
    if (durationMs > MAX_TOLERATED_BUFFERING_MS) {
      context.recordEvent({ kind: 'stall', ...start, durationMs });
    }
  }

  runStore.setState({ streamStatus: 'loading' });
  runOnAbort(signal, () => {
    runStore.setState({ streamStatus: null });
    endInterruption();
  });

  return {
    reportPlaying: () => {
      runStore.setState({ streamStatus: 'playing', hasStreamPlayed: true });
      endInterruption();
    },

    reportInterruption: () => {
      if (interruption === null && runStore.getState().streamStatus === 'playing')
        startInterruption();
    },

    reportNetworkError: () => {
      if (interruption !== null) {
        interruption.confirmedElapsedMs = getTimeAndPosition().elapsedMs;
      } else if (runStore.getState().hasStreamPlayed) {
        // A stream that cannot reload, as after a resume inside an outage, is stalled.
        startInterruption();
      } else {
        runStore.setState({ streamStatus: 'loading' });
      }
    },

    reportServiceError: () => {
      runStore.setState({ streamStatus: 'serviceError' });
      endInterruption(interruption?.confirmedElapsedMs);
    },

    reportEnded: () => {
      runStore.setState({ streamStatus: 'loading' });
      endInterruption();
    },
  };
}
