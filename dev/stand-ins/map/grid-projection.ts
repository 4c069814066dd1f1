import type { MapCamera } from '@/modules/map/map-camera';
import { projectCoordinates } from '@/modules/map/world-geometry';
import type { Coordinates } from '@/modules/model/position';
import {
  convertToCoordinates,
  convertToGridPoint,
  GRID_ORIGIN,
} from '@dev/sample-data/street-grid';

/** Screen points from the camera's center. */
type ScreenOffset = { x: number; y: number };

const WORLD_LENGTH_PER_METRE =
  projectCoordinates(convertToCoordinates({ eastM: 1, northM: 0 })).x -
  projectCoordinates(GRID_ORIGIN).x;

export function calculatePointsPerMetre({ zoom }: MapCamera): number {
  return WORLD_LENGTH_PER_METRE * 2 ** zoom;
}

/** The projection is linear in grid metres, so routes stay on the drawn streets at any distance. */
export function projectToScreen(coordinates: Coordinates, camera: MapCamera): ScreenOffset {
  const point = convertToGridPoint(coordinates);
  const center = convertToGridPoint(camera.center);
  const scale = calculatePointsPerMetre(camera);
  return { x: (point.eastM - center.eastM) * scale, y: (center.northM - point.northM) * scale };
}

/** Returns the camera after the map was dragged by `drag`. */
export function panCamera(camera: MapCamera, drag: ScreenOffset): MapCamera {
  const { eastM, northM } = convertToGridPoint(camera.center);
  const scale = calculatePointsPerMetre(camera);
  const center = convertToCoordinates({
    eastM: eastM - drag.x / scale,
    northM: northM + drag.y / scale,
  });
  return { ...camera, center };
}

/** Applies the CSS transform `perspective(perspective) rotateX(pitchDegrees)` to a point. */
export function tiltOffset(
  { x, y }: ScreenOffset,
  pitchDegrees: number,
  perspective: number,
): ScreenOffset {
  const pitch = (pitchDegrees * Math.PI) / 180;
  const scale = perspective / Math.max(1, perspective - y * Math.sin(pitch));
  return { x: x * scale, y: y * Math.cos(pitch) * scale };
}
