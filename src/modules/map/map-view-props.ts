// What a map view draws. Lengths are screen points, and nothing here carries product meaning.
import type { Coordinates } from '@/modules/model/position';

import type { MapCamera } from './map-camera';

type ShapeBase = { id: string; zIndex: number };

export type PolylineShape = ShapeBase & {
  kind: 'polyline';
  path: readonly Coordinates[];
  color: string;
  width: number;
  isDashed: boolean;
};

/** A circle of diameter `size`, which a label widens into a pill. */
export type MarkerAppearance = {
  size: number;
  fillColor: string;
  borderColor: string;
  borderWidth: number;
  /** The pointed corner that touches the position. Without one, the marker is centered on it. */
  tip?: 'topLeft' | 'bottomRight';
  haloColor?: string;
  label?: { text: string; color: string; fontFamily: string };
};

export type MarkerShape = ShapeBase & {
  kind: 'marker';
  coordinates: Coordinates;
  appearance: MarkerAppearance;
};

export type MapShape = PolylineShape | MarkerShape;

export type MapPalette = {
  colorScheme: 'dark' | 'light';
  land: string;
  road: string;
  building: string;
  park: string;
  water: string;
  label: string;
};

export type MapPadding = { top: number; right: number; bottom: number; left: number };

export type MapViewProps = {
  /** A shape keeps its identity until it changes, so a view can memoize on it. */
  shapes: readonly MapShape[];
  palette: MapPalette;
  /** The camera at mount. The view moves to later values only while `isCameraControlled`. */
  camera: MapCamera;
  isCameraControlled: boolean;
  pitchDegrees: number;
  /** The edges that other views cover. The camera's center is the center of the remainder. */
  padding: MapPadding;
  onGestureStart: () => void;
  onCameraIdle: (camera: MapCamera) => void;
  onTilesLoad: () => void;
};
