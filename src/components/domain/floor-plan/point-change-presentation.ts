import type { PointChange } from '@/modules/analysis/comparison/floor-comparison';
import type { HeatMapSample } from '@/modules/analysis/heat-map/heat-map';
import type { Formatters } from '@/modules/format/formatters';
import { pluralizeNoun } from '@/modules/format/number-formatters';
import { getPointSpeed } from '@/modules/model/current-points';
import { hasNoConnection } from '@/modules/model/point-totals';

import type { LegendEntry } from './heat-map-presentation';

export const CHANGE_BANDS: (LegendEntry & { outcomes: PointChange['outcome'][] })[] = [
  { color: '#D92843', label: 'Worse', outcomes: ['worse'] },
  { color: '#C3CAD8', label: 'Same or mixed', outcomes: ['same', 'mixed'] },
  { color: '#12A874', label: 'Better', outcomes: ['better'] },
];

export const CHANGE_COLORS = CHANGE_BANDS.map(({ color }) => color);

export function describeChangeMap(formatters: Formatters): string {
  return `Change in download, in ${formatters.formatSpeed(0).unit}. Colours are estimates, and also count upload, latency and loss.`;
}

export function listChangeSamples(changes: readonly PointChange[]): HeatMapSample[] {
  return changes.flatMap(({ after, outcome }) => {
    const bandIndex = CHANGE_BANDS.findIndex(({ outcomes }) => outcomes.includes(outcome));
    return bandIndex === -1 ? [] : { position: after.position, level: bandIndex + 0.5 };
  });
}

/** Returns null when the later point has no connection, or the difference is unknown. */
export function formatDownloadChange(
  { formatSpeed }: Formatters,
  { before, after }: PointChange,
): string | null {
  const beforeSpeed = getPointSpeed(before, 'download');
  const afterSpeed = getPointSpeed(after, 'download');
  if (beforeSpeed.value === null || afterSpeed.value === null || hasNoConnection(after))
    return null;

  const isFaster = afterSpeed.value >= beforeSpeed.value;
  const [slower, faster] = isFaster ? [beforeSpeed, afterSpeed] : [afterSpeed, beforeSpeed];
  if (slower.isLowerBound) return null;
  const difference = formatSpeed(Math.abs(afterSpeed.value - beforeSpeed.value)).value;
  const [boundSymbol, sign] = isFaster ? ['≥', '+'] : ['≤', '−'];
  return `${faster.isLowerBound ? boundSymbol : ''}${sign}${difference}`;
}

export function describePointChanges(changes: readonly PointChange[]): string {
  const formatOutcomeCount = (outcome: PointChange['outcome']): string =>
    String(changes.filter((change) => change.outcome === outcome).length || 'none');
  return `Of ${changes.length} repeated ${pluralizeNoun('point', changes.length)}, ${formatOutcomeCount('better')} got better and ${formatOutcomeCount('worse')} got worse.`;
}
