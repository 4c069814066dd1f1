import type { Position } from '@/modules/model/position';

// The CSV columns in order, which are also the GeoJSON properties. Each name ends with its unit.
export const COMMON_FIELDS = [
  'record_type',
  'time',
  'elapsed_s',
  'latitude_deg',
  'longitude_deg',
  'altitude_m',
  'accuracy_m',
  'network',
  'latency_ms',
  'router_ms',
  'download_mbit_s',
  'upload_mbit_s',
  'download_limited_by',
  'upload_limited_by',
  'duration_s',
  'failure_reason',
] as const;

export const SURVEY_FIELDS = [
  'grade',
  'lost',
  'during_speed_test',
  'pause_reason',
  'weak_spot_kind',
  'distance_m',
  'loss_percent',
  'p95_latency_ms',
  'best_latency_ms',
  'worst_latency_ms',
  'good_percent',
  'fair_percent',
  'poor_percent',
  'offline_percent',
  'stall_count',
  'drive_mode',
  'probe_region',
  'position_estimated',
  'conclusion',
  'overall_grade',
  'unmeasured_percent',
  'outage_count',
  'outage_duration_s',
  'stall_duration_s',
  'speed_sample_count',
  'failed_speed_sample_count',
  'refused_speed_sample_count',
  'speed_failure_reason',
  'cause',
] as const;

export const POINT_FIELDS = [
  'floor_name',
  'point_number',
  'point_label',
  'plan_x_percent',
  'plan_y_percent',
  'download_is_lower_bound',
  'upload_is_lower_bound',
  'access_point',
  'band_ghz',
] as const;

export const MONITOR_FIELDS = ['monitored_s', 'online_percent'] as const;

export const SPEED_FIELDS = [
  'jitter_ms',
  'protocol',
  'stream_count',
  'download_loaded_latency_ms',
  'download_loaded_router_ms',
  'download_udp_target_mbit_s',
  'download_udp_loss_percent',
  'download_udp_jitter_ms',
  'upload_loaded_latency_ms',
  'upload_loaded_router_ms',
  'upload_udp_target_mbit_s',
  'upload_udp_loss_percent',
  'upload_udp_jitter_ms',
  'server_host',
  'server_port',
  'download_ended_early_after_s',
  'upload_ended_early_after_s',
  'download_udp_half_rate_loss_percent',
  'download_retransmit_count',
  'download_sent_datagram_count',
  'download_received_datagram_count',
  'download_lost_datagram_count',
  'upload_udp_half_rate_loss_percent',
  'upload_retransmit_count',
  'upload_sent_datagram_count',
  'upload_received_datagram_count',
  'upload_lost_datagram_count',
] as const;

export const SUMMARY_FIELDS = [
  'server_name',
  'network_name',
  'data_used_bytes',
  'status',
  'incomplete',
  'beside_router',
] as const;

/** All columns of a file of dead zones. */
export const DEAD_ZONE_FIELDS = [
  'record_type',
  'zone_number',
  'latitude_deg',
  'longitude_deg',
  'distance_m',
  'duration_s',
  'outage_trip_count',
  'trip_count',
  'time',
  'network_name',
  'position_estimated',
] as const;

export type ExportField = (
  | typeof COMMON_FIELDS
  | typeof SURVEY_FIELDS
  | typeof POINT_FIELDS
  | typeof MONITOR_FIELDS
  | typeof SPEED_FIELDS
  | typeof SUMMARY_FIELDS
  | typeof DEAD_ZONE_FIELDS
)[number];

export type ExportValue = string | number | boolean | null | undefined;

/** A field is null when it was not measured, and absent when it does not apply to the record. */
export type ExportRecord = Partial<Record<ExportField, ExportValue>>;

/** Rounds to three decimals. */
export function roundMeasurement(value: number | null = null): number | null {
  return value === null ? null : Math.round(value * 1e3) / 1e3;
}

/** Rounds to six decimals, which is about 0.1 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e6) / 1e6;
}

export function convertToSeconds(durationMs: number): number {
  return Math.round(durationMs) / 1000;
}

export function convertToPercent(ratio: number | null = null): number | null {
  return ratio === null ? null : roundMeasurement(ratio * 100);
}

export function createPositionFields({ lat, lon, altM, accuracyM }: Position): ExportRecord {
  return {
    latitude_deg: lat === null ? null : roundDegrees(lat),
    longitude_deg: lon === null ? null : roundDegrees(lon),
    altitude_m: roundMeasurement(altM),
    accuracy_m: roundMeasurement(accuracyM),
  };
}
