import type { PointEdit } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import type { LiveSummary } from '../summary-accumulator';
import type { BaseRun } from '../survey-state';
import type { FloorPlanRequest } from './floor-plan-request';

export type FloorPlanLiveSummary = LiveSummary & {
  points: readonly MeasurementPoint[];
  /** What an undo would cancel. */
  lastEdit: PointEdit | null;
};

export type FloorPlanRun = BaseRun & {
  type: 'floorPlan';
  request: FloorPlanRequest;
  summary: FloorPlanLiveSummary;
};
