import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { useNetworkType } from '@/hooks/use-network-type';
import { getMarkerAnchor, MapMarkerIcon } from '@/lib/device/map-marker-icon';
import type { MapCamera } from '@/modules/map/map-camera';
import type { MapViewProps, PolylineShape } from '@/modules/map/map-view-props';
import { GRID_ORIGIN } from '@dev/sample-data/street-grid';

import { calculatePointsPerMetre, projectToScreen, tiltOffset } from './grid-projection';
import { StreetPattern } from './street-pattern';
import { useMapGestures } from './use-map-gestures';

/** The viewer's distance relative to the map's height, which matches Google's field of view. */
const PERSPECTIVE_FACTOR = 1.9;

/** The size of the ground relative to the map, so that it still fills the map when tilted. */
const TILTED_GROUND_FACTOR = 3.4;

type GroundShapeProps = { shape: PolylineShape; camera: MapCamera };

function GroundShape({ shape, camera }: GroundShapeProps): ReactElement {
  const points = shape.path
    .map((coordinates) => projectToScreen(coordinates, camera))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');

  return (
    <Polyline
      points={points}
      fill="none"
      stroke={shape.color}
      strokeWidth={shape.width}
      strokeDasharray={shape.isDashed ? '6 6' : undefined}
      strokeLinecap={shape.isDashed ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

/** Like real tiles, the streets appear once the phone has been online. */
function useHasTiles(onTilesLoad: () => void): boolean {
  const isOnline = useNetworkType() !== 'none';
  const [hasTiles, setHasTiles] = useState(false);
  if (isOnline && !hasTiles) setHasTiles(true);

  useEffect(() => {
    if (hasTiles) onTilesLoad();
  }, [hasTiles, onTilesLoad]);
  return hasTiles;
}

/** Draws what the Google map would, over the schematic street grid. */
export function SvgMapView(props: MapViewProps): ReactElement {
  const { palette, camera, pitchDegrees, padding } = props;
  const [size, setSize] = useState({ width: 1, height: 1 });
  const gestureHandlers = useMapGestures(props);
  const hasTiles = useHasTiles(props.onTilesLoad);

  const shapes = [...props.shapes].sort((first, second) => first.zIndex - second.zIndex);
  const perspective = PERSPECTIVE_FACTOR * Math.max(size.height, 1);
  const groundFactor = pitchDegrees === 0 ? 2 : TILTED_GROUND_FACTOR;
  const width = groundFactor * size.width;
  const height = groundFactor * size.height;
  const ground = { x: -width / 2, y: -height / 2, width, height };
  const centerStyle = {
    left: (size.width + padding.left - padding.right) / 2,
    top: (size.height + padding.top - padding.bottom) / 2,
  };
  const transform = [{ perspective }, { rotateX: `${pitchDegrees}deg` }];

  return (
    <View
      {...gestureHandlers}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.map}
    >
      <View style={[styles.layer, centerStyle]}>
        <View style={[styles.layer, { left: ground.x, top: ground.y, width, height, transform }]}>
          <Svg width={width} height={height} viewBox={`${ground.x} ${ground.y} ${width} ${height}`}>
            {hasTiles && (
              <StreetPattern
                palette={palette}
                origin={projectToScreen(GRID_ORIGIN, camera)}
                area={ground}
                pointsPerMetre={calculatePointsPerMetre(camera)}
              />
            )}
            {shapes
              .filter((shape) => shape.kind !== 'marker')
              .map((shape) => (
                <GroundShape key={shape.id} shape={shape} camera={camera} />
              ))}
          </Svg>
        </View>
        {shapes
          .filter((shape) => shape.kind === 'marker')
          .map(({ id, coordinates, appearance }) => {
            const offset = projectToScreen(coordinates, camera);
            const { x, y } = tiltOffset(offset, pitchDegrees, perspective);
            const anchor = getMarkerAnchor(appearance);
            return (
              <View key={id} style={[styles.layer, styles.markerBox, { left: x, top: y }]}>
                <View
                  style={{
                    transform: [
                      { translateX: `${-100 * anchor.x}%` },
                      { translateY: `${-100 * anchor.y}%` },
                    ],
                  }}
                >
                  <MapMarkerIcon appearance={appearance} />
                </View>
              </View>
            );
          })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  layer: { pointerEvents: 'none', position: 'absolute' },
  // Wider than any marker, so that a label keeps its own width.
  markerBox: { alignItems: 'flex-start', width: 160 },
});
