import { TIME_SHARE_KEYS, type TimeShares } from '@/modules/analysis/outages/time-shares';

import type { NumberFormatters } from './number-formatters';

type TimeShareTexts = Record<(typeof TIME_SHARE_KEYS)[number], string>;

/** Returns percentages that sum to 100%. An absent share counts as 0. */
export function formatTimeShares(
  { formatShares }: NumberFormatters,
  shares: Partial<TimeShares> | null,
): TimeShareTexts {
  const ratios = TIME_SHARE_KEYS.map((key) => shares?.[key] ?? 0);
  const [good = '', fair = '', poor = '', none = '', unmeasured = ''] = formatShares(ratios);
  return { good, fair, poor, none, unmeasured };
}
