import type { ReactElement } from 'react';

import type { ThroughputPoint } from '@/modules/model/speed-result';

import { ChartFrame } from './chart-frame';
import { LinePlot } from './line-plot';
import { downsampleThroughput } from './throughput-scale';

const HEIGHT = 28;

type SparklineProps = { points: readonly ThroughputPoint[]; color: string };

/** A small chart of throughput over time, without axes. */
export function Sparkline({ points, color }: SparklineProps): ReactElement {
  const valuesMbps = downsampleThroughput(points);
  return (
    <ChartFrame
      height={HEIGHT}
      summary={null}
      renderChart={(width) => (
        <LinePlot
          hasFill
          values={valuesMbps}
          maxValue={Math.max(...valuesMbps)}
          width={width}
          height={HEIGHT}
          color={color}
        />
      )}
    />
  );
}
