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
/** The service refuses with this status until its daily budget renews. */
const REFUSAL_STATUS = 429;
const REFUSAL_RELOAD_DELAY_MS = 60_000;

export type StreamingDependencies = {
  videoPlayer: VideoPlayer;
  createId: () => string;
  clock: Clock;
};

type ServiceFailure = 'refused' | 'serviceError';
type StreamOutcome = 'ended' | 'error' | 'aborted' | ServiceFailure;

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

/**
 * expo-video reports no HTTP status: Android's error follows its retries, and iOS can keep
 * `loading` without one. Resolves to null when the service works or cannot be reached.
 */
async function findServiceFailure({
  videoPlayer,
  createId,
  clock,
}: StreamingDependencies): Promise<ServiceFailure | null> {
  const httpStatus = await runWithTimeoutSignal(clock, PLAYLIST_TIMEOUT_MS, (timeoutSignal) =>
    videoPlayer.requestPlaylistStatus(createId(), timeoutSignal),
  );
  if (httpStatus === REFUSAL_STATUS) return 'refused';
  return httpStatus !== null && isServiceErrorStatus(httpStatus) ? 'serviceError' : null;
}

function playOneStream(
  dependencies: StreamingDependencies,
  context: DriveContext,
  stallTracker: StallTracker,
): Promise<StreamOutcome> {
  const { videoPlayer, createId, clock } = dependencies;
  return new Promise((resolve) => {
    let hasEnded = false;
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
        void findServiceFailure(dependencies).then((failure) => failure && endStream(failure));
      } else {
        endStream(status);
      }
    }

    function abortStream(): void {
      endStream('aborted');
    }

    function endStream(outcome: StreamOutcome): void {
      if (hasEnded) return;
      hasEnded = true;
      context.signal.removeEventListener('abort', abortStream);
      cancelBufferingTimeout?.();
      stopPlayback();
      resolve(outcome);
    }
  });
}

/** Plays the test stream and records its stalls, reloading it whenever it ends or fails. */
export async function streamUntilAborted(
  dependencies: StreamingDependencies,
  context: DriveContext,
): Promise<void> {
  const { signal } = context;
  const stallTracker = createStallTracker(dependencies.clock, context);

  while (!signal.aborted) {
    let outcome = await playOneStream(dependencies, context, stallTracker);
    if (signal.aborted) return;
    if (outcome === 'error') {
      stallTracker.reportInterruption();
      outcome = (await findServiceFailure(dependencies)) ?? 'error';
      if (signal.aborted) return;
    }

    if (outcome === 'ended') stallTracker.reportEnded();
    else if (outcome === 'error') stallTracker.reportNetworkError();
    else stallTracker.reportServiceError();
    const delayMs = outcome === 'refused' ? REFUSAL_RELOAD_DELAY_MS : RELOAD_DELAY_MS;
    await waitForDelay(dependencies.clock, delayMs, signal);
  }
}
