import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_PRESENTATIONS } from '@/components/speed-result/direction-presentation';
import { radii, spacing, useTheme } from '@/components/theme';
import type { MetricComparison } from '@/modules/analysis/speed-comparison';
import { isThroughputMetric } from '@/modules/analysis/speed-metrics';

import type { RunSide } from './run-labels';

type SpeedBarsProps = { metrics: readonly MetricComparison[]; side: RunSide };

/** One run's speeds, on a scale that both runs share. Screen readers use the table instead. */
export function SpeedBars({ metrics, side }: SpeedBarsProps): ReactElement {
  const { colors, tones } = useTheme();
  const speeds = metrics.flatMap(({ metric, ...sides }) =>
    isThroughputMetric(metric) ? { direction: metric, ...sides } : [],
  );
  const maxMbps = Math.max(
    ...speeds.flatMap(({ before, after }) => [before.value ?? 0, after.value ?? 0]),
  );

  return (
    <View aria-hidden style={styles.bars}>
      {speeds.map((speed) => {
        const mbps = speed[side].value;
        if (!mbps) return null;
        const { icon: Icon, tone } = DIRECTION_PRESENTATIONS[speed.direction];
        return (
          <View key={speed.direction} style={styles.row}>
            <Icon size={14} color={tones[tone].text} />
            <View style={[styles.track, { backgroundColor: colors.surfaceRaised }]}>
              <View
                style={[
                  styles.bar,
                  { backgroundColor: tones[tone].fill, width: `${(100 * mbps) / maxMbps}%` },
                ]}
              />
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: spacing.tiny },
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.small },
  track: { borderRadius: radii.full, flex: 1 },
  bar: { borderRadius: radii.full, height: 8, minWidth: 8 },
});
