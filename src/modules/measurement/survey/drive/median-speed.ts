import { median } from 'simple-statistics';

import type { TransferDirection } from '@/modules/model/speed-result';
import type { SpeedSample } from '@/modules/model/survey-events';

type MedianSpeed = { mbps: number; isLowerBound: boolean; seriesMbps: number[] };

const SAMPLE_FIELDS = {
  download: { speed: 'speedDownMbps', lowerBound: 'isDownLowerBound' },
  upload: { speed: 'speedUpMbps', lowerBound: 'isUpLowerBound' },
} as const;

/**
 * Returns the speed that `sample` counts as: 0 for a direction that failed without a connection, and
 * null for one that failed because of the server, which says nothing about the network.
 */
export function getCountedSpeedMbps(
  sample: SpeedSample,
  direction: TransferDirection,
): number | null {
  // Version 1.0.0 stored an offline sample as `unreachable`.
  const hasNoConnection = sample.failureReason === 'noConnection' || sample.networkType === 'none';
  return sample[SAMPLE_FIELDS[direction].speed] ?? (hasNoConnection ? 0 : null);
}

/** Returns null when no sample counts for `direction`. */
export function calculateMedianSpeed(
  samples: readonly SpeedSample[],
  direction: TransferDirection,
): MedianSpeed | null {
  const fields = SAMPLE_FIELDS[direction];
  const speeds = samples.flatMap((sample) => {
    const mbps = getCountedSpeedMbps(sample, direction);
    return mbps === null ? [] : { mbps, isLowerBound: sample[fields.lowerBound] };
  });
  if (speeds.length === 0) return null;

  const seriesMbps = speeds.map(({ mbps }) => mbps);
  const highestPossibleMbps = speeds.map(({ mbps, isLowerBound }) =>
    isLowerBound ? Number.MAX_SAFE_INTEGER : mbps,
  );
  const mbps = median(seriesMbps);
  return { mbps, isLowerBound: median(highestPossibleMbps) > mbps, seriesMbps };
}
