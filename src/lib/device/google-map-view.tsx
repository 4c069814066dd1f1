import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type Camera, PROVIDER_GOOGLE } from 'react-native-maps';

import type { MapCamera } from '@/modules/map/map-camera';
import type { MapViewProps } from '@/modules/map/map-view-props';

import { convertToLatLng, GoogleMapShape } from './google-map-shapes';
import { createGoogleMapStyle } from './google-map-style';
import { deviceLogger } from './logger';

/** Android throws when a camera prop lacks `pitch` or `heading`. */
function createGoogleCamera({ center, zoom }: MapCamera, pitch: number): Camera {
  return { center: convertToLatLng(center), zoom, pitch, heading: 0 };
}

function ThemedGoogleMap({
  shapes,
  palette,
  camera,
  isCameraControlled,
  pitchDegrees,
  padding,
  onGestureStart,
  onCameraIdle,
  onTilesLoad,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => createGoogleCamera(camera, pitchDegrees));
  // Android drops camera commands until the map is ready.
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => createGoogleMapStyle(palette), [palette]);
  // Fabric moves a child by removing and inserting it, so a stable order saves native work.
  const sortedShapes = [...shapes].sort((first, second) => (first.id < second.id ? -1 : 1));

  useEffect(() => {
    if (isReady) mapRef.current?.animateCamera({ pitch: pitchDegrees });
  }, [isReady, pitchDegrees]);

  useEffect(() => {
    if (isReady && isCameraControlled) {
      mapRef.current?.animateCamera(createGoogleCamera(camera, pitchDegrees));
    }
  }, [isReady, isCameraControlled, camera, pitchDegrees]);

  // The event's region is the bounding box of a tilted view, which gives neither center nor zoom.
  function reportCamera(): void {
    mapRef.current?.getCamera().then(
      ({ center, zoom = camera.zoom }) =>
        onCameraIdle({ center: { lat: center.latitude, lon: center.longitude }, zoom }),
      (error: unknown) => deviceLogger.logError('MapView.getCamera failed', error),
    );
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      initialCamera={initialCamera}
      customMapStyle={mapStyle}
      userInterfaceStyle={palette.colorScheme}
      mapPadding={padding}
      showsBuildings
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoad}
      onRegionChangeStart={(_region, { isGesture }) => isGesture && onGestureStart()}
      onRegionChangeComplete={reportCamera}
      style={StyleSheet.absoluteFill}
    >
      {sortedShapes.map((shape) => (
        <GoogleMapShape key={shape.id} shape={shape} zoom={Math.round(camera.zoom)} />
      ))}
    </MapView>
  );
}

export function GoogleMapView(props: MapViewProps): ReactElement {
  // Android reads `userInterfaceStyle` only when it creates the map.
  return <ThemedGoogleMap key={props.palette.colorScheme} {...props} />;
}
