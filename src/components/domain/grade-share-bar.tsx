import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/icon-label';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { GRADES, type GradeShares } from '@/modules/model/grade';

import { GRADE_PRESENTATIONS } from './grade-presentation';

type GradeShareBarProps = { shares: GradeShares | null; hasLegend?: boolean };

/** The share of time in each grade, as one horizontal bar. */
export function GradeShareBar({ shares, hasLegend = false }: GradeShareBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const { formatPercent } = useFormatters();
  if (shares === null) {
    return <View style={[styles.segment, { backgroundColor: colors.surfaceRaised }]} />;
  }

  const segments = GRADES.filter((grade) => shares[grade] > 0).map((grade) => ({
    grade,
    label: `${formatPercent(shares[grade])} ${GRADE_PRESENTATIONS[grade].label.toLowerCase()}`,
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={segments.map(({ label }) => label).join(', ')}
      style={styles.container}
    >
      <View style={styles.bar}>
        {segments.map(({ grade }) => (
          <View
            key={grade}
            style={[
              styles.segment,
              { flexGrow: shares[grade] * 100, backgroundColor: tones[grade].fill },
            ]}
          />
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map(({ grade, label }) => (
            <IconLabel
              key={grade}
              icon={GRADE_PRESENTATIONS[grade].icon}
              iconColor={grade}
              label={label}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  bar: { flexDirection: 'row', gap: 2 },
  segment: { borderRadius: 4, height: 8, minWidth: 4 },
  legend: {
    columnGap: spacing.medium,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.tiny,
  },
});
