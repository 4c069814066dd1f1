import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';

/** A direction transfers for about 1 s on a stable link, and for 4 s on a varying one. */
const TYPICAL_DIRECTION_MS = 2500;

export const ASSUMED_WIFI_SPEEDS = { downMbps: 100, upMbps: 28 };

export function estimateSpeedSampleBytes({ downMbps, upMbps } = ASSUMED_WIFI_SPEEDS): number {
  return calculateByteCount(downMbps + upMbps, TYPICAL_DIRECTION_MS);
}
