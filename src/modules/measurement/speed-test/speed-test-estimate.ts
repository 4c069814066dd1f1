import type { LinkSpeeds } from '@/modules/measurement/survey/drive/data-estimate';
import { listDirections, type SpeedTestOptions } from '@/modules/model/speed-result';

import { getTransferDurationMs } from './progress';
import { calculateByteCount } from './throughput';

/** UDP with a fixed target sends at that rate, whatever the link carries. */
export function getFixedRateMbps({ mode, udpTargetMbps }: SpeedTestOptions): number | null {
  return mode === 'udp' ? udpTargetMbps : null;
}

/** The transfer time of all directions, which a server at a long `rttMs` extends. */
export function estimateTransferMs(options: SpeedTestOptions, rttMs: number): number {
  return getTransferDurationMs(options, rttMs) * listDirections(options).length;
}

export function estimateSpeedTestBytes(
  options: SpeedTestOptions,
  { downMbps, upMbps }: LinkSpeeds,
  rttMs: number,
): number {
  const mbpsByDirection = { both: (downMbps + upMbps) / 2, download: downMbps, upload: upMbps };
  const meanMbps = getFixedRateMbps(options) ?? mbpsByDirection[options.direction];
  return calculateByteCount(meanMbps, estimateTransferMs(options, rttMs));
}
