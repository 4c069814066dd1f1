import { calculateMedian } from '@/lib/utils/statistics';
import { collapseWhitespace } from '@/lib/utils/text';
import { calculateWindowMedianMs } from '@/modules/grading/grade';
import {
  createGradeWindow,
  getGradedLatencyMs,
  type GradedSurvey,
  isWifiLostSample,
} from '@/modules/grading/grade-window';
import { calculateTypicalLatencyMs } from '@/modules/grading/typical-latency';
import { type Grade, GRADE_THRESHOLDS, GRADES } from '@/modules/model/grade';
import { isGradableSample, type Sample } from '@/modules/model/survey-events';
import type { RoomSummary } from '@/modules/model/survey-summary';

import {
  createBaseAccumulator,
  type LiveSummary,
  type SummaryAccumulator,
} from '../summary-accumulator';

type RoomGrades = Omit<
  RoomSummary,
  'spotName' | 'typicalLatencyMs' | 'medianRouterRttMs' | 'speedFailureReason' | 'isLocalServer'
>;

export type RoomLiveSummary = LiveSummary & { roomGrades: RoomGrades };

type GradeTracker = {
  addSample: (sample: Sample) => void;
  clearWindow: () => void;
  getGrades: () => RoomGrades;
};

type WindowResult = {
  grade: Grade;
  /** Null when the window has no reply or ends offline. */
  latencyMs: number | null;
  /** Below five just after Start or Resume. */
  probeCount: number;
};

/** Within a grade, the window with more probes is selected, because its median is more reliable. */
function selectWindow(
  extreme: 'best' | 'worst',
  current: WindowResult | null,
  candidate: WindowResult,
): WindowResult {
  if (current === null) return candidate;
  const sign = extreme === 'worst' ? 1 : -1;
  const order =
    sign * (GRADES.indexOf(candidate.grade) - GRADES.indexOf(current.grade)) ||
    candidate.probeCount - current.probeCount ||
    sign * ((candidate.latencyMs ?? Number.MAX_VALUE) - (current.latencyMs ?? Number.MAX_VALUE));
  return order > 0 ? candidate : current;
}

/**
 * Tracks the best, last and worst of the grades that a room survey showed. It reports them from the
 * fifth probe, or once it is offline or poor with lost probes, so a short survey hides no failure.
 */
function createGradeTracker(survey: GradedSurvey): GradeTracker {
  const gradeWindow = createGradeWindow(survey);
  let best: WindowResult | null = null;
  let last: WindowResult | null = null;
  let worst: WindowResult | null = null;
  let totalProbeCount = 0;
  let hasFailed = false;
  let wasWifiLost = false;

  return {
    addSample: (sample) => {
      const isWifiLost = isWifiLostSample(survey, sample);
      if (isWifiLost) wasWifiLost = true;

      const grade = gradeWindow.addSample(sample);
      if (grade === null) return;

      const latenciesMs = gradeWindow.getLatenciesMs();
      totalProbeCount += 1;
      if (grade === 'none' || (grade === 'poor' && latenciesMs.includes(null))) hasFailed = true;

      const latencyMs = grade === 'none' ? null : calculateWindowMedianMs(latenciesMs);
      last = { grade, latencyMs, probeCount: latenciesMs.length };
      if (best === null || !isWifiLost) best = selectWindow('best', best, last);
      worst = selectWindow('worst', worst, last);
    },

    clearWindow: gradeWindow.clear,

    getGrades: () => {
      const isGraded = hasFailed || totalProbeCount >= GRADE_THRESHOLDS.windowProbeCount;
      const windows = isGraded ? { best, last, worst } : {};
      return {
        bestGrade: windows.best?.grade ?? null,
        bestLatencyMs: windows.best?.latencyMs ?? null,
        lastGrade: windows.last?.grade ?? null,
        lastLatencyMs: windows.last?.latencyMs ?? null,
        worstGrade: windows.worst?.grade ?? null,
        worstLatencyMs: windows.worst?.latencyMs ?? null,
        wasWifiLost,
      };
    },
  };
}

type Spot = { spotName: string; siteId?: string | null; isReferenceMeasurement?: boolean };

export function createRoomAccumulator(
  survey: GradedSurvey,
  { spotName: enteredSpotName, siteId = null, isReferenceMeasurement = false }: Spot,
): SummaryAccumulator<RoomLiveSummary> {
  const spotName = collapseWhitespace(enteredSpotName);
  const baseAccumulator = createBaseAccumulator(survey);
  const gradeTracker = createGradeTracker(survey);
  const latenciesMs: (number | null)[] = [];
  const routerRttsMs: number[] = [];

  function addSample(sample: Sample): void {
    gradeTracker.addSample(sample);
    if (!isGradableSample(sample)) return;
    latenciesMs.push(getGradedLatencyMs(survey, sample));
    if (sample.routerRttMs !== null) routerRttsMs.push(sample.routerRttMs);
  }

  return {
    addEvent: (event) => {
      baseAccumulator.addEvent(event);
      if (event.kind === 'sample') addSample(event);
      if (event.kind === 'pause') gradeTracker.clearWindow();
    },

    getLiveSummary: () => ({
      ...baseAccumulator.getLiveSummary(),
      roomGrades: gradeTracker.getGrades(),
    }),

    createResults: (run) => ({
      type: 'room',
      name: spotName,
      siteId,
      isReferenceMeasurement,
      surveySummary: baseAccumulator.createSummary(run),
      roomSummary: {
        ...gradeTracker.getGrades(),
        spotName,
        typicalLatencyMs: latenciesMs.length === 0 ? null : calculateTypicalLatencyMs(latenciesMs),
        medianRouterRttMs: calculateMedian(routerRttsMs),
        speedFailureReason: null,
        isLocalServer: false,
      },
    }),
  };
}
