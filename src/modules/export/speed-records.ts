import type {
  SpeedResult,
  ThroughputSeries,
  TransferDirection,
} from '@/modules/model/speed-result';

import {
  convertToPercent,
  convertToSeconds,
  type ExportRecord,
  roundMeasurement,
} from './export-fields';

function createTransferFields(result: SpeedResult, direction: TransferDirection): ExportRecord {
  const details = result[direction];
  if (details === null) return {};
  return {
    [`${direction}_limited_by`]: details.limitedBy,
    [`${direction}_loaded_latency_ms`]: roundMeasurement(details.loadedLatencyMs),
    [`${direction}_loaded_router_ms`]: roundMeasurement(details.loadedRouterRttMs),
    [`${direction}_udp_target_mbit_s`]: roundMeasurement(details.udpTargetMbps),
    [`${direction}_udp_loss_percent`]: convertToPercent(details.udpLossRatio),
    [`${direction}_udp_jitter_ms`]: roundMeasurement(details.udpJitterMs),
    [`${direction}_ended_early_after_s`]:
      details.udpEarlyEndMs === null ? null : convertToSeconds(details.udpEarlyEndMs),
    [`${direction}_udp_half_rate_loss_percent`]: convertToPercent(details.udpHalfRateLossRatio),
    [`${direction}_retransmit_count`]: details.serverCounts.retransmitCount,
    [`${direction}_sent_datagram_count`]: details.serverCounts.sentDatagramCount,
    [`${direction}_received_datagram_count`]: details.serverCounts.receivedDatagramCount,
    [`${direction}_lost_datagram_count`]: details.serverCounts.lostDatagramCount,
  };
}

export function createSpeedResultFields(result: SpeedResult): ExportRecord {
  return {
    download_mbit_s: roundMeasurement(result.downMbps),
    upload_mbit_s: roundMeasurement(result.upMbps),
    latency_ms: roundMeasurement(result.latencyMs),
    jitter_ms: roundMeasurement(result.jitterMs),
    router_ms: roundMeasurement(result.routerRttMs),
    protocol: result.mode,
    stream_count: result.streamCount,
    duration_s: result.durationS,
    server_name: result.serverName,
    server_host: result.serverHost,
    server_port: result.serverPort,
    ...createTransferFields(result, 'download'),
    ...createTransferFields(result, 'upload'),
  };
}

export function createThroughputRecords({ direction, points }: ThroughputSeries): ExportRecord[] {
  return points.map(({ elapsedMs, mbps }) => ({
    record_type: 'throughput',
    elapsed_s: convertToSeconds(elapsedMs),
    [`${direction}_mbit_s`]: roundMeasurement(mbps),
  }));
}
