import { median } from 'simple-statistics';

import type { TransferDirection } from '@/modules/model/speed-result';
import type { SpeedSample } from '@/modules/model/survey-events';

type MedianSpeed = { mbps: number; isLowerBound: boolean; seriesMbps: number[] };

const SAMPLE_FIELDS = {
  download: { speed: 'speedDownMbps', lowerBound: 'isDownLowerBound' },
  upload: { speed: 'speedUpMbps', lowerBound: 'isUpLowerBound' },
} as const;

/** Returns null when no sample measured `direction`. */
export function calculateMedianSpeed(
  samples: readonly SpeedSample[],
  direction: TransferDirection,
): MedianSpeed | null {
  const fields = SAMPLE_FIELDS[direction];
  const speeds = samples.flatMap((sample) => {
    const mbps = sample[fields.speed];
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
