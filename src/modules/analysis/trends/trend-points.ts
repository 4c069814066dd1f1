import {
  type FailureReason,
  getTransferSpeed,
  listDirections,
  type Measurement,
  type TransferDirection,
} from '@/modules/model/speed-result';
import type { MonitorSurvey, SpeedTest } from '@/modules/model/test-record';

import { getLocalTime, type LocalTime } from './local-time';

export const TREND_METRICS = ['download', 'upload', 'latency', 'outages'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

/** In every other failure, the server answered or the test was interrupted. */
const CONNECTION_FAILURE_REASONS: (FailureReason | null)[] = [
  'noConnection',
  'connectionLost',
  'timeout',
  'unreachable',
  'unknownHost',
];

export type TrendTest = SpeedTest | MonitorSurvey;

export type TrendPoint = LocalTime & {
  testId: string;
  timestamp: number;
  /** Mbit/s for a speed, which is 0 when it failed. Milliseconds for a latency or an outage. */
  value: number;
  kind: 'exact' | 'lowerBound' | 'failed';
};

function createPoint(
  testId: string,
  timestamp: number,
  value: number,
  kind: TrendPoint['kind'] = 'exact',
): TrendPoint {
  const { dayIndex, timeOfDayMs, dayPart } = getLocalTime(timestamp);
  return { testId, timestamp, dayIndex, timeOfDayMs, dayPart, value, kind };
}

function createSpeedPoints(
  testId: string,
  timestamp: number,
  { value, isLowerBound }: Measurement,
  hasConnectionFailed: boolean,
): TrendPoint[] {
  if (value === null)
    return hasConnectionFailed ? [createPoint(testId, timestamp, 0, 'failed')] : [];
  return [createPoint(testId, timestamp, value, isLowerBound ? 'lowerBound' : 'exact')];
}

export function listSpeedPoints(test: TrendTest, direction: TransferDirection): TrendPoint[] {
  if (test.type === 'speed') {
    if (!listDirections(test.speedResult).includes(direction)) return [];
    const speed = getTransferSpeed(test.speedResult, direction);
    const hasConnectionFailed = CONNECTION_FAILURE_REASONS.includes(test.failureReason);
    return createSpeedPoints(test.id, test.startedAt, speed, hasConnectionFailed);
  }

  if (test.monitorSummary.isLocalServer) return [];
  return test.monitorSummary.speedSamples.flatMap((sample) => {
    const speed =
      direction === 'download'
        ? { value: sample.downMbps, isLowerBound: sample.isDownLowerBound }
        : { value: sample.upMbps, isLowerBound: sample.isUpLowerBound };
    // A monitor's probes tell a failure of the network from one of the server.
    const hasConnectionFailed = sample.failureReason === 'noConnection';
    return createSpeedPoints(test.id, sample.timestamp, speed, hasConnectionFailed);
  });
}

/** A monitor has one point: its median, at its start. */
export function listLatencyPoints(test: TrendTest): TrendPoint[] {
  const latencyMs =
    test.type === 'speed' ? test.speedResult.latencyMs : test.surveySummary.medianLatencyMs;
  return latencyMs === null ? [] : [createPoint(test.id, test.startedAt, latencyMs)];
}

export function listOutagePoints({ id, monitorSummary }: MonitorSurvey): TrendPoint[] {
  return monitorSummary.outages.map(({ startTimestamp, durationMs }) =>
    createPoint(id, startTimestamp, durationMs),
  );
}
