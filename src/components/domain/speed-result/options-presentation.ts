import type { SpeedResult, SpeedTestOptions } from '@/modules/model/speed-result';

export const MODE_LABELS: Record<SpeedTestOptions['mode'], string> = { tcp: 'TCP', udp: 'UDP' };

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
    MODE_LABELS[mode],
    streamCount === 1 ? '1 stream' : `${streamCount} streams`,
    `${durationS} s`,
  ];
  if (direction !== 'both') parts.push(DIRECTION_OPTION_LABELS[direction]);
  return parts.join(' · ');
}

/** `describeOptions`, followed by "Ended early" when either transfer has `udpEarlyEndMs`. */
export function describeResultOptions(result: SpeedResult): string {
  const hasEndedEarly = [result.download, result.upload].some(
    (details) => details !== null && details.udpEarlyEndMs !== null,
  );
  return hasEndedEarly ? `${describeOptions(result)} · Ended early` : describeOptions(result);
}
