import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { PlanPosition } from '@/modules/model/site';

export const MARKER_SIZE = { width: 40, height: 22 };
const ROUTER_CLEARANCE = 27;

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

/** Whether markers at the two positions overlap on a plan of `size`. */
export function areMarkersOverlapping(
  first: PlanPosition,
  second: PlanPosition,
  size: PlanSize,
): boolean {
  return (
    Math.abs(first.x - second.x) * size.width < MARKER_SIZE.width &&
    Math.abs(first.y - second.y) * size.height < MARKER_SIZE.height
  );
}

/** Returns where a point's marker is drawn: at `position`, unless that would cover the router. */
export function getMarkerPosition(
  position: PlanPosition,
  routerPosition: PlanPosition | null,
  size: PlanSize,
): PlanPosition {
  if (routerPosition === null || !areMarkersOverlapping(position, routerPosition, size))
    return position;
  const direction = routerPosition.y < 0.5 ? 1 : -1;
  return { x: position.x, y: routerPosition.y + (direction * ROUTER_CLEARANCE) / size.height };
}
