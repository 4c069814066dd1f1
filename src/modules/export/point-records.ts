import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { convertToPercent, type ExportRecord, roundMeasurement } from './export-fields';
import { formatIsoTime } from './iso-time';

export function createPointRecord(point: MeasurementPoint): ExportRecord {
  return {
    record_type: 'point',
    time: formatIsoTime(point.timestamp),
    point_number: point.pointNumber,
    point_label: point.label,
    plan_x_percent: convertToPercent(point.position.x),
    plan_y_percent: convertToPercent(point.position.y),
    beside_router: point.isReferenceMeasurement,
    latency_ms: roundMeasurement(point.latencyMs),
    loss_percent: convertToPercent(point.lossRatio),
    router_ms: roundMeasurement(point.routerRttMs),
    download_mbit_s: roundMeasurement(point.downMbps),
    upload_mbit_s: roundMeasurement(point.upMbps),
    download_is_lower_bound: point.isDownLowerBound,
    upload_is_lower_bound: point.isUpLowerBound,
    failure_reason: point.failureReason,
    access_point: point.accessPointId,
    band_ghz: point.band && Number(point.band),
  };
}
