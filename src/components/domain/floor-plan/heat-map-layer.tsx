import { type ReactElement, useId, useMemo } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { buildHeatMap, type HeatMapSample } from '@/modules/analysis/heat-map/heat-map';
import { type HeatMapMetric, listHeatMapSamples } from '@/modules/analysis/heat-map/heat-map-bands';
import type { MeasurementPoint } from '@/modules/model/measurement-point';

import { BAND_COLORS, HEAT_MAP_OPACITY } from './heat-map-presentation';

/** The plan's size in the units of the enclosing `Svg`. */
type LayerSize = { aspectRatio: number; width: number; height: number };

type BandLayerProps = LayerSize & {
  samples: readonly HeatMapSample[];
  bandColors: readonly string[];
};

export function BandLayer({
  samples,
  bandColors,
  aspectRatio,
  width,
  height,
}: BandLayerProps): ReactElement | null {
  const clipPathId = useId();
  const heatMap = useMemo(() => buildHeatMap(samples, aspectRatio), [samples, aspectRatio]);
  if (heatMap.regions.length === 0) return null;

  return (
    <G
      opacity={HEAT_MAP_OPACITY}
      transform={`scale(${width / heatMap.width} ${height / heatMap.height})`}
    >
      <Defs>
        <ClipPath id={clipPathId}>
          <Path d={heatMap.outlinePath} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipPathId})`}>
        {heatMap.regions.map(({ bandIndex, path }, index) => (
          <Path key={index} d={path} fill={bandColors[bandIndex]} />
        ))}
      </G>
    </G>
  );
}

type HeatMapLayerProps = LayerSize & { points: readonly MeasurementPoint[]; metric: HeatMapMetric };

export function HeatMapLayer({ points, metric, ...size }: HeatMapLayerProps): ReactElement {
  const samples = useMemo(() => listHeatMapSamples(points, metric), [points, metric]);
  return <BandLayer samples={samples} bandColors={BAND_COLORS} {...size} />;
}
