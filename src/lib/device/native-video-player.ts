import { createVideoPlayer, type VideoPlayer } from 'expo-video';

let sharedPlayer: VideoPlayer | null = null;

function createConfiguredPlayer(): VideoPlayer {
  const player = createVideoPlayer(null);
  // By default, iOS interrupts music and navigation even for a muted player.
  player.muted = true;
  player.audioMixingMode = 'mixWithOthers';
  player.allowsExternalPlayback = false;
  player.timeUpdateEventInterval = 1;
  // By default, Android buffers 50 s, which would hide every shorter outage.
  player.bufferOptions = { preferredForwardBufferDuration: 2, minBufferForPlayback: 0.5 };
  return player;
}

/**
 * Returns the one player that the adapter and the view share. It is never released, because a view
 * that is still mounted throws natively on a released player.
 */
export function getNativeVideoPlayer(): VideoPlayer {
  sharedPlayer ??= createConfiguredPlayer();
  return sharedPlayer;
}
