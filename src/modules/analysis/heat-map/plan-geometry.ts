import type { PlanPosition } from '@/modules/model/site';

export type PlanSize = { width: number; height: number };

/** Returns the size of a plan whose longer side is `longSideLength`. */
export function getPlanSize(aspectRatio: number, longSideLength = 1): PlanSize {
  return {
    width: longSideLength * Math.min(aspectRatio, 1),
    height: longSideLength / Math.max(aspectRatio, 1),
  };
}

/** Returns the distance as a fraction of the plan's longer side. */
export function calculatePlanDistance(
  first: PlanPosition,
  second: PlanPosition,
  aspectRatio: number,
): number {
  const { width, height } = getPlanSize(aspectRatio);
  return Math.hypot((first.x - second.x) * width, (first.y - second.y) * height);
}
