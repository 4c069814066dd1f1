import type { MonitorPeriods, MonitorSummary, Period } from '@/modules/model/monitor-summary';

import {
  convertToPercent,
  convertToSeconds,
  type ExportRecord,
  roundMeasurement,
} from './export-fields';
import { formatIsoTime } from './iso-time';

export function createMonitorSummaryFields(summary: MonitorSummary): ExportRecord {
  return {
    monitored_s: convertToSeconds(summary.monitoredDurationMs),
    online_percent: convertToPercent(summary.availabilityRatio),
    router_ms: roundMeasurement(summary.medianRouterRttMs),
  };
}

function createTimeFields({ startTimestamp, durationMs }: Period): ExportRecord {
  return { time: formatIsoTime(startTimestamp), duration_s: convertToSeconds(durationMs) };
}

/** The slow and the unmonitored periods. Outages are exported like those of any survey. */
export function createPeriodRecords(periods: MonitorPeriods): ExportRecord[] {
  return [
    ...periods.slowPeriods.map((period) => ({
      record_type: 'weak_spot',
      weak_spot_kind: 'slow',
      cause: period.cause,
      ...createTimeFields(period),
    })),
    ...periods.unmonitoredPeriods.map((period) => ({
      record_type: 'not_monitored',
      ...createTimeFields(period),
    })),
  ];
}
