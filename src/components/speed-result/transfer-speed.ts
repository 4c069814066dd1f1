import type { Formatters } from '@/modules/format/formatters';
import type { Quantity } from '@/modules/format/number-formatters';
import type { SpeedResult, TransferDirection } from '@/modules/model/speed-result';

/** `text` reads "100 Mbit/s", "at least 100 Mbit/s" or "not measured". */
type TransferSpeed = Quantity & { isMeasured: boolean; isLowerBound: boolean };

export function formatTransferSpeed(
  result: SpeedResult,
  direction: TransferDirection,
  { formatSpeed }: Formatters,
): TransferSpeed {
  const mbps = direction === 'download' ? result.downMbps : result.upMbps;
  const speed = formatSpeed(mbps);
  if (mbps === null)
    return { ...speed, text: 'not measured', isMeasured: false, isLowerBound: false };

  const isLowerBound = Boolean(result[direction]?.limitedBy);
  const text = isLowerBound ? `at least ${speed.text}` : speed.text;
  return { ...speed, text, isMeasured: true, isLowerBound };
}
