import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import type { Formatters } from '@/modules/format/formatters';
import type { Quantity } from '@/modules/format/number-formatters';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { FAILURE_PRESENTATIONS } from '../speed-result/failure-presentation';

export function getPointTitle(point: Pick<MeasurementPoint, 'label' | 'pointNumber'>): string {
  return point.label ?? `Point ${point.pointNumber}`;
}

export function formatPointMetric(
  { formatSpeed, formatLatency }: Formatters,
  point: MeasurementPoint,
  metric: HeatMapMetric,
): Quantity {
  switch (metric) {
    case 'download':
      return formatSpeed(point.downMbps, point.isDownLowerBound);
    case 'upload':
      return formatSpeed(point.upMbps, point.isUpLowerBound);
    case 'latency':
      return formatLatency(point.latencyMs);
  }
}

/** Everything that was measured at `point`, and why the rest was not. */
export function describePointReading(formatters: Formatters, point: MeasurementPoint): string {
  const formatMetric = (metric: HeatMapMetric): string =>
    formatPointMetric(formatters, point, metric).text;
  return [
    point.failureReason !== null && FAILURE_PRESENTATIONS[point.failureReason].title,
    point.downMbps !== null && `${formatMetric('download')} down`,
    point.upMbps !== null && `${formatMetric('upload')} up`,
    point.latencyMs !== null && formatMetric('latency'),
  ]
    .filter((text) => text !== false)
    .join(' · ');
}

/**
 * Names the access point of `point`, with its band as the unit. The one used beside the router is
 * "Router", and the others are numbered in order of use. Null when the phone revealed neither.
 */
export function formatAccessPoint(
  { accessPointId, band }: MeasurementPoint,
  points: readonly MeasurementPoint[],
): { value: string; unit: string } | null {
  if (accessPointId === null) return band && { value: band, unit: 'GHz' };

  const routerId = points.find((point) => point.isReferenceMeasurement)?.accessPointId;
  const accessPointIds = [...new Set(points.flatMap((point) => point.accessPointId ?? []))];
  return {
    value:
      accessPointId === routerId ? 'Router' : `No. ${accessPointIds.indexOf(accessPointId) + 1}`,
    unit: band === null ? '' : `${band} GHz`,
  };
}
