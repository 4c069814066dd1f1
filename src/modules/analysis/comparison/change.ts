import type { ComparisonCell } from '@/modules/map/route-overlay';

/** Steady runs can prove a smaller difference, but nobody would notice it. */
const MIN_CHANGE_RATIO = 0.1;
const MIN_DELAY_CHANGE_MS = 5;

/** `same` means that no difference exceeds the runs' own variation. */
export type Change = ComparisonCell['change'];
export type OverallChange = Change | 'mixed';

export const SIGNIFICANT_CHANGES = ['better', 'worse'] as const;

/** `inconclusive` means that both runs measured a figure, but too little of it to compare. */
export type MetricChange = Change | 'inconclusive';

export function combineChanges(changes: readonly (MetricChange | null)[]): OverallChange {
  const hasBetter = changes.includes('better');
  if (changes.includes('worse')) return hasBetter ? 'mixed' : 'worse';
  return hasBetter ? 'better' : 'same';
}

/** Like `combineChanges`, but never `same` while a figure is inconclusive. */
export function combineMetricChanges(
  changes: readonly (MetricChange | null)[],
): OverallChange | 'inconclusive' {
  const change = combineChanges(changes);
  return change === 'same' && changes.includes('inconclusive') ? 'inconclusive' : change;
}

/** A figure's `change` counts when its series agree. A null `seriesChange` is too short a series. */
export function confirmChange(change: Change, seriesChange: Change | null): MetricChange {
  if (change === 'same' || change === seriesChange) return change;
  return seriesChange === null ? 'inconclusive' : 'same';
}

/** Differences up to `toleranceMs`, and those too small to notice, are `same`. */
export function compareDelays(beforeMs: number, afterMs: number, toleranceMs = 0): Change {
  const minChangeMs = Math.max(MIN_DELAY_CHANGE_MS, MIN_CHANGE_RATIO * Math.max(beforeMs, afterMs));
  if (Math.abs(afterMs - beforeMs) <= Math.max(minChangeMs, toleranceMs)) return 'same';
  return afterMs < beforeMs ? 'better' : 'worse';
}

/** Differences too small to notice are `same`. */
export function compareSpeeds(beforeMbps: number, afterMbps: number): Change {
  const minChangeMbps = MIN_CHANGE_RATIO * Math.max(beforeMbps, afterMbps);
  if (Math.abs(afterMbps - beforeMbps) <= minChangeMbps) return 'same';
  return afterMbps > beforeMbps ? 'better' : 'worse';
}
