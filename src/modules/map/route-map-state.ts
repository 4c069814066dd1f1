import type { MapCamera, MapSize } from './map-camera';
import type { RouteOverlay } from './route-overlay';

/** What the `useRouteMap` hook hands to the `RouteMap` component. */
export type RouteMapState = {
  overlays: readonly RouteOverlay[];
  /** Null while there is no position to show. */
  camera: MapCamera | null;
  isMovedByUser: boolean;
  onResize: (size: MapSize) => void;
  onGestureStart: () => void;
  onCameraIdle: (camera: MapCamera) => void;
  onRecenter: () => void;
};
