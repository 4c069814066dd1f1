import { getSideNames } from '@/components/domain/analysis/comparison-presentation';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

export const RUN_SIDES = ['before', 'after'] as const;
export type RunSide = (typeof RUN_SIDES)[number];

const RUN_SIDE_LABELS: Record<RunSide, string> = { before: 'Before', after: 'After' };

export function getRunLabels(comparison: Comparison): Record<RunSide, string> {
  return getSideNames(comparison) ?? RUN_SIDE_LABELS;
}
