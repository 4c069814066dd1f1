import { calculateBoundedMedian } from '@/lib/utils/statistics';
import type { TransferDirection } from '@/modules/model/speed-result';
import type { SpeedSample } from '@/modules/model/survey-events';
import type { SurveySummary } from '@/modules/model/survey-summary';

type MedianSpeed = { mbps: number; isLowerBound: boolean; seriesMbps: number[] };

type SpeedSummary = Pick<
  SurveySummary,
  | 'medianDownMbps'
  | 'medianUpMbps'
  | 'isDownLowerBound'
  | 'isUpLowerBound'
  | 'speedSampleCount'
  | 'failedSpeedSampleCount'
  | 'refusedSpeedSampleCount'
>;

const SAMPLE_FIELDS = {
  download: { speed: 'speedDownMbps', lowerBound: 'isDownLowerBound' },
  upload: { speed: 'speedUpMbps', lowerBound: 'isUpLowerBound' },
} as const;

function hasNoConnection({ failureReason, networkType }: SpeedSample): boolean {
  // Version 1.0.0 stored an offline sample as `unreachable`.
  return failureReason === 'noConnection' || networkType === 'none';
}

/**
 * Returns the speed that `sample` counts as: 0 for a direction that failed without a connection, and
 * null for one that failed because of the server, which says nothing about the network.
 */
export function getCountedSpeedMbps(
  sample: SpeedSample,
  direction: TransferDirection,
): number | null {
  return sample[SAMPLE_FIELDS[direction].speed] ?? (hasNoConnection(sample) ? 0 : null);
}

/** Returns null when no sample counts for `direction`. */
export function calculateMedianSpeed(
  samples: readonly SpeedSample[],
  direction: TransferDirection,
): MedianSpeed | null {
  const fields = SAMPLE_FIELDS[direction];
  const speeds = samples.flatMap((sample) => {
    const mbps = getCountedSpeedMbps(sample, direction);
    return mbps === null ? [] : { value: mbps, isLowerBound: sample[fields.lowerBound] };
  });
  if (speeds.length === 0) return null;

  const { value, isLowerBound } = calculateBoundedMedian(speeds, (speed) => speed.isLowerBound);
  return { mbps: value, isLowerBound, seriesMbps: speeds.map((speed) => speed.value) };
}

export function summarizeSpeedSamples(samples: readonly SpeedSample[]): SpeedSummary {
  const download = calculateMedianSpeed(samples, 'download');
  const upload = calculateMedianSpeed(samples, 'upload');
  const incompleteSamples = samples.filter(
    ({ speedDownMbps, speedUpMbps }) => speedDownMbps === null || speedUpMbps === null,
  );
  const failedSpeedSampleCount = incompleteSamples.filter(hasNoConnection).length;
  return {
    medianDownMbps: download?.mbps ?? null,
    medianUpMbps: upload?.mbps ?? null,
    isDownLowerBound: download?.isLowerBound ?? false,
    isUpLowerBound: upload?.isLowerBound ?? false,
    speedSampleCount: samples.length,
    failedSpeedSampleCount,
    refusedSpeedSampleCount: incompleteSamples.length - failedSpeedSampleCount,
  };
}
