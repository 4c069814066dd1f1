import getPathLength from 'geolib/es/getPathLength';
import { memo, type ReactElement, useState } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { type LatLng, Marker, Polyline } from 'react-native-maps';

import type { MapShape, MarkerShape, PolylineShape } from '@/modules/map/map-view-props';
import type { Coordinates } from '@/modules/model/position';

import { getMarkerAnchor, MapMarkerIcon } from './map-marker-icon';

/** In screen points. */
const DASH_LENGTH = 6;
const EQUATOR_METRES_PER_POINT_AT_ZOOM_0 = 156_543;

/** iOS builds a span for every dash, on screen or not, and freezes on many thousands. */
const MAX_IOS_SPAN_COUNT = 400;

export function convertToLatLng({ lat, lon }: Coordinates): LatLng {
  return { latitude: lat, longitude: lon };
}

/** `lineDashPattern` is in pixels on Android, and in metres on iOS. */
function calculateDashLength({ path }: PolylineShape, zoom: number): number {
  if (Platform.OS === 'android') return PixelRatio.getPixelSizeForLayoutSize(DASH_LENGTH);

  const latitudeScale = Math.cos(((path[0]?.lat ?? 0) * Math.PI) / 180);
  const metresPerPoint = (latitudeScale * EQUATOR_METRES_PER_POINT_AT_ZOOM_0) / 2 ** zoom;
  return Math.max(DASH_LENGTH * metresPerPoint, getPathLength([...path]) / MAX_IOS_SPAN_COUNT);
}

function GooglePolyline({ shape, zoom }: { shape: PolylineShape; zoom: number }): ReactElement {
  const dashLength = shape.isDashed ? calculateDashLength(shape, zoom) : null;
  return (
    <Polyline
      coordinates={shape.path.map(convertToLatLng)}
      strokeColor={shape.color}
      strokeWidth={shape.width}
      // With a round cap, Android draws dots instead of dashes.
      lineCap={shape.isDashed ? 'butt' : 'round'}
      lineDashPattern={dashLength === null ? undefined : [dashLength, dashLength]}
      zIndex={shape.zIndex}
    />
  );
}

function GoogleMarker({ shape }: { shape: MarkerShape }): ReactElement {
  // A tracked marker is rasterized continuously. Ending the tracking rasterizes it a last time.
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={convertToLatLng(shape.coordinates)}
      anchor={getMarkerAnchor(shape.appearance)}
      tappable={false}
      tracksViewChanges={!hasLayout}
      zIndex={shape.zIndex}
    >
      <MapMarkerIcon appearance={shape.appearance} onLayout={() => setHasLayout(true)} />
    </Marker>
  );
}

type GoogleMapShapeProps = { shape: MapShape; zoom: number };

/**
 * Changed content gets a new native view. An untracked marker keeps its bitmap, and Android restores
 * a polyline's first props whenever it re-adds it, as on returning to the screen.
 */
export const GoogleMapShape = memo(function GoogleMapShape({ shape, zoom }: GoogleMapShapeProps) {
  switch (shape.kind) {
    case 'polyline':
      return <GooglePolyline key={JSON.stringify(shape)} shape={shape} zoom={zoom} />;
    case 'marker':
      return <GoogleMarker key={JSON.stringify(shape.appearance)} shape={shape} />;
  }
});
