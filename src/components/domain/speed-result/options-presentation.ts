import type { SpeedResult, SpeedTestOptions } from '@/modules/model/speed-result';

export const DIRECTION_OPTION_LABELS: Record<SpeedTestOptions['direction'], string> = {
  both: 'Both',
  download: 'Download only',
  upload: 'Upload only',
};

/** "TCP · 4 streams · 10 s", followed by the direction when only one is tested. */
export function describeOptions({
  mode,
  streamCount,
  durationS,
  direction,
}: SpeedTestOptions): string {
  const parts = [
    mode.toUpperCase(),
    streamCount === 1 ? '1 stream' : `${streamCount} streams`,
    `${durationS} s`,
  ];
  if (direction !== 'both') parts.push(DIRECTION_OPTION_LABELS[direction]);
  return parts.join(' · ');
}

/** Like `describeOptions`, and says so when a transfer did not run for its whole duration. */
export function describeResultOptions(result: SpeedResult): string {
  const hasEndedEarly = [result.download, result.upload].some(
    (details) => details !== null && details.udpEarlyEndMs !== null,
  );
  return hasEndedEarly ? `${describeOptions(result)} · Ended early` : describeOptions(result);
}
