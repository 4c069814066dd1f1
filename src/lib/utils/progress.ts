/** `ratio` rises from 0 to 1. */
export type ProgressListener = (ratio: number) => void;

/** Returns the listener of a part of the work that spans `startRatio` to `endRatio` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener,
  startRatio: number,
  endRatio: number,
): ProgressListener {
  return (ratio) => onProgress(startRatio + ratio * (endRatio - startRatio));
}
