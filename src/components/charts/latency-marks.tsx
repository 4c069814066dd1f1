import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import type { LatencyBucket } from '@/modules/grading/latency-series';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';

import type { LatencyScale } from './latency-scale';

const DASH_PATTERN = [3, 4];
const LOSS_BAR_HEIGHT = 4;

type MarksProps = { buckets: readonly LatencyBucket[]; scale: LatencyScale };

function BucketMarks({ buckets, scale, index }: MarksProps & { index: number }): ReactElement {
  const { colors, tones } = useTheme();
  const { height, bucketWidth } = scale;
  const bucket = buckets[index];
  const x = scale.getX(index);
  const column = { x: x - bucketWidth / 2, width: bucketWidth };
  const pauseX = x + bucketWidth / 2;
  const latencyMs = bucket?.peakSample?.latencyMs ?? null;
  // A line needs two points, so a reply between two gaps would otherwise be invisible.
  const isIsolated = !buckets[index - 1]?.peakSample && !buckets[index + 1]?.peakSample;

  return (
    <>
      {bucket?.lostSample && (
        <G fill={tones.poor.fill}>
          <Rect {...column} height={height} fillOpacity={0.16} />
          <Rect {...column} y={height - LOSS_BAR_HEIGHT} height={LOSS_BAR_HEIGHT} />
        </G>
      )}
      {bucket?.hasPause && (
        <Line
          x1={pauseX}
          x2={pauseX}
          y2={height}
          stroke={colors.textSecondary}
          strokeDasharray={DASH_PATTERN}
          strokeWidth={1.5}
        />
      )}
      {latencyMs !== null && isIsolated && (
        <Circle cx={x} cy={scale.getY(latencyMs)} r={2} fill={tones.accent.fill} />
      )}
    </>
  );
}

/** What the latency chart draws behind its line: thresholds, lost probes and pauses. */
export function LatencyMarks({ buckets, scale }: MarksProps): ReactElement {
  const { colors, tones } = useTheme();
  const { width, height } = scale;
  const thresholdLines = [
    { y: scale.getY(GRADE_THRESHOLDS.fairMinLatencyMs), color: tones.fair.text },
    { y: scale.getY(GRADE_THRESHOLDS.fairMaxLatencyMs), color: tones.poor.text },
  ];

  return (
    <Svg width={width} height={height}>
      <Rect y={height - 1} width={width} height={1} fill={colors.border} />
      {thresholdLines.map(({ y, color }) => (
        <Line
          key={y}
          x2={width}
          y1={y}
          y2={y}
          stroke={color}
          strokeDasharray={DASH_PATTERN}
          strokeOpacity={0.7}
        />
      ))}
      {buckets.map((_, index) => (
        <BucketMarks key={index} buckets={buckets} scale={scale} index={index} />
      ))}
    </Svg>
  );
}
