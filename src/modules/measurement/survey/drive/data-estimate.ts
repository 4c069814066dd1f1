import { HOUR_MS } from '@/lib/utils/durations';
import { SHORT_SPEED_TEST_DURATION_MS } from '@/modules/measurement/speed-test/short-speed-test';
import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';
import type { NetworkType } from '@/modules/model/network';
import type { DriveMode } from '@/modules/model/survey-summary';
import type { Test } from '@/modules/model/test-record';

import { SAMPLE_INTERVAL_MS, SPEED_SLOT_INTERVAL_MS } from '../survey-timing';

/** The video stream's nominal rate, for display. */
export const STREAM_BITRATE_MBPS = 3;

/** The exact rate of the segment in functions/assets. */
export const STREAM_BYTES_PER_SECOND = 374_358;

/** A HEAD request and its response with TLS and TCP overhead. The platforms report no count. */
export const ESTIMATED_PROBE_BYTES = 1000;

export type LinkSpeeds = { downMbps: number; upMbps: number };

/** What the estimate assumes until a cellular speed has been measured. */
export const ASSUMED_SPEEDS: LinkSpeeds = { downMbps: 100, upMbps: 20 };

function getMeasuredSpeeds(test: Test): LinkSpeeds | null {
  if (test.type === 'speed' && test.speedResult.mode === 'udp') return null;
  const [downMbps, upMbps] =
    test.type === 'speed'
      ? [test.speedResult.downMbps, test.speedResult.upMbps]
      : [test.surveySummary.medianDownMbps, test.surveySummary.medianUpMbps];
  return downMbps === null || upMbps === null ? null : { downMbps, upMbps };
}

/**
 * Returns the last TCP speeds measured in both directions on `networkType`, because one type of network
 * predicts nothing about another. `tests` is ordered newest first.
 */
export function findLastSpeeds(
  tests: readonly Test[],
  networkType: NetworkType,
): LinkSpeeds | null {
  const lastTest = tests.find(
    (test) => test.networkType === networkType && getMeasuredSpeeds(test) !== null,
  );
  return lastTest === undefined ? null : getMeasuredSpeeds(lastTest);
}

/** Coverage and room surveys use as much as mode `quality`. Only `speed30` depends on `speeds`. */
export function estimateBytesPerHour(mode: DriveMode, speeds = ASSUMED_SPEEDS): number {
  const meanMbps = (speeds.downMbps + speeds.upMbps) / 2;
  const bytesPerSlot = calculateByteCount(meanMbps, SHORT_SPEED_TEST_DURATION_MS);
  const transferBytesByMode = {
    quality: 0,
    speed30: (HOUR_MS / SPEED_SLOT_INTERVAL_MS) * bytesPerSlot,
    stream: (HOUR_MS / 1000) * STREAM_BYTES_PER_SECOND,
  };
  return (HOUR_MS / SAMPLE_INTERVAL_MS) * ESTIMATED_PROBE_BYTES + transferBytesByMode[mode];
}
