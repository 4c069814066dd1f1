import { summarizePeriods } from '@/modules/measurement/survey/monitor/monitor-accumulator';
import type { DegradedPeriod, MonitorSummary, OutageCause } from '@/modules/model/monitor-summary';

export function buildDegradedPeriod(
  startTimestamp: number,
  durationMs: number,
  cause: OutageCause = 'beyondRouter',
): DegradedPeriod {
  return { startTimestamp, endTimestamp: startTimestamp + durationMs, count: 1, durationMs, cause };
}

/** Its totals follow from the periods in `overrides`. */
export function buildMonitorSummary(
  startTimestamp: number,
  durationMs: number,
  overrides: Partial<MonitorSummary> = {},
): MonitorSummary {
  const { outages = [], slowPeriods = [], unmonitoredPeriods = [], ...otherFields } = overrides;
  const timeSpan = { startTimestamp, endTimestamp: startTimestamp + durationMs };
  return {
    ...summarizePeriods({ timeSpan, outages, slowPeriods, unmonitoredPeriods }),
    plannedDurationMs: durationMs,
    speedSamples: [],
    isLocalServer: false,
    medianRouterRttMs: 3,
    wasBatteryLow: false,
    ...otherFields,
  };
}

/** A day with 2,000 periods of each kind and 144 speed samples, all with their longest values. */
export function buildLargestMonitorSummary(startTimestamp: number): MonitorSummary {
  const listPeriods = (offsetMs: number): DegradedPeriod[] =>
    Array.from({ length: 2000 }, (_, index) =>
      buildDegradedPeriod(startTimestamp + index * 43_200 + offsetMs, 10_000, 'captivePortal'),
    );
  return buildMonitorSummary(startTimestamp, 86_400_000, {
    outages: listPeriods(0),
    slowPeriods: listPeriods(10_000),
    unmonitoredPeriods: listPeriods(20_000),
    speedSamples: Array.from({ length: 144 }, (_, index) => ({
      timestamp: startTimestamp + index * 600_000,
      downMbps: 0.012345,
      upMbps: 0.012345,
      isDownLowerBound: false,
      isUpLowerBound: false,
      failureReason: 'protocolError',
    })),
  });
}
