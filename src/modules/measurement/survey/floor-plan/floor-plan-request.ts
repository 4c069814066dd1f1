import { z } from 'zod';

import { isWeakPoint } from '@/modules/analysis/floors/floor-assessment';
import { getPointSpeed } from '@/modules/model/current-points';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { type Server, serverSchema } from '@/modules/model/server';
import { aspectRatioSchema, type Floor, planPositionSchema } from '@/modules/model/site';

const previousPointSchema = z.object({
  pointNumber: z.number(),
  position: planPositionSchema,
  label: z.string().nullable(),
  /** 0 for a point without a connection. */
  downMbps: z.number().nullable(),
  isDownLowerBound: z.boolean().default(false),
  isWeak: z.boolean().default(false),
});
export type PreviousPoint = z.infer<typeof previousPointSchema>;

export const floorPlanRequestSchema = z.object({
  type: z.literal('floorPlan'),
  siteId: z.string().nullable(),
  floorId: z.string(),
  floorName: z.string(),
  aspectRatio: aspectRatioSchema,
  /** Replaced when the user marks the router during the run. */
  routerPosition: planPositionSchema.nullable(),
  /** Null only in a run whose checkpoint was lost, which cannot measure further points. */
  server: serverSchema.nullable(),
  previousTestId: z.string().nullable(),
  previousPoints: z.array(previousPointSchema),
});
export type FloorPlanRequest = z.infer<typeof floorPlanRequestSchema>;

/** With `previousSurvey`, the run guides the user through that survey's points. */
export function createFloorPlanRequest(
  floor: Floor,
  server: Server,
  previousSurvey?: { testId: string; points: readonly MeasurementPoint[] },
): FloorPlanRequest {
  return {
    type: 'floorPlan',
    siteId: floor.siteId,
    floorId: floor.id,
    floorName: floor.name,
    aspectRatio: floor.aspectRatio,
    routerPosition: floor.routerPosition,
    server,
    previousTestId: previousSurvey?.testId ?? null,
    previousPoints: (previousSurvey?.points ?? []).map((point) => ({
      pointNumber: point.pointNumber,
      position: point.position,
      label: point.label,
      downMbps: getPointSpeed(point, 'download').value,
      isDownLowerBound: point.isDownLowerBound,
      isWeak: isWeakPoint(point),
    })),
  };
}
