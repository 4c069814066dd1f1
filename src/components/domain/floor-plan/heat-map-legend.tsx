import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { HeatMapMetric } from '@/modules/analysis/heat-map/heat-map-bands';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import { hasNoConnection } from '@/modules/model/point-totals';

import {
  describeHeatMap,
  type LegendEntry,
  listLegendEntries,
  NO_CONNECTION_COLOR,
} from './heat-map-presentation';

const NO_CONNECTION_ENTRY = { color: NO_CONNECTION_COLOR, label: 'No connection' };

type BandLegendProps = { entries: readonly LegendEntry[]; caption: string };

export function BandLegend({ entries, caption }: BandLegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      <View aria-hidden style={styles.entries}>
        {entries.map(({ color, label }) => (
          <View key={label} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="axis" color="secondary" isCentered>
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="caption" color="secondary" isCentered>
        {caption}
      </Text>
    </View>
  );
}

type HeatMapLegendProps = { points: readonly MeasurementPoint[]; metric: HeatMapMetric };

export function HeatMapLegend({ points, metric }: HeatMapLegendProps): ReactElement {
  const formatters = useFormatters();
  const entries = listLegendEntries(formatters, metric);
  return (
    <BandLegend
      entries={points.some(hasNoConnection) ? [NO_CONNECTION_ENTRY, ...entries] : entries}
      caption={describeHeatMap(formatters, metric)}
    />
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.tiny, paddingTop: spacing.small },
  entries: { flexDirection: 'row', gap: 2 },
  entry: { flexGrow: 1, flexShrink: 1, gap: spacing.tiny, minWidth: '13%' },
  swatch: { borderRadius: radii.full, height: 8 },
});
