import { useFormatters } from '@/components/formatters-context';
import type { Quantity } from '@/modules/format/number-formatters';

import { hasCurrentGrade } from '../reading-presentation';
import { useRun } from '../use-run';

export const NO_REPLY: Quantity = { value: 'No reply', unit: '', text: 'No reply' };

/** The last probe's latency or NO_REPLY. Null while the run has no grade. */
export function useLiveLatency(): Quantity | null {
  const { formatLatency } = useFormatters();
  const hasGrade = useRun(hasCurrentGrade);
  const latencyMs = useRun((run) => run.latencyMs);
  if (!hasGrade) return null;
  return latencyMs === null ? NO_REPLY : formatLatency(latencyMs);
}
