import type { Coordinates } from '@/modules/model/position';

import { isEmptyBox, unprojectPoint, type WorldBox } from './world-geometry';

export type MapCamera = { center: Coordinates; zoom: number };

/** In screen points. */
export type MapSize = { width: number; height: number };

/** A walk is close enough for Google's 3D buildings. A drive shows about its last minute. */
export const FOLLOW_ZOOMS = { coverage: 17, drive: 15.4 } as const;

/** The fraction of the map's width or height that the fitted box fills. Labels use the rest. */
const FIT_FRACTION = 0.72;
const MAX_FIT_ZOOM = 18.5;
const SINGLE_POSITION_ZOOM = 16;

/** Returns the camera that shows all of `box`, or null for an empty box. */
export function fitCamera(box: WorldBox, { width, height }: MapSize): MapCamera | null {
  if (isEmptyBox(box)) return null;

  const center = unprojectPoint({ x: (box.minX + box.maxX) / 2, y: (box.minY + box.maxY) / 2 });
  const boxToMapRatio = Math.max((box.maxX - box.minX) / width, (box.maxY - box.minY) / height);
  if (boxToMapRatio === 0) return { center, zoom: SINGLE_POSITION_ZOOM };
  return { center, zoom: Math.min(Math.log2(FIT_FRACTION / boxToMapRatio), MAX_FIT_ZOOM) };
}
