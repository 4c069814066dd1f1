import { useFormatters } from '@/components/domain/formatters-context';
import type { Quantity } from '@/modules/format/number-formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';

import { hasCurrentGrade } from '../reading-presentation';
import { useRun } from '../use-run';

/** The last probe's latency, or "No reply" without a unit. Null while the run has no grade. */
export function useLiveLatency(): Quantity | null {
  const formatters = useFormatters();
  const hasGrade = useRun(hasCurrentGrade);
  const latencyMs = useRun((run) => run.latencyMs);
  return hasGrade ? formatReplyLatency(formatters, latencyMs) : null;
}
