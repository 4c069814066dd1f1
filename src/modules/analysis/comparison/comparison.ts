import { completeSteps, type Steps } from '@/lib/utils/steps';
import { getSurveyPoints } from '@/modules/model/current-points';
import {
  type FloorPlanSurvey,
  isRouteSurvey,
  type MonitorSurvey,
  type RoomSurvey,
  type RouteSurvey,
  type SpeedTest,
} from '@/modules/model/test-record';

import { compareEstimates, type EstimateComparison } from './comparison-rule';
import { compareFloors, type FloorComparison } from './floor-comparison';
import { compareRoutesInSteps, type RouteOverlap } from './route-comparison';
import {
  type ComparedRun,
  estimateMonitorInSteps,
  estimateRoomInSteps,
  estimateSpeedTest,
} from './run-estimates';

export type ComparisonOutcome = EstimateComparison['outcome'] | 'noOverlap';

export type Comparison = Omit<EstimateComparison, 'outcome'> & { outcome: ComparisonOutcome } & (
    | { kind: 'speed'; before: SpeedTest; after: SpeedTest }
    | {
        kind: 'room';
        before: RoomSurvey;
        after: RoomSurvey;
        /** Set for rooms of different sites, which are no before and after. */
        siteNames?: { before: string; after: string };
      }
    | ({ kind: 'floor'; before: FloorPlanSurvey; after: FloorPlanSurvey } & FloorComparison)
    | { kind: 'monitor'; before: MonitorSurvey; after: MonitorSurvey }
    | { kind: 'route'; before: RouteSurvey; after: RouteSurvey; overlap: RouteOverlap | null }
  );

/** Compares the later of two runs of one type with the earlier. */
export function* compareRunsInSteps(first: ComparedRun, second: ComparedRun): Steps<Comparison> {
  if (first.test.startedAt > second.test.startedAt) return yield* compareRunsInSteps(second, first);

  const before = first.test;
  const after = second.test;
  if (before.type === 'speed' && after.type === 'speed') {
    const result = compareEstimates(
      estimateSpeedTest({ ...first, test: before }),
      estimateSpeedTest({ ...second, test: after }),
    );
    return { kind: 'speed', before, after, ...result };
  }
  if (before.type === 'room' && after.type === 'room') {
    const result = compareEstimates(
      yield* estimateRoomInSteps({ ...first, test: before }),
      yield* estimateRoomInSteps({ ...second, test: after }),
    );
    return { kind: 'room', before, after, ...result };
  }
  if (before.type === 'floorPlan' && after.type === 'floorPlan') {
    const result = compareFloors(
      getSurveyPoints(before, first.events),
      getSurveyPoints(after, second.events),
      after.floorPlanSummary.aspectRatio,
    );
    return { kind: 'floor', before, after, ...result };
  }
  if (before.type === 'monitor' && after.type === 'monitor') {
    const result = compareEstimates(
      yield* estimateMonitorInSteps({ ...first, test: before }),
      yield* estimateMonitorInSteps({ ...second, test: after }),
    );
    return { kind: 'monitor', before, after, ...result };
  }
  if (isRouteSurvey(before) && isRouteSurvey(after)) {
    const result = (yield* compareRoutesInSteps(
      { ...first, test: before },
      { ...second, test: after },
    )) ?? {
      outcome: 'noOverlap' as const,
      metrics: [],
      evidence: [],
      overlap: null,
    };
    return { kind: 'route', before, after, ...result };
  }
  throw new Error(`Cannot compare type=${before.type} with type=${after.type}`);
}

export function compareRuns(first: ComparedRun, second: ComparedRun): Comparison {
  return completeSteps(compareRunsInSteps(first, second));
}
