import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { lightTheme } from '@/components/ui/theme';
import { useServices, useStores } from '@/hooks/app-context';
import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { FloorImage, PlanPosition } from '@/modules/model/site';
import { readFloorImageUri } from '@/modules/sites/floor-image-files';

import { PointMarkers, RouterMarker } from './plan-markers';

/** Along the plan's longer side. */
const GRID_CELL_COUNT = 12;

/** A fraction of the plan's shorter side: about the margin around a building's outer walls. */
const EDGE_FADE_RATIO = 0.035;

export type PlanContent = {
  /** Null, or an image whose file is missing, draws the blank grid. */
  image: FloorImage | null;
  routerPosition: PlanPosition | null;
  points: readonly MeasurementPoint[];
  metric?: HeatMapMetric;
  /** Replaces the value of `metric` on the markers. Returns null for a point without a value. */
  getPointText?: (point: MeasurementPoint) => string | null;
  /** SVG elements, drawn between the plan and its markers. */
  renderOverlay?: (size: PlanSize) => ReactNode;
  /** Further `PlanMarker`s. */
  children?: ReactNode;
};

function createGridPath({ width, height }: PlanSize): string {
  const cellSize = Math.max(width, height) / GRID_CELL_COUNT;

  function listOffsets(length: number): number[] {
    const cellCount = Math.max(1, Math.round(length / cellSize));
    return Array.from({ length: cellCount + 1 }, (_, index) => (index * length) / cellCount);
  }

  return [
    ...listOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join('');
}

/** Fades the overlay toward the image's edges. White leaves the image unchanged when multiplied. */
function EdgeFade({ width, height }: PlanSize): ReactElement {
  const fadeWidth = Math.round(Math.min(width, height) * EDGE_FADE_RATIO);
  const boxShadow = `inset 0 0 ${fadeWidth}px ${fadeWidth}px white`;
  return <View style={[StyleSheet.absoluteFill, { boxShadow }]} />;
}

/** A floor's plan with its markers, at a fixed size. `PlanView` adds pan, zoom and taps. */
export function PlanCanvas({
  size,
  image,
  routerPosition,
  points,
  metric = 'download',
  getPointText,
  renderOverlay,
  children,
}: PlanContent & { size: PlanSize }): ReactElement {
  const { fileStore } = useServices();
  const { readOrRestore } = useStores().chunkRestorer;
  const { data: imageUri, isLoading } = useQuery({
    queryKey: ['floorImageUri', image?.id],
    queryFn:
      image === null
        ? skipToken
        : () =>
            readOrRestore(
              image,
              () => readFloorImageUri(fileStore, image),
              (uri) => uri === null,
            ),
    networkMode: 'always',
    staleTime: Infinity,
  });

  return (
    <View aria-hidden style={[styles.canvas, size]}>
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          accessibilityIgnoresInvertColors
          resizeMethod="scale"
          // A survey keeps its aspect ratio when its floor gets another image.
          resizeMode="stretch"
          style={size}
        />
      ) : null}
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <Svg {...size}>
          {!imageUri && !isLoading && (
            <Path d={createGridPath(size)} stroke={lightTheme.colors.border} />
          )}
          {renderOverlay?.(size)}
        </Svg>
        {imageUri ? <EdgeFade {...size} /> : null}
      </View>
      {routerPosition && <RouterMarker position={routerPosition} />}
      <PointMarkers
        points={points}
        metric={metric}
        size={size}
        routerPosition={routerPosition}
        getPointText={getPointText}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { isolation: 'isolate', pointerEvents: 'none' },
  // Keeps the plan's walls and text dark under the overlay's colours.
  overlay: { mixBlendMode: 'multiply' },
});
