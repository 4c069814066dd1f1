import { createStore, type StoreApi } from 'zustand/vanilla';

import { runOnAbort } from '@/lib/utils/abort';
import type { Clock } from '@/lib/utils/clock';
import { startInterval } from '@/lib/utils/interval';
import type { NetworkMonitor } from '@/modules/device/device-state';
import type { PlayerListener, PlayerStatus, VideoPlayer } from '@/modules/device/video-player';

/** Longer than a stall's threshold, as on a phone. */
const INITIAL_LOADING_MS = 800;
const FORWARD_BUFFER_S = 2;

export type StreamCondition = 'normal' | 'throttled' | 'outage' | 'serviceError' | 'refused';

const BEHAVIORS: Record<StreamCondition, { status: PlayerStatus; httpStatus: number | null }> = {
  normal: { status: 'playing', httpStatus: 200 },
  throttled: { status: 'buffering', httpStatus: 200 },
  outage: { status: 'error', httpStatus: null },
  serviceError: { status: 'error', httpStatus: 503 },
  // VideoPlayerObserver.swift reports `error` only once the item has failed, and VideoPlayer.kt only
  // once ExoPlayer has given up. Until then, refused segments are an empty buffer.
  refused: { status: 'buffering', httpStatus: 429 },
};

type FakeVideoState = { condition: StreamCondition; isStreamOpen: boolean };

export type FakeVideoPlayer = VideoPlayer & StoreApi<FakeVideoState>;

/** A player that follows `condition` at once, and has an outage while the phone is offline. */
export function createFakeVideoPlayer(
  clock: Clock,
  networkMonitor: NetworkMonitor,
): FakeVideoPlayer {
  const store = createStore<FakeVideoState>(() => ({ condition: 'normal', isStreamOpen: false }));

  function getCondition(): StreamCondition {
    return networkMonitor.getState().type === 'none' ? 'outage' : store.getState().condition;
  }

  function startPlayback(listener: PlayerListener, signal: AbortSignal): void {
    let status: PlayerStatus = 'buffering';
    let playedDurationS = 0;

    function updateStatus(): void {
      const previousStatus = status;
      status = BEHAVIORS[getCondition()].status;
      if (status !== previousStatus) listener.onStatusChange(status);
    }

    runOnAbort(signal, store.subscribe(updateStatus));
    runOnAbort(signal, networkMonitor.subscribe(updateStatus));
    updateStatus();
    startInterval(clock, 1000, signal, () => {
      const isPlaying = status === 'playing';
      // `bufferedPosition` in VideoPlayer.kt is 0 while the player buffers.
      listener.onBufferedPosition(isPlaying ? playedDurationS + FORWARD_BUFFER_S : 0);
      if (isPlaying) playedDurationS += 1;
    });
  }

  return {
    ...store,
    requestPlaylistStatus: async () => BEHAVIORS[getCondition()].httpStatus,

    playStream: (streamId, listener) => {
      if (store.getState().isStreamOpen) {
        throw new Error(`playStream(${streamId}) was called before the previous stream stopped`);
      }
      store.setState({ isStreamOpen: true });

      const controller = new AbortController();
      const cancelBuffering = clock.startTimeout(() => listener.onStatusChange('buffering'), 0);
      const cancelPlayback = clock.startTimeout(
        () => startPlayback(listener, controller.signal),
        INITIAL_LOADING_MS,
      );
      return () => {
        cancelBuffering();
        cancelPlayback();
        controller.abort();
        store.setState({ isStreamOpen: false });
      };
    },
  };
}
