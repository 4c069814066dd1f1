import type { ReactElement } from 'react';
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';

import { OUTCOME_PRESENTATIONS } from '@/components/domain/analysis/comparison-presentation';
import type { ComparisonRow } from '@/components/domain/analysis/metric-rows';
import { ListCard } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import type { Comparison } from '@/modules/analysis/comparison/comparison';

import { listComparisonRows } from './comparison-rows';
import { getRunLabels, RUN_SIDES, type RunSide } from './run-labels';

/** Above this, a side's name no longer fits a column beside the label. */
const MAX_INLINE_FONT_SCALE = 1.3;

function useValuesStyle(): StyleProp<ViewStyle> {
  const { fontScale } = useWindowDimensions();
  return [styles.values, fontScale > MAX_INLINE_FONT_SCALE && styles.fullWidth];
}

type TableRowProps = { row: ComparisonRow; runLabels: Record<RunSide, string> };

function TableRow({ row, runLabels }: TableRowProps): ReactElement {
  const valuesStyle = useValuesStyle();
  const clearChange =
    (row.change === 'better' || row.change === 'worse') && OUTCOME_PRESENTATIONS[row.change];
  const spokenValues = RUN_SIDES.map((side) => `${runLabels[side]} ${row[side] ?? 'not measured'}`);
  if (clearChange) spokenValues.push(clearChange.label);

  return (
    <View accessible aria-label={`${row.label}: ${spokenValues.join(', ')}`} style={styles.row}>
      <View style={styles.label}>
        <Text>{row.label}</Text>
        {clearChange && (
          <IconLabel
            icon={clearChange.icon}
            iconColor={clearChange.tone}
            label={clearChange.label}
          />
        )}
      </View>
      <View style={valuesStyle}>
        <Text color="secondary" style={styles.value}>
          {row.before ?? '–'}
        </Text>
        <Text variant="bodyStrong" style={styles.value}>
          {row.after ?? '–'}
        </Text>
      </View>
    </View>
  );
}

type SideBySideTableProps = Pick<TableRowProps, 'runLabels'> & {
  caption: string | null;
  rows: readonly ComparisonRow[];
};

export function SideBySideTable({ caption, runLabels, rows }: SideBySideTableProps): ReactElement {
  const valuesStyle = useValuesStyle();
  return (
    <ListCard>
      <View style={styles.row}>
        <Text variant="caption" color="secondary" style={styles.label}>
          {caption}
        </Text>
        <View aria-hidden style={valuesStyle}>
          {RUN_SIDES.map((side) => (
            <Text
              key={side}
              variant="caption"
              color="secondary"
              numberOfLines={2}
              style={styles.value}
            >
              {runLabels[side]}
            </Text>
          ))}
        </View>
      </View>
      {rows.map((row) => (
        <TableRow key={row.label} row={row} runLabels={runLabels} />
      ))}
    </ListCard>
  );
}

function getCaption(comparison: Comparison): string | null {
  if (comparison.kind === 'floor') return comparison.basis === 'weakest' ? 'At worst' : 'Typical';
  return comparison.kind === 'route' && comparison.overlap ? 'Shared route' : null;
}

type ComparisonTableProps = { comparison: Comparison; maxRowCount?: number };

export function ComparisonTable({ comparison, maxRowCount }: ComparisonTableProps): ReactElement {
  const rows = listComparisonRows(useFormatters(), comparison).slice(0, maxRowCount);
  return (
    <SideBySideTable
      caption={getCaption(comparison)}
      runLabels={getRunLabels(comparison)}
      rows={rows}
    />
  );
}

const styles = StyleSheet.create({
  // The values move to their own line when large text widens the label.
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: spacing.medium,
  },
  label: { maxWidth: '100%', minWidth: '44%' },
  values: {
    alignItems: 'center',
    flexBasis: '54%',
    flexDirection: 'row',
    flexGrow: 1,
    gap: spacing.tiny,
  },
  fullWidth: { flexBasis: '100%' },
  value: { flex: 1, minWidth: 0, textAlign: 'right' },
});
