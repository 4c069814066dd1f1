import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { MapCamera } from '@/modules/map/map-camera';
import type { MapViewProps } from '@/modules/map/map-view-props';
import { MAX_ZOOM } from '@/modules/map/world-geometry';

import { panCamera } from './grid-projection';

const MIN_ZOOM = 3;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 250;

type GestureHandlers = ViewProps & { onWheel: (event: { deltaY: number }) => void };

/** Drag to pan and scroll to zoom. Each step is reported as a complete gesture. */
export function useMapGestures({
  camera,
  onGestureStart,
  onCameraIdle,
}: MapViewProps): GestureHandlers {
  const dragStartRef = useRef({ pageX: 0, pageY: 0, camera });

  function moveCamera(nextCamera: MapCamera): void {
    onGestureStart();
    onCameraIdle(nextCamera);
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      dragStartRef.current = { pageX, pageY, camera };
    },
    onResponderMove: ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) => {
      const start = dragStartRef.current;
      moveCamera(panCamera(start.camera, { x: pageX - start.pageX, y: pageY - start.pageY }));
    },
    onWheel: ({ deltaY }) => {
      const zoom = camera.zoom - deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL;
      moveCamera({ ...camera, zoom: Math.min(Math.max(zoom, MIN_ZOOM), MAX_ZOOM) });
    },
  };
}
