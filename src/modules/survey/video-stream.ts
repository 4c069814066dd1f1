// The app and the `serveVideoStream` function share these values.

export const STREAM_BITRATE_MBPS = 3;
export const STREAM_BYTES_PER_SECOND = (STREAM_BITRATE_MBPS * 1_000_000) / 8;
