import type { ReactElement } from 'react';
import Svg, { Circle, G, Line, Rect } from 'react-native-svg';

import { useTheme } from '@/components/ui/theme';
import { GRADE_THRESHOLDS } from '@/modules/model/grade';

import type { LatencyScale } from './latency-scale';
import type { LatencyTimeline } from './latency-timeline';

const DASH_PATTERN = [3, 4];
const LOSS_BAR_HEIGHT = 4;

type LatencyMarksProps = { timeline: LatencyTimeline; scale: LatencyScale };

/** What the latency chart draws behind its line: thresholds, lost probes and unmeasured time. */
export function LatencyMarks({ timeline, scale }: LatencyMarksProps): ReactElement {
  const { colors, tones } = useTheme();
  const { width, height } = scale;
  const { points } = timeline;
  const thresholdLines = [
    { y: scale.getY(GRADE_THRESHOLDS.fairMinLatencyMs), color: tones.fair.text },
    { y: scale.getY(GRADE_THRESHOLDS.fairMaxLatencyMs), color: tones.poor.text },
  ];
  // A line needs two points, so a reply between two gaps would otherwise be invisible.
  const isolatedPoints = points.flatMap(({ timeMs, latencyMs }, index) => {
    const neighborLatencyMs = points[index - 1]?.latencyMs ?? points[index + 1]?.latencyMs ?? null;
    return latencyMs !== null && neighborLatencyMs === null ? { timeMs, latencyMs } : [];
  });

  return (
    <Svg width={width} height={height}>
      <Rect y={height - 1} width={width} height={1} fill={colors.border} />
      {timeline.unmeasuredRanges.map((range) => (
        <Rect
          key={range.startMs}
          {...scale.getColumn(range)}
          height={height}
          fill={colors.border}
        />
      ))}
      {timeline.lostRanges.map((range) => (
        <G key={range.startMs} fill={tones.poor.fill}>
          <Rect {...scale.getColumn(range)} height={height} fillOpacity={0.16} />
          <Rect {...scale.getColumn(range)} y={height - LOSS_BAR_HEIGHT} height={LOSS_BAR_HEIGHT} />
        </G>
      ))}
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
      {isolatedPoints.map(({ timeMs, latencyMs }) => (
        <Circle
          key={timeMs}
          cx={scale.getX(timeMs)}
          cy={scale.getY(latencyMs)}
          r={2}
          fill={tones.accent.fill}
        />
      ))}
    </Svg>
  );
}
