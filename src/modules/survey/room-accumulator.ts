import { calculateReplyMedianMs } from '@/modules/latency/grade';
import {
  createGradeWindow,
  type GradedSurvey,
  isWifiLostSample,
} from '@/modules/latency/grade-window';
import { type Grade, GRADE_THRESHOLDS, GRADES } from '@/modules/model/grade';
import type { Sample } from '@/modules/model/survey-events';
import type { RoomSummary } from '@/modules/model/survey-summary';

export type RoomGrades = Omit<RoomSummary, 'spotName' | 'medianRouterRttMs'>;

type RoomAccumulator = {
  addSample: (sample: Sample) => void;
  clearWindow: () => void;
  getGrades: () => RoomGrades;
};

/** `latencyMs` is null when the window has no reply or ends offline. */
type WindowResult = { grade: Grade; latencyMs: number | null };

function isWorseThan(first: WindowResult, second: WindowResult): boolean {
  if (first.grade !== second.grade) {
    return GRADES.indexOf(first.grade) > GRADES.indexOf(second.grade);
  }
  return (first.latencyMs ?? Infinity) > (second.latencyMs ?? Infinity);
}

/** Tracks the best, last and worst of a room survey's full five-probe windows. */
export function createRoomAccumulator(survey: GradedSurvey): RoomAccumulator {
  const gradeWindow = createGradeWindow(survey);
  let best: WindowResult | null = null;
  let last: WindowResult | null = null;
  let worst: WindowResult | null = null;
  let wasWifiLost = false;

  return {
    addSample: (sample) => {
      const isWifiLost = isWifiLostSample(survey, sample);
      if (isWifiLost) wasWifiLost = true;

      const grade = gradeWindow.addSample(sample);
      const latenciesMs = gradeWindow.getLatenciesMs();
      if (grade === null || latenciesMs.length < GRADE_THRESHOLDS.windowProbeCount) return;

      last = { grade, latencyMs: grade === 'none' ? null : calculateReplyMedianMs(latenciesMs) };
      if (best === null || (!isWifiLost && isWorseThan(best, last))) best = last;
      if (worst === null || isWorseThan(last, worst)) worst = last;
    },

    clearWindow: gradeWindow.clear,

    getGrades: () => ({
      bestGrade: best?.grade ?? null,
      bestLatencyMs: best?.latencyMs ?? null,
      lastGrade: last?.grade ?? null,
      lastLatencyMs: last?.latencyMs ?? null,
      worstGrade: worst?.grade ?? null,
      worstLatencyMs: worst?.latencyMs ?? null,
      wasWifiLost,
    }),
  };
}
