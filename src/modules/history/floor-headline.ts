import { assessFloor } from '@/modules/analysis/floors/floor-assessment';
import type { Formatters } from '@/modules/format/formatters';
import { pluralizeNoun } from '@/modules/format/number-formatters';
import { createQuantity, type Quantity } from '@/modules/format/number-formatters';
import type { PointTotals } from '@/modules/model/point-totals';

/** Returns the figure behind a floor's conclusion, or null for a survey without points. */
export function getFloorHeadline(totals: PointTotals, formatters: Formatters): Quantity | null {
  const { formatInteger, formatLatency, formatPercent, formatSpeed } = formatters;
  const { pointCount, noConnectionCount } = totals;
  const appendToUnit = ({ value, unit }: Quantity, suffix: string): Quantity =>
    createQuantity(value, `${unit} ${suffix}`);

  switch (assessFloor(totals).finding) {
    case 'noConnection':
      return createQuantity(
        formatInteger(noConnectionCount),
        pluralizeNoun('dead spot', noConnectionCount),
      );
    case 'loss':
      return createQuantity(formatPercent(totals.maxLossRatio), 'loss at worst');
    case 'lowDownload':
    case 'noProblem':
      return appendToUnit(formatSpeed(totals.minDownMbps, totals.isMinDownLowerBound), 'at worst');
    case 'lowUpload':
      return appendToUnit(formatSpeed(totals.minUpMbps), 'up at worst');
    case 'delay':
      return appendToUnit(formatLatency(totals.maxLatencyMs), 'at worst');
    case 'pointsUnmeasured':
      return createQuantity(
        `${formatInteger(totals.unmeasuredCount)} of ${formatInteger(pointCount)}`,
        'not measured',
      );
    case 'weakPointsSkipped':
    case 'tooFewPoints':
      if (pointCount === 0) return null;
      return createQuantity(formatInteger(pointCount), pluralizeNoun('point', pointCount));
  }
}
