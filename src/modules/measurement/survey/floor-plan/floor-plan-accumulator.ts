import { type BoundedMedian, calculateBoundedMedian } from '@/lib/utils/statistics';
import { calculateMedian } from '@/lib/utils/statistics';
import type { GradedSurvey } from '@/modules/grading/grade-window';
import {
  getCurrentPoints,
  getPointSpeed,
  isPointEvent,
  listEffectiveEdits,
  type PointEdit,
} from '@/modules/model/current-points';
import type { MeasurementPoint, PointEvent } from '@/modules/model/measurement-point';
import { summarizePoints } from '@/modules/model/point-totals';
import type { TransferDirection } from '@/modules/model/speed-result';

import { createBaseAccumulator, type SummaryAccumulator } from '../summary-accumulator';
import type { FloorPlanRequest } from './floor-plan-request';
import { type FloorPlanLiveSummary, listRemainingPoints } from './floor-plan-run';

/** Returns null when no point has a speed in `direction`. */
function calculatePointMedian(
  points: readonly MeasurementPoint[],
  direction: TransferDirection,
): BoundedMedian | null {
  const speeds = points.flatMap((point) => {
    const { value, isLowerBound } = getPointSpeed(point, direction);
    return value === null ? [] : { value, isLowerBound };
  });
  return speeds.length === 0 ? null : calculateBoundedMedian(speeds, (speed) => speed.isLowerBound);
}

/** A point event replays the earlier ones. Each is a user's action, so they stay few. */
export function createFloorPlanAccumulator(
  survey: GradedSurvey,
): SummaryAccumulator<FloorPlanLiveSummary, { request: FloorPlanRequest }> {
  const baseAccumulator = createBaseAccumulator(survey);
  const pointEvents: PointEvent[] = [];
  let points: MeasurementPoint[] = [];
  let lastEdit: PointEdit | null = null;

  return {
    addEvent: (event) => {
      if (!isPointEvent(event)) return;
      pointEvents.push(event);
      points = getCurrentPoints(pointEvents);
      lastEdit = listEffectiveEdits(pointEvents).at(-1) ?? null;
    },

    getLiveSummary: () => ({ ...baseAccumulator.getLiveSummary(), points, lastEdit }),

    createResults: (run) => {
      const { siteId, floorId, server, floorName, aspectRatio, routerPosition, previousTestId } =
        run.request;
      const download = calculatePointMedian(points, 'download');
      const upload = calculatePointMedian(points, 'upload');
      const skippedWeakPoints = listRemainingPoints(run.request, points).filter(
        ({ isWeak }) => isWeak,
      );
      return {
        type: 'floorPlan',
        siteId,
        floorId,
        ...(server && { serverId: server.id }),
        surveySummary: {
          ...baseAccumulator.createSummary(run),
          medianLatencyMs: calculateMedian(points.flatMap(({ latencyMs }) => latencyMs ?? [])),
          medianDownMbps: download?.value ?? null,
          medianUpMbps: upload?.value ?? null,
          isDownLowerBound: download?.isLowerBound ?? false,
          isUpLowerBound: upload?.isLowerBound ?? false,
          serverName: server?.name ?? null,
        },
        floorPlanSummary: {
          floorName,
          aspectRatio,
          routerPosition,
          previousTestId,
          labelsByPointNumber: {},
          ...summarizePoints(points, skippedWeakPoints.length),
        },
      };
    },
  };
}
