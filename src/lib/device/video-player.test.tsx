import { render } from '@testing-library/react-native';
import { VideoView } from 'expo-video';

import { getNativeVideoPlayer } from './native-video-player';
import { createDeviceVideoPlayer } from './video-player';
import { DeviceVideoView } from './video-view';

jest.mock('expo-video', () => ({
  VideoView: jest.fn(() => null),
  createVideoPlayer: () => {
    const { EventEmitter } = jest.requireActual('expo');
    const methods = { play: jest.fn(), pause: jest.fn(), replaceAsync: jest.fn(async () => {}) };
    return Object.assign(new EventEmitter(), methods);
  },
}));

const videoPlayer = createDeviceVideoPlayer('https://video.example');
const nativePlayer = jest.mocked(getNativeVideoPlayer());

function playStream() {
  const listener = { onStatusChange: jest.fn(), onBufferedPosition: jest.fn() };
  return { ...listener, stopPlayback: videoPlayer.playStream('stream-1', listener) };
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(nativePlayer, { playing: false });
});

describe('device video player', () => {
  it('is muted, mixes with other audio and buffers 2 s', () => {
    expect(nativePlayer).toMatchObject({
      muted: true,
      audioMixingMode: 'mixWithOthers',
      bufferOptions: { preferredForwardBufferDuration: 2 },
    });
  });

  it("plays the stream's own playlist without caching", async () => {
    playStream();
    await jest.runAllTimersAsync();
    expect(nativePlayer.replaceAsync).toHaveBeenCalledWith({
      uri: 'https://video.example/stream-1/playlist.m3u8',
      contentType: 'hls',
      useCaching: false,
    });
    expect(nativePlayer.play).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['statusChange', { status: 'loading' }, ['buffering']],
    ['statusChange', { status: 'error' }, ['error']],
    ['statusChange', { status: 'readyToPlay' }, []],
    ['playingChange', { isPlaying: true }, ['playing']],
    ['playingChange', { isPlaying: false }, []],
    ['playToEnd', {}, ['ended']],
  ] as const)('reports %s %j as %j', (eventName, payload, expectedStatuses) => {
    const { onStatusChange } = playStream();
    nativePlayer.emit(eventName, payload as never);
    expect(onStatusChange.mock.calls.flat()).toEqual(expectedStatuses);
  });

  it('reports playing when buffering ends without playingChange', () => {
    const { onStatusChange } = playStream();
    Object.assign(nativePlayer, { playing: true });
    nativePlayer.emit('statusChange', { status: 'readyToPlay' });
    expect(onStatusChange).toHaveBeenCalledWith('playing');
  });

  it('reports a source that fails to load as an error', async () => {
    nativePlayer.replaceAsync.mockRejectedValueOnce(new Error('Failed to load the player item'));
    const { onStatusChange } = playStream();
    await jest.runAllTimersAsync();
    expect(onStatusChange).toHaveBeenCalledWith('error');
  });

  it('reports the buffered position', () => {
    const { onBufferedPosition } = playStream();
    nativePlayer.emit('timeUpdate', { currentTime: 10, bufferedPosition: 12 } as never);
    expect(onBufferedPosition).toHaveBeenCalledWith(12);
  });

  it('removes the source when it is stopped', () => {
    playStream().stopPlayback();
    expect(nativePlayer.replaceAsync).toHaveBeenLastCalledWith(null);
  });

  it('reports nothing after it is stopped', () => {
    const { onStatusChange, stopPlayback } = playStream();
    stopPlayback();
    nativePlayer.emit('playToEnd');
    expect(onStatusChange).not.toHaveBeenCalled();
  });

  it('does not play a source that loads after the stop', async () => {
    playStream().stopPlayback();
    await jest.runAllTimersAsync();
    expect(nativePlayer.play).not.toHaveBeenCalled();
  });

  it.each([
    [503, async () => ({ status: 503 })],
    [null, () => Promise.reject(new Error('Network request failed'))],
  ])('resolves a playlist request to %s', async (expectedStatus, fetch) => {
    Object.assign(globalThis, { fetch });
    const { signal } = new AbortController();
    expect(await videoPlayer.requestPlaylistStatus('stream-1', signal)).toBe(expectedStatus);
  });
});

describe('DeviceVideoView', () => {
  it('shows the same player, without controls', () => {
    render(<DeviceVideoView style={{ width: 64 }} />);
    const [props] = jest.mocked(VideoView).mock.lastCall!;
    expect(props.player).toBe(nativePlayer);
    expect(props.nativeControls).toBe(false);
  });
});
