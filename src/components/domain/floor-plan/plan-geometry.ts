import { findMinBy } from '@/lib/utils/extremes';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { PlanPosition } from '@/modules/model/site';

export const MARKER_SIZE = { width: 40, height: 22 };
const ROUTER_CLEARANCE = 27;
/** Half of a touch target. */
const MAX_PRESS_DISTANCE = 22;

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

/** Returns the marker that a press at `position` selects on a plan of that size. */
export function findPressedMarker<Marker extends { position: PlanPosition }>(
  markers: readonly Marker[],
  { x, y }: PlanPosition,
  { width, height }: PlanSize,
): Marker | null {
  return findMinBy(markers, ({ position }) => {
    const distance = Math.hypot((position.x - x) * width, (position.y - y) * height);
    return distance <= MAX_PRESS_DISTANCE ? distance : null;
  });
}

export function getRegionName({ x, y }: PlanPosition): string {
  const region = findMinBy(PLAN_REGIONS, ({ position }) =>
    Math.hypot(position.x - x, position.y - y),
  );
  return region?.name ?? '';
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
