import type { VideoPlayer } from '@/modules/device/video-player';

import { deviceLogger } from './logger';
import { getNativeVideoPlayer } from './native-video-player';

/** `streamUrl` is the URL of the `serveVideoStream` function, or of a CDN in front of it. */
export function createDeviceVideoPlayer(streamUrl: string): VideoPlayer {
  function getPlaylistUrl(streamId: string): string {
    return `${streamUrl}/${streamId}/playlist.m3u8`;
  }

  return {
    playStream: (streamId, { onStatusChange, onBufferedPosition }) => {
      const player = getNativeVideoPlayer();
      let isStopped = false;

      const subscriptions = [
        player.addListener('statusChange', ({ status }) => {
          if (status === 'loading') onStatusChange('buffering');
          if (status === 'error') onStatusChange('error');
          // iOS reports `readyToPlay` before playback, and can end buffering without `playingChange`.
          if (status === 'readyToPlay' && player.playing) onStatusChange('playing');
        }),
        player.addListener('playingChange', ({ isPlaying }) => {
          if (isPlaying) onStatusChange('playing');
        }),
        player.addListener('playToEnd', () => onStatusChange('ended')),
        player.addListener('timeUpdate', (event) => onBufferedPosition(event.bufferedPosition)),
      ];

      player
        .replaceAsync({ uri: getPlaylistUrl(streamId), contentType: 'hls', useCaching: false })
        .then(() => {
          if (!isStopped) player.play();
        })
        .catch((error: unknown) => {
          deviceLogger.logError(`replaceAsync failed for streamId=${streamId}`, error);
          if (!isStopped) onStatusChange('error');
        });

      return () => {
        isStopped = true;
        for (const subscription of subscriptions) subscription.remove();
        player.pause();
        // A paused player continues to download until its source is removed.
        void player.replaceAsync(null);
      };
    },

    requestPlaylistStatus: (streamId, signal) =>
      fetch(getPlaylistUrl(streamId), { method: 'HEAD', signal }).then(
        (response) => response.status,
        () => null,
      ),
  };
}
