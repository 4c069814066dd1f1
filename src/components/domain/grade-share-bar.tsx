import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconLabel } from '@/components/ui/icon-label';
import { spacing, useTheme } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { TIME_SHARE_KEYS, type TimeShares } from '@/modules/analysis/outages/time-shares';
import { formatTimeShares } from '@/modules/format/time-share-texts';

import { GRADE_PRESENTATIONS } from './grade-presentation';

const SHARE_PRESENTATIONS = {
  ...GRADE_PRESENTATIONS,
  unmeasured: { label: 'Not measured', icon: CircleDashed },
};

type GradeShareBarProps = { shares: Partial<TimeShares> | null; hasLegend?: boolean };

/** The share of time in each grade, as one horizontal bar. */
export function GradeShareBar({ shares, hasLegend = false }: GradeShareBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const formatters = useFormatters();
  if (shares === null) {
    return <View style={[styles.segment, { backgroundColor: colors.surfaceRaised }]} />;
  }

  const texts = formatTimeShares(formatters, shares);
  const segments = TIME_SHARE_KEYS.map((key) => ({
    key,
    share: shares[key] ?? 0,
    label: `${texts[key]} ${SHARE_PRESENTATIONS[key].label.toLowerCase()}`,
    backgroundColor: key === 'unmeasured' ? colors.border : tones[key].fill,
  })).filter(({ share }) => share > 0);

  return (
    <View
      accessible
      role="img"
      aria-label={segments.map(({ label }) => label).join(', ')}
      style={styles.container}
    >
      <View style={styles.bar}>
        {segments.map(({ key, share, backgroundColor }) => (
          <View key={key} style={[styles.segment, { flexGrow: share * 100, backgroundColor }]} />
        ))}
      </View>
      {hasLegend && (
        <View style={styles.legend}>
          {segments.map(({ key, label }) => (
            <IconLabel
              key={key}
              icon={SHARE_PRESENTATIONS[key].icon}
              iconColor={key === 'unmeasured' ? 'secondary' : key}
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
