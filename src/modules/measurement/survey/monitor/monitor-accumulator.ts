import { calculateMedian } from '@/lib/utils/statistics';
import { isLocalServer } from '@/modules/analysis/assessment/server-scope';
import { createPeriodTracker } from '@/modules/analysis/outages/period-tracker';
import type { GradedSurvey } from '@/modules/grading/grade-window';
import {
  type MonitorPeriods,
  type MonitorSpeedSample,
  type MonitorSummary,
  sumPeriods,
} from '@/modules/model/monitor-summary';
import { isGradableSample, type SpeedSample } from '@/modules/model/survey-events';

import { summarizeSpeedSamples } from '../drive/median-speed';
import { createBaseAccumulator, type SummaryAccumulator } from '../summary-accumulator';
import { mergeDegradedPeriods, mergePeriods } from './merge-periods';
import {
  hasReachedCellularLimit,
  type MonitorCheckpoint,
  type MonitorLiveSummary,
} from './monitor-run';

// With a day's 144 speed samples, these keep a test within the cloud's 50,000 characters.
const MAX_STORED_OUTAGE_COUNT = 120;
const MAX_STORED_PERIOD_COUNT = 40;

type PeriodSummary = MonitorPeriods &
  Pick<MonitorSummary, 'monitoredDurationMs' | 'availabilityRatio' | 'outageCountsByCause'>;

export function summarizePeriods(periods: MonitorPeriods): PeriodSummary {
  const { timeSpan, outages, slowPeriods, unmonitoredPeriods } = periods;
  const spanMs = timeSpan === null ? 0 : timeSpan.endTimestamp - timeSpan.startTimestamp;
  const offlineMs = sumPeriods(outages).durationMs;
  // Setting the phone's clock back shortens `spanMs`, but no outage.
  const monitoredMs = Math.max(offlineMs, spanMs - sumPeriods(unmonitoredPeriods).durationMs);
  const outageCountsByCause = { wifi: 0, beyondRouter: 0, captivePortal: 0, unknown: 0 };
  for (const { cause, count } of outages) outageCountsByCause[cause] += count;

  return {
    timeSpan,
    monitoredDurationMs: monitoredMs,
    availabilityRatio: monitoredMs === 0 ? null : 1 - offlineMs / monitoredMs,
    outageCountsByCause,
    outages: mergeDegradedPeriods(outages, MAX_STORED_OUTAGE_COUNT),
    slowPeriods: mergeDegradedPeriods(slowPeriods, MAX_STORED_PERIOD_COUNT),
    unmonitoredPeriods: mergePeriods(unmonitoredPeriods, MAX_STORED_PERIOD_COUNT),
  };
}

function roundMbps(mbps: number | null): number | null {
  return mbps === null ? null : Number(mbps.toPrecision(5));
}

function convertSpeedSample(sample: SpeedSample): MonitorSpeedSample {
  return {
    timestamp: Math.round(sample.timestamp),
    downMbps: roundMbps(sample.speedDownMbps),
    upMbps: roundMbps(sample.speedUpMbps),
    isDownLowerBound: sample.isDownLowerBound,
    isUpLowerBound: sample.isUpLowerBound,
    failureReason: sample.failureReason,
  };
}

export function createMonitorAccumulator(
  survey: GradedSurvey,
): SummaryAccumulator<MonitorLiveSummary, MonitorCheckpoint> {
  const baseAccumulator = createBaseAccumulator(survey);
  const periodTracker = createPeriodTracker(survey);
  const speedSamples: SpeedSample[] = [];
  const routerRttsMs: number[] = [];

  return {
    addEvent: (event) => {
      baseAccumulator.addEvent(event);
      periodTracker.addEvent(event);
      if (event.kind === 'speedSample') speedSamples.push(event);
      if (event.kind === 'sample' && isGradableSample(event) && event.routerRttMs !== null) {
        routerRttsMs.push(event.routerRttMs);
      }
    },

    getLiveSummary: () => ({
      ...baseAccumulator.getLiveSummary(),
      periods: periodTracker.getLivePeriods(),
      isWifiMonitor: survey.networkType === 'wifi',
      lastSpeedSample: speedSamples.at(-1) ?? null,
    }),

    createResults: (run) => {
      const { siteId, durationMs, speedSampling } = run.request;
      const server = speedSampling?.server;
      return {
        type: 'monitor',
        siteId,
        serverId: server?.id ?? null,
        surveySummary: {
          ...baseAccumulator.createSummary(run),
          ...(server && summarizeSpeedSamples(speedSamples)),
          distanceM: null,
          serverName: server?.name ?? null,
          wasDataLimitReached: hasReachedCellularLimit(run),
        },
        monitorSummary: {
          ...summarizePeriods(periodTracker.getFinalPeriods()),
          plannedDurationMs: durationMs,
          speedSamples: speedSamples.map(convertSpeedSample),
          isLocalServer: server !== undefined && isLocalServer(server),
          medianRouterRttMs: calculateMedian(routerRttsMs),
          wasBatteryLow: run.isBatteryLow,
        },
      };
    },
  };
}
