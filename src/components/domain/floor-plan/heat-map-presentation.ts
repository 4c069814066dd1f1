import { BAND_LIMITS, type HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import type { Formatters } from '@/modules/format/formatters';

import { METRIC_PRESENTATIONS } from '../analysis/metric-presentation';

export const NO_CONNECTION_COLOR = '#5D687E';
const VALUE_COLORS = ['#D92843', '#F2702F', '#F5A800', '#8FC446', '#12A874'];

/** By band index. A plan is white in both themes, so the colours do not depend on the theme. */
export const BAND_COLORS = [NO_CONNECTION_COLOR, ...VALUE_COLORS];

/** Of the whole layer, so that the plan's walls show through. */
export const HEAT_MAP_OPACITY = 0.55;

export type LegendEntry = { color: string; label: string };

/** Returns the bands from worst to best, each labelled with its range. */
export function listLegendEntries(formatters: Formatters, metric: HeatMapMetric): LegendEntry[] {
  const isLatency = metric === 'latency';
  const formatLimit = isLatency ? formatters.formatLatency : formatters.formatNominalSpeed;
  const limits = BAND_LIMITS[metric].map((limit) => formatLimit(limit).value);

  return VALUE_COLORS.map((color, index) => {
    const lowerLimit = limits[isLatency ? index : index - 1];
    const upperLimit = limits[isLatency ? index - 1 : index];
    if (lowerLimit === undefined) return { color, label: `Under ${upperLimit}` };
    if (upperLimit === undefined) return { color, label: `${lowerLimit}+` };
    return { color, label: `${lowerLimit}–${upperLimit}` };
  });
}

export function describeHeatMap(formatters: Formatters, metric: HeatMapMetric): string {
  const formatValue = metric === 'latency' ? formatters.formatLatency : formatters.formatSpeed;
  return `${METRIC_PRESENTATIONS[metric].label} in ${formatValue(0).unit}. Colours are estimates.`;
}
