import type { PlanPosition } from '@/modules/model/site';

export type PlanSize = { width: number; height: number };

/** The plan's ninths in reading order, as a screen reader names them. */
const REGION_NAMES = [
  'top left',
  'top',
  'top right',
  'left',
  'centre',
  'right',
  'bottom left',
  'bottom',
  'bottom right',
];

export const PLAN_REGIONS = REGION_NAMES.map((name, index) => ({
  name,
  position: { x: ((index % 3) + 0.5) / 3, y: (Math.floor(index / 3) + 0.5) / 3 },
}));

/** The largest size of `aspectRatio` within `bounds`. */
export function fitPlanSize(aspectRatio: number, bounds: PlanSize): PlanSize {
  const width = Math.max(0, Math.min(bounds.width, bounds.height * aspectRatio));
  return { width, height: width / aspectRatio };
}

/** Returns the item nearest to `position`, if it is within `maxDistance` on a plan of that size. */
export function findNearestItem<Item extends { position: PlanPosition }>(
  items: readonly Item[],
  position: PlanPosition,
  { width, height, maxDistance }: PlanSize & { maxDistance: number },
): Item | null {
  let nearestItem: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = Math.hypot(
      (item.position.x - position.x) * width,
      (item.position.y - position.y) * height,
    );
    if (distance > nearestDistance) continue;
    nearestItem = item;
    nearestDistance = distance;
  }
  return nearestItem;
}

export function getRegionName(position: PlanPosition): string {
  return (
    findNearestItem(PLAN_REGIONS, position, { width: 1, height: 1, maxDistance: 1 })?.name ?? ''
  );
}
