import { isSameSpot } from '@/modules/analysis/assessment/spots';
import type { Comparison } from '@/modules/analysis/comparison/comparison';
import { getTestTitle } from '@/modules/format/test-title';

export const RUN_SIDES = ['before', 'after'] as const;
export type RunSide = (typeof RUN_SIDES)[number];

export const RUN_SIDE_LABELS: Record<RunSide, string> = { before: 'Before', after: 'After' };

export function hasDifferentSpots({ kind, before, after }: Comparison): boolean {
  return kind === 'room' && !isSameSpot(before, after);
}

/** Returns the spot names for surveys of two different spots, otherwise RUN_SIDE_LABELS. */
export function getRunLabels(comparison: Comparison): Record<RunSide, string> {
  if (!hasDifferentSpots(comparison)) return RUN_SIDE_LABELS;
  return { before: getTestTitle(comparison.before), after: getTestTitle(comparison.after) };
}
