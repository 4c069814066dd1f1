/** The nominal rate, for display. */
export const STREAM_BITRATE_MBPS = 3;

/** The exact rate of the segment in functions/assets. */
export const STREAM_BYTES_PER_SECOND = 374_358;
