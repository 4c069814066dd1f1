import { calculateMedian, calculateQuantile } from '@/lib/utils/statistics';
import { getGradedLatencyMs } from '@/modules/grading/grade-window';
import { createMovementFilter } from '@/modules/location/movement-filter';
import type { Grade, GradeShares } from '@/modules/model/grade';
import { isGradableSample, type Sample, type SpeedSample } from '@/modules/model/survey-events';
import type { DriveMode, RoomSummary, SurveySummary } from '@/modules/model/survey-summary';
import type { TestEvent } from '@/modules/model/test-event';
import type { SurveyType, Test } from '@/modules/model/test-record';

import { calculateMedianSpeed } from './drive/median-speed';
import { createRoomAccumulator, type RoomGrades } from './room/room-accumulator';

/** A room survey's `name` is its spot name. */
type SummarizedSurvey = Pick<Test, 'name' | 'networkType'> & {
  type: SurveyType;
  driveMode: DriveMode | null;
};

export type LiveSummary = Pick<
  SurveySummary,
  'distanceM' | 'probeCount' | 'lostProbeCount' | 'gradeShares' | 'stallCount'
> & {
  /** The last speed sample, failed or not. */
  lastSpeedSample: SpeedSample | null;
  /** The last speed sample that measured a download speed. */
  lastMeasuredSpeedSample: SpeedSample | null;
  /** Null unless the survey is a room survey. */
  roomGrades: RoomGrades | null;
};

/** The fields of a summary that its events do not determine. */
type RunDetails = Pick<
  SurveySummary,
  'activeDurationMs' | 'probeRegion' | 'serverName' | 'wasDataLimitReached'
> & { hasStreamPlayed: boolean };

type SummaryAccumulator = {
  /** Takes a survey's events in stored order, at a constant cost. */
  addEvent: (event: TestEvent) => void;
  /** Has a constant cost. */
  getLiveSummary: () => LiveSummary;
  /** Calculates quantiles, so its cost grows with the sample count. */
  createSummaries: (runDetails: RunDetails) => {
    surveySummary: SurveySummary;
    roomSummary?: RoomSummary;
  };
};

/** Samples are equally spaced, so their shares are shares of time. */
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

function summarizeSpeeds(
  samples: readonly SpeedSample[],
): Pick<SurveySummary, 'medianDownMbps' | 'medianUpMbps' | 'isDownLowerBound' | 'isUpLowerBound'> {
  const download = calculateMedianSpeed(samples, 'download');
  const upload = calculateMedianSpeed(samples, 'upload');
  return {
    medianDownMbps: download?.mbps ?? null,
    medianUpMbps: upload?.mbps ?? null,
    isDownLowerBound: download?.isLowerBound ?? false,
    isUpLowerBound: upload?.isLowerBound ?? false,
  };
}

export function createSummaryAccumulator(survey: SummarizedSurvey): SummaryAccumulator {
  const movementFilter = createMovementFilter();
  const roomAccumulator = survey.type === 'room' ? createRoomAccumulator(survey) : null;
  const gradeCounts = { good: 0, fair: 0, poor: 0, none: 0 };
  const latenciesMs: number[] = [];
  const routerRttsMs: number[] = [];
  const speedSamples: SpeedSample[] = [];
  let lastMeasuredSpeedSample: SpeedSample | null = null;
  let probeCount = 0;
  let stallCount = 0;

  function addSample(sample: Sample): void {
    movementFilter.addSample(sample);
    roomAccumulator?.addSample(sample);
    if (!isGradableSample(sample)) return;

    const latencyMs = getGradedLatencyMs(survey, sample);
    probeCount += 1;
    if (latencyMs !== null) latenciesMs.push(latencyMs);
    if (sample.routerRttMs !== null) routerRttsMs.push(sample.routerRttMs);
    if (sample.grade !== null) gradeCounts[sample.grade] += 1;
  }

  function addSpeedSample(sample: SpeedSample): void {
    speedSamples.push(sample);
    if (sample.speedDownMbps !== null) lastMeasuredSpeedSample = sample;
  }

  function getTotals(): Omit<
    LiveSummary,
    'lastSpeedSample' | 'lastMeasuredSpeedSample' | 'roomGrades'
  > {
    return {
      distanceM: movementFilter.getDistanceM(),
      probeCount,
      lostProbeCount: probeCount - latenciesMs.length,
      gradeShares: calculateGradeShares(gradeCounts),
      stallCount: survey.driveMode === 'stream' ? stallCount : null,
    };
  }

  return {
    addEvent: (event) => {
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'speedSample') addSpeedSample(event);
      if (event.kind === 'stall') stallCount += 1;
      if (event.kind === 'pause') {
        movementFilter.breakRoute();
        roomAccumulator?.clearWindow();
      }
    },

    getLiveSummary: () => ({
      ...getTotals(),
      lastSpeedSample: speedSamples[speedSamples.length - 1] ?? null,
      lastMeasuredSpeedSample,
      roomGrades: roomAccumulator?.getGrades() ?? null,
    }),

    createSummaries: ({ hasStreamPlayed, ...runDetails }) => ({
      surveySummary: {
        ...runDetails,
        ...getTotals(),
        distanceM: movementFilter.getFinalDistanceM(),
        // A stream that never played could not stall, so its count is not a measurement.
        stallCount: hasStreamPlayed || stallCount > 0 ? stallCount : null,
        medianLatencyMs: calculateMedian(latenciesMs),
        p95LatencyMs: calculateQuantile(latenciesMs, 0.95),
        ...summarizeSpeeds(speedSamples),
      },
      ...(roomAccumulator && {
        roomSummary: {
          ...roomAccumulator.getGrades(),
          spotName: survey.name ?? '',
          medianRouterRttMs: calculateMedian(routerRttsMs),
        },
      }),
    }),
  };
}
