import type { Grade } from '@/modules/model/grade';

import type { NumberFormatters, Quantity } from './number-formatters';

const NO_REPLY: Quantity = { value: 'No reply', unit: '', text: 'No reply' };

/** For probes that were sent, where a null `latencyMs` means that none had a reply. */
export function formatReplyLatency(
  { formatLatency }: NumberFormatters,
  latencyMs: number | null,
): Quantity {
  return latencyMs === null ? NO_REPLY : formatLatency(latencyMs);
}

/** For a room's best, last or worst window. Without a `grade`, it was not measured. */
export function formatWindowLatency(
  formatters: NumberFormatters,
  grade: Grade | null,
  latencyMs: number | null,
): Quantity {
  return grade === null
    ? formatters.formatLatency(null)
    : formatReplyLatency(formatters, latencyMs);
}
