import { type GradedSurvey, isWifiLostSample } from '@/modules/grading/grade-window';
import { SAMPLE_INTERVAL_MS } from '@/modules/measurement/survey/survey-timing';
import type { DegradedPeriod, MonitorPeriods, Period } from '@/modules/model/monitor-summary';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { TestEvent } from '@/modules/model/test-event';

import { type DegradedRange, getRangeDurationMs } from './degraded-ranges';
import { createDegradedSegmentDetector } from './degraded-segments';
import { findOutageCause, findSlowPeriodCause } from './outage-cause';

/** A timer that is later than this has left time without a sample. */
const MAX_TIMER_DELAY_MS = 1000;

export type TrackedPeriods = MonitorPeriods & {
  /** Whether the last outage includes the last sample. Its cause is then provisional. */
  isOutageOpen: boolean;
};

type PeriodTracker = {
  /** Takes a survey's events in stored order, at a constant amortized cost. */
  addEvent: (event: TestEvent) => void;
  /** Has a constant cost. The lists are the same arrays each time, changed in place. */
  getLivePeriods: () => TrackedPeriods;
  /** Also determines the cause of a period that has not ended. */
  getFinalPeriods: () => MonitorPeriods;
};

/** Whether `sample` shows the connection to be either up or down. */
function isConclusiveSample(survey: GradedSurvey, sample: Sample): boolean {
  if (isGradableSample(sample)) return true;
  const hasReply = sample.latencyMs !== null || sample.hasBackupReply === true;
  return hasReply && !isWifiLostSample(survey, sample);
}

function createPeriod(startTimestamp: number, durationMs: number): Period {
  return { startTimestamp, endTimestamp: startTimestamp + durationMs, count: 1, durationMs };
}

/** Turns a monitor's samples into outages, slow periods and unmonitored periods in clock time. */
export function createPeriodTracker(survey: GradedSurvey): PeriodTracker {
  const detector = createDegradedSegmentDetector(survey);
  const samples: Sample[] = [];
  const periodsByKind = { outage: [] as DegradedPeriod[], slow: [] as DegradedPeriod[] };
  const unmonitoredPeriods: Period[] = [];
  const periodIndexes = new Map<DegradedRange, number>();

  function findCause({ kind, first, last }: DegradedRange): DegradedPeriod['cause'] {
    const range = { firstIndex: first.index, lastIndex: last.index };
    return kind === 'outage'
      ? findOutageCause(survey, samples, range)
      : findSlowPeriodCause(samples, range);
  }

  function convertRange(range: DegradedRange): Period {
    return createPeriod(samples[range.first.index]?.timestamp ?? 0, getRangeDurationMs(range));
  }

  /** Finding a cause reads the whole range, so it is done only when the range begins and ends. */
  function updatePeriod(range: DegradedRange): void {
    const periods = periodsByKind[range.kind];
    const index = periodIndexes.get(range) ?? periods.length;
    const hasJustEnded = range.kind === 'outage' && range.last.index === samples.length - 2;
    const knownCause = hasJustEnded ? undefined : periods[index]?.cause;
    periods[index] = { ...convertRange(range), cause: knownCause ?? findCause(range) };
    periodIndexes.set(range, index);
  }

  function addUnmonitoredTime(startTimestamp: number, endTimestamp: number): void {
    const previous = unmonitoredPeriods.at(-1);
    const isContinuation = previous && startTimestamp - previous.endTimestamp <= MAX_TIMER_DELAY_MS;
    const periodStart = isContinuation ? previous.startTimestamp : startTimestamp;
    if (isContinuation) unmonitoredPeriods.pop();
    unmonitoredPeriods.push(createPeriod(periodStart, endTimestamp - periodStart));
  }

  function isOutageOpen(): boolean {
    const range = detector.ranges.at(-1);
    return range?.kind === 'outage' && range.last.index === samples.length - 1;
  }

  /** An outage continues across a short gap between lost probes, so that gap is offline time. */
  function removeGapsInOpenOutage(): void {
    const outageStart = periodsByKind.outage.at(-1)?.startTimestamp ?? Infinity;
    while ((unmonitoredPeriods.at(-1)?.startTimestamp ?? -Infinity) > outageStart) {
      unmonitoredPeriods.pop();
    }
  }

  function addSample(sample: Sample): void {
    const { timestamp } = sample;
    const expectedTimestamp = (samples.at(-1)?.timestamp ?? Infinity) + SAMPLE_INTERVAL_MS;
    samples.push(sample);
    if (timestamp - expectedTimestamp > MAX_TIMER_DELAY_MS) {
      addUnmonitoredTime(expectedTimestamp, timestamp);
    }
    if (!isConclusiveSample(survey, sample)) {
      addUnmonitoredTime(timestamp, timestamp + SAMPLE_INTERVAL_MS);
    }
    detector.ranges.slice(Math.max(0, periodIndexes.size - 1)).forEach(updatePeriod);
    if (isOutageOpen()) removeGapsInOpenOutage();
  }

  function getTimeSpan(): MonitorPeriods['timeSpan'] {
    const [first, last] = [samples[0], samples.at(-1)];
    if (first === undefined || last === undefined) return null;
    return { startTimestamp: first.timestamp, endTimestamp: last.timestamp + SAMPLE_INTERVAL_MS };
  }

  function listFinalPeriods(kind: DegradedRange['kind']): DegradedPeriod[] {
    return detector.ranges
      .filter((range) => range.kind === kind)
      .map((range) => ({ ...convertRange(range), cause: findCause(range) }));
  }

  return {
    addEvent: (event) => {
      detector.addEvent(event);
      if (event.kind === 'sample') addSample(event);
    },

    getLivePeriods: () => ({
      timeSpan: getTimeSpan(),
      outages: periodsByKind.outage,
      slowPeriods: periodsByKind.slow,
      unmonitoredPeriods,
      isOutageOpen: isOutageOpen(),
    }),

    getFinalPeriods: () => ({
      timeSpan: getTimeSpan(),
      outages: listFinalPeriods('outage'),
      slowPeriods: listFinalPeriods('slow'),
      unmonitoredPeriods: [...unmonitoredPeriods],
    }),
  };
}

/** Returns every period on its own, where a stored summary may have merged some. */
export function findMonitorPeriods(
  survey: GradedSurvey,
  events: readonly TestEvent[],
): MonitorPeriods {
  const tracker = createPeriodTracker(survey);
  events.forEach(tracker.addEvent);
  return tracker.getFinalPeriods();
}
