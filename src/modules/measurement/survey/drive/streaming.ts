import { runWithTimeoutSignal } from '@/lib/utils/abort';
import type { CancelTimeout, Clock } from '@/lib/utils/clock';
import { waitForDelay } from '@/lib/utils/timeouts';
import type { PlayerStatus, VideoPlayer } from '@/modules/device/video-player';
import { isServiceErrorStatus } from '@/modules/network/probe/probe';

import { STREAM_BYTES_PER_SECOND } from './data-estimate';
import type { DriveContext } from './drive-run';
import { createStallTracker, type StallTracker } from './stall-tracker';

/** A player can wait on a dead connection without ever reporting an error. */
const BUFFERING_TIMEOUT_MS = 15_000;
const PLAYLIST_TIMEOUT_MS = 3000;
const RELOAD_DELAY_MS = 1000;

export type StreamingDependencies = {
  videoPlayer: VideoPlayer;
  createId: () => string;
  clock: Clock;
};

type StreamOutcome = 'ended' | 'error' | 'aborted';

/** The players expose no byte count, so it is derived from the buffered media time. */
function createByteCounter({ countBytes }: DriveContext): (bufferedPositionS: number) => void {
  let countedPositionS = 0;
  return (bufferedPositionS) => {
    if (bufferedPositionS <= countedPositionS) return;
    const addedDurationS = bufferedPositionS - countedPositionS;
    countedPositionS = bufferedPositionS;
    countBytes(Math.round(addedDurationS * STREAM_BYTES_PER_SECOND));
  };
}

function playOneStream(
  { videoPlayer, createId, clock }: StreamingDependencies,
  context: DriveContext,
  stallTracker: StallTracker,
): Promise<StreamOutcome> {
  return new Promise((resolve) => {
    let cancelBufferingTimeout: CancelTimeout | null = startBufferingTimeout();
    const stopPlayback = videoPlayer.playStream(createId(), {
      onStatusChange: handleStatus,
      onBufferedPosition: createByteCounter(context),
    });
    context.signal.addEventListener('abort', abortStream);

    function startBufferingTimeout(): CancelTimeout {
      return clock.startTimeout(() => endStream('error'), BUFFERING_TIMEOUT_MS);
    }

    function handleStatus(status: PlayerStatus): void {
      if (status === 'playing') {
        cancelBufferingTimeout?.();
        cancelBufferingTimeout = null;
        stallTracker.reportPlaying();
      } else if (status === 'buffering') {
        cancelBufferingTimeout ??= startBufferingTimeout();
        stallTracker.reportInterruption();
      } else {
        endStream(status);
      }
    }

    function abortStream(): void {
      endStream('aborted');
    }

    function endStream(outcome: StreamOutcome): void {
      context.signal.removeEventListener('abort', abortStream);
      cancelBufferingTimeout?.();
      stopPlayback();
      resolve(outcome);
    }
  });
}

async function isServiceFailing({
  videoPlayer,
  createId,
  clock,
}: StreamingDependencies): Promise<boolean> {
  const httpStatus = await runWithTimeoutSignal(clock, PLAYLIST_TIMEOUT_MS, (timeoutSignal) =>
    videoPlayer.requestPlaylistStatus(createId(), timeoutSignal),
  );
  return httpStatus !== null && isServiceErrorStatus(httpStatus);
}

/** Plays the test stream and records its stalls, reloading it whenever it ends or fails. */
export async function streamUntilAborted(
  dependencies: StreamingDependencies,
  context: DriveContext,
): Promise<void> {
  const { signal } = context;
  const stallTracker = createStallTracker(dependencies.clock, context);

  async function reportPlayerError(): Promise<void> {
    stallTracker.reportInterruption();
    const isServiceError = await isServiceFailing(dependencies);
    if (signal.aborted) return;
    if (isServiceError) stallTracker.reportServiceError();
    else stallTracker.reportNetworkError();
  }

  while (!signal.aborted) {
    const outcome = await playOneStream(dependencies, context, stallTracker);
    if (signal.aborted) return;
    if (outcome === 'ended') stallTracker.reportEnded();
    else await reportPlayerError();
    await waitForDelay(dependencies.clock, RELOAD_DELAY_MS, signal);
  }
}
