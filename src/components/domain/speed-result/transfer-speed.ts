import type { Measurement } from '@/modules/analysis/assessment/speed-metrics';
import type { Formatters } from '@/modules/format/formatters';
import type { SpeedResult, TransferDirection } from '@/modules/model/speed-result';

export function getTransferSpeed(result: SpeedResult, direction: TransferDirection): Measurement {
  return {
    value: direction === 'download' ? result.downMbps : result.upMbps,
    isLowerBound: Boolean(result[direction]?.limitedBy),
  };
}

/** Returns "100 Mbit/s", "at least 100 Mbit/s" or "not measured". */
export function describeSpeed(
  { formatSpeed }: Formatters,
  { value, isLowerBound }: Measurement,
): string {
  return value === null ? 'not measured' : formatSpeed(value, isLowerBound).text;
}
