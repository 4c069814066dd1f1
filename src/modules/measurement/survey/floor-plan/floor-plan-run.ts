import type { PointEdit } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { PlanPosition } from '@/modules/model/site';
import type { FailureReason } from '@/modules/model/speed-result';

import type { LiveSummary } from '../summary-accumulator';
import type { BaseRun } from '../survey-state';
import type { FloorPlanRequest, PreviousPoint } from './floor-plan-request';
import type { PointProgress } from './measure-point';

export type FloorPlanLiveSummary = LiveSummary & {
  points: readonly MeasurementPoint[];
  /** What an undo would cancel. */
  lastEdit: PointEdit | null;
};

/** While a point is being measured, only `undoEdit` has an effect. */
export type PointControls = {
  setRouterPosition: (position: PlanPosition | null) => void;
  /** Measures a new point, unless the survey has MAX_POINT_COUNT. */
  addPoint: (position: PlanPosition, previousPoint?: PreviousPoint) => void;
  repeatPoint: (pointNumber: number) => void;
  movePoint: (pointNumber: number, position: PlanPosition) => void;
  labelPoint: (pointNumber: number, label: string | null) => void;
  deletePoint: (pointNumber: number) => void;
  /** Cancels the measurement in progress, or else the last edit. */
  undoEdit: () => void;
};

export type ActiveMeasurement = PointProgress &
  Pick<MeasurementPoint, 'pointNumber' | 'position' | 'label'>;

export type FloorPlanRun = BaseRun & {
  type: 'floorPlan';
  request: FloorPlanRequest;
  summary: FloorPlanLiveSummary;
  /** Null while the run is paused. */
  controls: PointControls | null;
  activeMeasurement: ActiveMeasurement | null;
  /** Why the last repeat measured nothing, so that its point kept the earlier reading. */
  repeatFailureReason: FailureReason | null;
};

/** The points of the previous survey that `points` do not repeat yet. */
export function listRemainingPoints(
  { previousPoints }: FloorPlanRequest,
  points: readonly MeasurementPoint[],
): PreviousPoint[] {
  const repeatedNumbers = new Set(points.map((point) => point.previousPointNumber));
  return previousPoints.filter(({ pointNumber }) => !repeatedNumbers.has(pointNumber));
}
