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

export type SpeedPoint = TrendPoint & {
  serverName: string | null;
  /** False for a failure that the server may have caused, which is no evidence of a low speed. */
  isConclusive: boolean;
};

type SpeedReading = Measurement &
  Pick<SpeedPoint, 'timestamp' | 'serverName'> & { failureReason: FailureReason | null };

function createPoint(
  testId: string,
  timestamp: number,
  value: number,
  kind: TrendPoint['kind'] = 'exact',
): TrendPoint {
  const { dayIndex, timeOfDayMs, dayPart } = getLocalTime(timestamp);
  return { testId, timestamp, dayIndex, timeOfDayMs, dayPart, value, kind };
}

function createSpeedPoint(testId: string, reading: SpeedReading): SpeedPoint {
  const { timestamp, value, isLowerBound, serverName, failureReason } = reading;
  const point =
    value === null
      ? createPoint(testId, timestamp, 0, 'failed')
      : createPoint(testId, timestamp, value, isLowerBound ? 'lowerBound' : 'exact');
  return { ...point, serverName, isConclusive: value !== null || failureReason === 'noConnection' };
}

export function listSpeedPoints(test: TrendTest, direction: TransferDirection): SpeedPoint[] {
  if (test.type === 'speed') {
    const { speedResult, failureReason, startedAt: timestamp } = test;
    const { serverName } = speedResult;
    const speed = getTransferSpeed(speedResult, direction);
    if (!listDirections(speedResult).includes(direction)) return [];
    if (speed.value === null && !CONNECTION_FAILURE_REASONS.includes(failureReason)) return [];
    return [createSpeedPoint(test.id, { ...speed, timestamp, serverName, failureReason })];
  }

  if (test.monitorSummary.isLocalServer) return [];
  const { serverName } = test.surveySummary;
  return test.monitorSummary.speedSamples.flatMap((sample) => {
    const { timestamp, failureReason } = sample;
    const speed =
      direction === 'download'
        ? { value: sample.downMbps, isLowerBound: sample.isDownLowerBound }
        : { value: sample.upMbps, isLowerBound: sample.isUpLowerBound };
    // A monitor's probes tell a failure of the network from one of the server.
    if (speed.value === null && failureReason !== 'noConnection') return [];
    return createSpeedPoint(test.id, { ...speed, timestamp, serverName, failureReason });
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
