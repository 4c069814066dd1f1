import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_PRESENTATIONS } from '@/components/domain/analysis/comparison-presentation';
import { Badge } from '@/components/domain/badge';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { RouteOverlap } from '@/modules/analysis/comparison/route-comparison';
import { buildChangeRoute } from '@/modules/map/change-route';

const LEGEND_ENTRIES = [
  { ...OUTCOME_PRESENTATIONS.worse, change: 'worse', label: 'Worse' },
  { ...OUTCOME_PRESENTATIONS.better, change: 'better', label: 'Better' },
  { ...OUTCOME_PRESENTATIONS.same, change: 'same', label: 'Same', tone: 'accent' },
] as const;

type LegendEntry = Omit<(typeof LEGEND_ENTRIES)[number], 'label'> & { label: string };

function useLegend({ distancesM }: RouteOverlap): LegendEntry[] {
  const { formatDistance } = useFormatters();
  return LEGEND_ENTRIES.filter(({ change }) => distancesM[change] > 0).map((entry) => ({
    ...entry,
    label: `${entry.label} for ${formatDistance(distancesM[entry.change]).text}`,
  }));
}

type ChangeMapProps = Pick<RouteMapProps, 'layout' | 'insets' | 'onExpand'> & {
  overlap: RouteOverlap;
};

export function ChangeMap({ overlap, ...layoutProps }: ChangeMapProps): ReactElement {
  const route = useMemo(() => buildChangeRoute(overlap.track), [overlap]);
  const labels = useLegend(overlap).map(({ label }) => label);
  return (
    <RouteMap {...layoutProps} route={route} summary={['Map of the route', ...labels].join('. ')} />
  );
}

export function ChangeLegend({ overlap }: { overlap: RouteOverlap }): ReactElement {
  return (
    <View style={styles.legend}>
      {useLegend(overlap).map(({ change, ...badge }) => (
        <Badge key={change} {...badge} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, justifyContent: 'center' },
});
