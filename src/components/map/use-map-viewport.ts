import { useMemo, useState } from 'react';

import { fitCamera, type MapCamera, type MapSize } from '@/modules/map/map-camera';
import type { Route } from '@/modules/map/route';
import { annotateRoute, type RouteAnnotations } from '@/modules/map/route-annotations';
import type { RouteOverlay } from '@/modules/map/route-overlay';
import { INITIAL_MAP_SIZE, selectVisibleOverlays } from '@/modules/map/visible-overlays';
import { EMPTY_BOX, extendWrappingBox, projectCoordinates } from '@/modules/map/world-geometry';
import type { Coordinates } from '@/modules/model/position';

/** Arrays are compared by identity. */
export type MapContent = RouteAnnotations & {
  route: Route;
  /** Follows the route's end at this zoom instead of fitting the whole route. */
  followZoom?: number;
  /** Fits these positions instead of the whole route. */
  focusPositions?: readonly Coordinates[];
  /** The phone's position while following, otherwise a selected one that the camera moves to. */
  markedPosition?: Coordinates | null;
};

type MapViewport = {
  overlays: readonly RouteOverlay[];
  /** Null while there is no position to show. */
  camera: MapCamera | null;
  /** By a gesture or a selection. */
  isMovedByUser: boolean;
  /** False after a gesture, when the native map owns the camera. */
  isCameraControlled: boolean;
  onResize: (size: MapSize) => void;
  onGestureStart: () => void;
  onCameraIdle: (camera: MapCamera) => void;
  onRecenter: () => void;
};

/** Where a gesture or a selection moved the camera. A change of focus discards it. */
type CameraOverride = { camera: MapCamera | null; isGesture: boolean };
const NO_OVERRIDE: CameraOverride = { camera: null, isGesture: false };

/** Computes the camera and the overlays for a `RouteMap`. */
export function useMapViewport(content: MapContent): MapViewport {
  const { route, degradedPositions, followZoom, focusPositions, markedPosition } = content;
  const [size, setSize] = useState(INITIAL_MAP_SIZE);
  const [override, setOverride] = useState(NO_OVERRIDE);
  const selectedPosition = followZoom === undefined ? markedPosition : null;
  const [previousTargets, setPreviousTargets] = useState({ focusPositions, selectedPosition });

  const { box, overlaySources } = useMemo(
    () => annotateRoute(route, { degradedPositions }),
    [route, degradedPositions],
  );

  const routeEnd = route.lastPoint?.vertex.coordinates;
  const followingCamera = useMemo(
    () => (routeEnd && followZoom !== undefined ? { center: routeEnd, zoom: followZoom } : null),
    [routeEnd, followZoom],
  );
  const fittedCamera = useMemo(() => {
    const focusBox = (focusPositions ?? [])
      .map(projectCoordinates)
      .reduce(extendWrappingBox, EMPTY_BOX);
    return fitCamera(focusBox, size) ?? fitCamera(box, size);
  }, [box, focusPositions, size]);
  const camera = override.camera ?? followingCamera ?? fittedCamera;

  const hasNewFocus = previousTargets.focusPositions !== focusPositions;
  if (hasNewFocus || previousTargets.selectedPosition !== selectedPosition) {
    setPreviousTargets({ focusPositions, selectedPosition });
    const center = hasNewFocus ? null : selectedPosition;
    setOverride({ camera: center && camera ? { ...camera, center } : null, isGesture: false });
  }

  const routeOverlays = useMemo(
    () => (camera === null ? [] : selectVisibleOverlays(overlaySources, camera, size)),
    [overlaySources, camera, size],
  );
  const overlays = useMemo((): RouteOverlay[] => {
    if (!markedPosition) return routeOverlays;
    return [...routeOverlays, { id: 'marked', kind: 'position', coordinates: markedPosition }];
  }, [routeOverlays, markedPosition]);

  return {
    overlays,
    camera,
    isMovedByUser: override.camera !== null,
    isCameraControlled: !override.isGesture,
    onResize: setSize,
    onGestureStart: () => setOverride({ camera, isGesture: true }),
    onCameraIdle: (idleCamera) =>
      setOverride((current) => (current.isGesture ? { ...current, camera: idleCamera } : current)),
    onRecenter: () => setOverride(NO_OVERRIDE),
  };
}
