import CardSim from 'lucide-react-native/icons/card-sim';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  OUTCOME_PRESENTATIONS,
  type SideNames,
} from '@/components/domain/analysis/comparison-presentation';
import { Badge } from '@/components/domain/badge';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useStepsResult } from '@/hooks/use-steps-result';
import type { RouteOverlap } from '@/modules/analysis/comparison/route-comparison';
import { buildChangeRouteInSteps } from '@/modules/map/change-route';
import { EMPTY_ROUTE } from '@/modules/map/route';

const LEGEND_ENTRIES = [
  { ...OUTCOME_PRESENTATIONS.worse, change: 'worse', label: 'Worse' },
  { ...OUTCOME_PRESENTATIONS.better, change: 'better', label: 'Better' },
  { ...OUTCOME_PRESENTATIONS.same, change: 'same', label: 'Same', tone: 'accent' },
] as const;

export const NAMED_MAP_TITLE = 'Where they differ';

type LegendEntry = Omit<(typeof LEGEND_ENTRIES)[number], 'label'> & { label: string };

/** `names` are those of two carriers, or null for a before and an after. */
type LegendProps = Pick<RouteOverlap, 'distancesM'> & { names: SideNames | null };

function applyCarrierName(entry: LegendEntry, names: SideNames | null): LegendEntry {
  if (names === null || entry.change === 'same') return entry;
  const carrier = entry.change === 'better' ? names.after : names.before;
  return { ...entry, icon: CardSim, label: `${carrier} better` };
}

function useLegend({ distancesM, names }: LegendProps): LegendEntry[] {
  const { formatDistance } = useFormatters();
  return LEGEND_ENTRIES.filter(({ change }) => distancesM[change] > 0)
    .map((entry) => applyCarrierName(entry, names))
    .map((entry) => ({
      ...entry,
      label: `${entry.label} for ${formatDistance(distancesM[entry.change]).text}`,
    }));
}

export function useMapSummary(legendProps: LegendProps): string {
  return ['Map of the route', ...useLegend(legendProps).map(({ label }) => label)].join('. ');
}

export type MapLayoutProps = Pick<RouteMapProps, 'layout' | 'insets' | 'onExpand'>;
type ChangeMapProps = MapLayoutProps & { overlap: RouteOverlap; names: SideNames | null };

export function ChangeMap({ overlap, names, ...layoutProps }: ChangeMapProps): ReactElement {
  const route = useStepsResult(
    useCallback(() => buildChangeRouteInSteps(overlap.track), [overlap]),
  );
  const summary = useMapSummary({ distancesM: overlap.distancesM, names });
  return (
    <RouteMap
      {...layoutProps}
      route={route ?? EMPTY_ROUTE}
      isLoading={route === null}
      summary={summary}
    />
  );
}

export function ChangeLegend(props: LegendProps): ReactElement {
  return (
    <View style={styles.legend}>
      {useLegend(props).map(({ change, ...badge }) => (
        <View key={change} style={styles.entry}>
          <Badge {...badge} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, justifyContent: 'center' },
  entry: { maxWidth: '100%' },
});
