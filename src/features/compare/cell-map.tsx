import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/domain/badge';
import { RouteMap, type RouteMapProps } from '@/components/map/route-map';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Change } from '@/modules/analysis/comparison/change';
import type { RouteComparison } from '@/modules/analysis/comparison/route-comparison';
import { EMPTY_ROUTE } from '@/modules/map/route';

import { OUTCOME_PRESENTATIONS } from './outcome-presentation';
import { CHANGE_ADJECTIVES } from './sentences';

const CHANGES: Change[] = ['better', 'same', 'worse'];

type CellMapProps = Pick<RouteMapProps, 'layout' | 'insets' | 'onExpand'> & {
  comparison: RouteComparison;
};

function useCellShares({
  cells,
  cellCounts,
}: RouteComparison): { change: Change; label: string }[] {
  const { formatPercent } = useFormatters();
  return CHANGES.filter((change) => cellCounts[change] > 0).map((change) => ({
    change,
    label: `${formatPercent(cellCounts[change] / cells.length)} ${CHANGE_ADJECTIVES[change]}`,
  }));
}

export function CellMap({ comparison, ...layoutProps }: CellMapProps): ReactElement {
  const labels = useCellShares(comparison).map(({ label }) => label);
  return (
    <RouteMap
      {...layoutProps}
      route={EMPTY_ROUTE}
      cells={comparison.cells}
      summary={`Map of the overlap: ${labels.join(', ')}`}
    />
  );
}

export function CellLegend({ comparison }: { comparison: RouteComparison }): ReactElement {
  return (
    <View style={styles.legend}>
      {useCellShares(comparison).map(({ change, label }) => (
        <Badge key={change} label={label} {...OUTCOME_PRESENTATIONS[change]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.tiny, justifyContent: 'center' },
});
