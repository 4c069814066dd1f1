import { calculateByteCount } from '@/modules/measurement/speed-test/throughput';

/** How long each direction of a speed sample transfers on a stable link. */
const TYPICAL_DIRECTION_MS = 1250;

export const ASSUMED_WIFI_SPEEDS = { downMbps: 100, upMbps: 28 };

export function estimatePointBytes({ downMbps, upMbps } = ASSUMED_WIFI_SPEEDS): number {
  return calculateByteCount(downMbps + upMbps, TYPICAL_DIRECTION_MS);
}
