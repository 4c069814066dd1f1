import { calculateMedian, calculateQuantile } from '@/lib/utils/statistics';
import { calculateRatio } from '@/modules/analysis/outages/connection-totals';
import { createDegradedSegmentDetector } from '@/modules/analysis/outages/degraded-segments';
import { applyOutageRatio } from '@/modules/analysis/outages/time-shares';
import type { ProbeLatenciesMs } from '@/modules/grading/grade';
import { getGradedLatencyMs, type GradedSurvey } from '@/modules/grading/grade-window';
import { createMovementFilter } from '@/modules/location/movement-filter';
import type { Grade, GradeShares } from '@/modules/model/grade';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { SurveySummary } from '@/modules/model/survey-summary';
import type { TestEvent } from '@/modules/model/test-event';
import type { BaseTest, SurveyTest } from '@/modules/model/test-record';

import { SAMPLE_INTERVAL_MS } from './survey-timing';

const MIN_MEDIAN_PROBE_COUNT = 3;

export type LiveSummary = Pick<
  SurveySummary,
  'distanceM' | 'probeCount' | 'lostProbeCount' | 'gradeShares'
>;

/** The values of a run that its events do not determine. */
type RunTotals = { elapsedMs: number; probeRegion: string | null; cellularBytesUsed: number };

/** The fields that a survey type adds to `BaseTest`, and those that it overrides. */
export type SurveyResults<Survey = SurveyTest> = Survey extends SurveyTest
  ? Omit<Survey, keyof BaseTest> & Partial<BaseTest>
  : never;

export type SummaryAccumulator<Summary = LiveSummary, Stored = object> = {
  /** Takes a survey's events in stored order, at a constant cost. */
  addEvent: (event: TestEvent) => void;
  /** Has a constant cost. */
  getLiveSummary: () => Summary;
  /** Calculates quantiles, so its cost grows with the sample count. */
  createResults(run: RunTotals & Stored): SurveyResults;
};

/** Accumulates distance, outages, grades and latency. Each type's accumulator builds on it. */
type BaseAccumulator = Omit<SummaryAccumulator, 'createResults'> & {
  createSummary: (run: RunTotals) => SurveySummary;
};

/** Samples have a fixed interval, so each ratio of `counts` is also a ratio of recording time. */
function calculateGradeShares(counts: Record<Grade, number>): GradeShares | null {
  const totalCount = counts.good + counts.fair + counts.poor + counts.none;
  if (totalCount === 0) return null;
  return {
    good: counts.good / totalCount,
    fair: counts.fair / totalCount,
    poor: counts.poor / totalCount,
    none: counts.none / totalCount,
  };
}

/**
 * `recentLatenciesMs` holds up to three probes since Start or Resume. Fewer have no median that a lost
 * probe cannot improve, so a loss among them counts as poor.
 */
function getCountedGrade({ grade }: Sample, recentLatenciesMs: ProbeLatenciesMs): Grade | null {
  const hasEarlyLoss =
    recentLatenciesMs.length < MIN_MEDIAN_PROBE_COUNT && recentLatenciesMs.includes(null);
  return hasEarlyLoss && grade !== 'none' ? 'poor' : grade;
}

export function createBaseAccumulator(survey: GradedSurvey): BaseAccumulator {
  const movementFilter = createMovementFilter();
  const segmentDetector = createDegradedSegmentDetector(survey);
  const gradeCounts = { good: 0, fair: 0, poor: 0, none: 0 };
  const latenciesMs: number[] = [];
  let recentLatenciesMs: ProbeLatenciesMs = [];
  let probeCount = 0;
  let sampleCount = 0;
  let serviceErrorCount = 0;

  function addSample(sample: Sample): void {
    movementFilter.addSample(sample);
    sampleCount += 1;
    if (sample.probeFailure === 'serviceError') serviceErrorCount += 1;
    if (!isGradableSample(sample)) return;

    const latencyMs = getGradedLatencyMs(survey, sample);
    probeCount += 1;
    if (latencyMs !== null) latenciesMs.push(latencyMs);

    recentLatenciesMs = [...recentLatenciesMs, latencyMs].slice(-MIN_MEDIAN_PROBE_COUNT);
    const grade = getCountedGrade(sample, recentLatenciesMs);
    if (grade !== null) gradeCounts[grade] += 1;
  }

  function calculateLiveShares(): GradeShares | null {
    const shares = calculateGradeShares(gradeCounts);
    const { outageDurationMs } = segmentDetector.getOutageTotals();
    const measuredDurationMs = (sampleCount - serviceErrorCount) * SAMPLE_INTERVAL_MS;
    const outageRatio = calculateRatio(outageDurationMs, measuredDurationMs);
    return shares && applyOutageRatio(shares, outageRatio, probeCount);
  }

  function getLiveSummary(): LiveSummary {
    return {
      distanceM: movementFilter.getDistanceM(),
      probeCount,
      lostProbeCount: probeCount - latenciesMs.length,
      gradeShares: calculateLiveShares(),
    };
  }

  return {
    getLiveSummary,

    addEvent: (event) => {
      segmentDetector.addEvent(event);
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'pause') {
        movementFilter.breakRoute();
        recentLatenciesMs = [];
      }
    },

    createSummary: ({ elapsedMs, probeRegion }) => ({
      ...getLiveSummary(),
      ...segmentDetector.getOutageTotals(),
      // The stored shares count grades in every format. `getTimeShares` applies the outages.
      gradeShares: calculateGradeShares(gradeCounts),
      activeDurationMs: elapsedMs,
      unmeasuredDurationMs: Math.min(elapsedMs, serviceErrorCount * SAMPLE_INTERVAL_MS),
      probeRegion,
      distanceM: movementFilter.getFinalDistanceM(),
      medianLatencyMs: calculateMedian(latenciesMs),
      p95LatencyMs: calculateQuantile(latenciesMs, 0.95),
      medianDownMbps: null,
      medianUpMbps: null,
      isDownLowerBound: false,
      isUpLowerBound: false,
      speedSampleCount: null,
      failedSpeedSampleCount: null,
      refusedSpeedSampleCount: null,
      serverName: null,
      stallCount: null,
      stallDurationMs: null,
      wasDataLimitReached: false,
      hadVideoServiceError: false,
    }),
  };
}
