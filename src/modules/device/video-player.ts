/** `buffering` includes the initial loading. */
export type PlayerStatus = 'buffering' | 'playing' | 'ended' | 'error';

export type PlayerListener = {
  onStatusChange: (status: PlayerStatus) => void;
  /** Reports the media time downloaded so far. While buffering, players report 0 or -1 instead. */
  onBufferedPosition: (bufferedPositionS: number) => void;
};

type StopPlayback = () => void;

/** `streamId` makes every URL of a stream unique, so no cache on the path can serve it. */
export type VideoPlayer = {
  /** Plays one stream at a time. Never calls `listener` synchronously, or after the stop. */
  playStream: (streamId: string, listener: PlayerListener) => StopPlayback;
  /** Resolves to the playlist's HTTP status, or to null on a network error or abort. */
  requestPlaylistStatus: (streamId: string, signal: AbortSignal) => Promise<number | null>;
};
