import type { ReportedSegment } from '@/modules/analysis/outages/outages';
import { getTimeShares } from '@/modules/analysis/outages/time-shares';
import type { Located } from '@/modules/location/located-events';
import type { PointEvent } from '@/modules/model/measurement-point';
import { UNKNOWN_POSITION } from '@/modules/model/position';
import type { TransferDirection } from '@/modules/model/speed-result';
import type { SpeedSample, SurveyEvent } from '@/modules/model/survey-events';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { RoomSurvey } from '@/modules/model/test-record';

import {
  convertToPercent,
  convertToSeconds,
  createPositionFields,
  type ExportRecord,
  roundMeasurement,
} from './export-fields';
import { formatIsoTime } from './iso-time';

/** A floor plan exports its current points instead of their edits. */
type ExportedEvent = Exclude<SurveyEvent, PointEvent>;

/** `samples` are those from which `speeds` were calculated. */
function createLimitFields(
  speeds: SpeedSample | SurveySummary,
  samples: readonly SpeedSample[],
): ExportRecord {
  const getLimit = (direction: TransferDirection): string =>
    samples.some((sample) => sample.risingDirections?.includes(direction)) ? 'rampUp' : 'device';
  return {
    download_limited_by: speeds.isDownLowerBound ? getLimit('download') : null,
    upload_limited_by: speeds.isUpLowerBound ? getLimit('upload') : null,
  };
}

function createEventFields(event: ExportedEvent): ExportRecord {
  switch (event.kind) {
    case 'sample':
      return {
        record_type: 'sample',
        network: event.networkType,
        latency_ms: roundMeasurement(event.latencyMs),
        router_ms: roundMeasurement(event.routerRttMs),
        grade: event.grade,
        lost: event.lost,
        during_speed_test: event.isTransferActive,
        failure_reason: event.probeFailure,
      };
    case 'speedSample':
      return {
        record_type: 'speed_sample',
        network: event.networkType,
        download_mbit_s: roundMeasurement(event.speedDownMbps),
        upload_mbit_s: roundMeasurement(event.speedUpMbps),
        ...createLimitFields(event, [event]),
        failure_reason: event.failureReason,
      };
    case 'stall':
      return { record_type: 'stall', duration_s: convertToSeconds(event.durationMs) };
    case 'pause':
      return { record_type: 'pause', pause_reason: event.reason };
    case 'resume':
      return { record_type: 'resume' };
  }
}

export function createEventRecord(event: ExportedEvent | Located<ExportedEvent>): ExportRecord {
  return {
    ...createEventFields(event),
    time: formatIsoTime(event.timestamp),
    elapsed_s: convertToSeconds(event.elapsedMs),
    ...('lat' in event && createPositionFields(event)),
    ...('isPositionEstimated' in event && { position_estimated: event.isPositionEstimated }),
  };
}

export function createDegradedSegmentRecord(segment: ReportedSegment): ExportRecord {
  return {
    record_type: 'weak_spot',
    time: formatIsoTime(segment.startTimestamp),
    elapsed_s: convertToSeconds(segment.startElapsedMs),
    ...createPositionFields({ ...UNKNOWN_POSITION, ...segment.path[0] }),
    position_estimated: segment.isPositionEstimated,
    weak_spot_kind: segment.kind,
    cause: segment.cause,
    duration_s: convertToSeconds(segment.durationMs),
    distance_m: roundMeasurement(segment.lengthM),
    worst_latency_ms: roundMeasurement(segment.worstLatencyMs),
    loss_percent: convertToPercent(segment.lostProbeCount / segment.probeCount),
  };
}

export function createSurveySummaryFields(
  summary: SurveySummary,
  speedSamples: readonly SpeedSample[],
): ExportRecord {
  const { probeCount, lostProbeCount, outageDurationMs, stallDurationMs } = summary;
  const shares = getTimeShares(summary);
  return {
    duration_s: convertToSeconds(summary.activeDurationMs),
    distance_m: roundMeasurement(summary.distanceM),
    latency_ms: roundMeasurement(summary.medianLatencyMs),
    p95_latency_ms: roundMeasurement(summary.p95LatencyMs),
    loss_percent: probeCount === 0 ? null : convertToPercent(lostProbeCount / probeCount),
    good_percent: convertToPercent(shares?.good),
    fair_percent: convertToPercent(shares?.fair),
    poor_percent: convertToPercent(shares?.poor),
    offline_percent: convertToPercent(shares?.none),
    unmeasured_percent: convertToPercent(shares?.unmeasured),
    outage_count: summary.outageCount,
    outage_duration_s: outageDurationMs && convertToSeconds(outageDurationMs),
    download_mbit_s: roundMeasurement(summary.medianDownMbps),
    upload_mbit_s: roundMeasurement(summary.medianUpMbps),
    ...createLimitFields(summary, speedSamples),
    speed_sample_count: summary.speedSampleCount,
    failed_speed_sample_count: summary.failedSpeedSampleCount,
    refused_speed_sample_count: summary.refusedSpeedSampleCount,
    stall_count: summary.stallCount,
    stall_duration_s: stallDurationMs && convertToSeconds(stallDurationMs),
    probe_region: summary.probeRegion,
    server_name: summary.serverName,
  };
}

export function createRoomSummaryFields({
  roomSummary: summary,
  isReferenceMeasurement,
}: RoomSurvey): ExportRecord {
  return {
    best_latency_ms: roundMeasurement(summary.bestLatencyMs),
    worst_latency_ms: roundMeasurement(summary.worstLatencyMs),
    router_ms: roundMeasurement(summary.medianRouterRttMs),
    beside_router: isReferenceMeasurement,
    speed_failure_reason: summary.speedFailureReason,
  };
}
