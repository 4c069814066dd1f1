import type { LinkSpeeds } from '@/modules/measurement/survey/drive/data-estimate';
import type { SpeedTestOptions } from '@/modules/model/speed-result';

import { calculateByteCount } from './throughput';

/** UDP with a fixed target sends at that rate, whatever the link carries. */
export function getFixedRateMbps({ mode, udpTargetMbps }: SpeedTestOptions): number | null {
  return mode === 'udp' ? udpTargetMbps : null;
}

export function estimateSpeedTestBytes(
  options: SpeedTestOptions,
  { downMbps, upMbps }: LinkSpeeds,
): number {
  const mbpsByDirection = { both: (downMbps + upMbps) / 2, download: downMbps, upload: upMbps };
  const meanMbps = getFixedRateMbps(options) ?? mbpsByDirection[options.direction];
  return calculateByteCount(meanMbps, options.durationS * 1000);
}
