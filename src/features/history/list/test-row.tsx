import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/domain/badge';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import { NETWORK_PRESENTATIONS } from '@/components/domain/network-pill';
import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { IconLabel } from '@/components/ui/icon-label';
import { IconTile } from '@/components/ui/icon-tile';
import { MetricValue } from '@/components/ui/metric';
import { getTextColor, Text } from '@/components/ui/text';
import { sizes, spacing, type Tone, useTheme } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/app-context';
import type { Formatters } from '@/modules/format/formatters';
import { getTestTitle } from '@/modules/format/test-title';
import { getTestGrade } from '@/modules/history/test-grade';
import { getTestHeadline } from '@/modules/history/test-headline';
import { getNetworkName } from '@/modules/model/carrier';
import type { Test } from '@/modules/model/test-record';

import { useSyncPresentation } from '../use-sync-presentation';
import type { RowSelection } from './use-comparison-selection';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

/** From this text size, the title needs the whole width and the headline goes below it. */
const STACKED_FONT_SCALE = 1.5;

type TestRowProps = {
  test: Test;
  /** Null unless the user is selecting tests to compare. */
  selection: RowSelection | null;
  onPress: () => void;
  onDelete: () => void;
};

/** What a test without a headline number shows instead. */
function getStatusBadge({ status }: Test): { label: string; tone: Tone } {
  if (status === 'failed') return { label: 'Failed', tone: 'poor' };
  return { label: status === 'cancelled' ? 'Cancelled' : 'No result', tone: 'none' };
}

function getSubtitle(test: Test, { formatTime }: Formatters): string {
  const networkName = getNetworkName(test) ?? NETWORK_PRESENTATIONS[test.networkType].label;
  return `${formatTime(test.startedAt)} · ${networkName}`;
}

function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const { colors, tones } = useTheme();
  if (isSelected) return <CircleCheck size={30} color={colors.surface} fill={tones.accent.fill} />;
  return <Circle size={30} color={colors.textSecondary} strokeWidth={1.25} />;
}

export function TestRow({ test, selection, onPress, onDelete }: TestRowProps): ReactElement {
  const theme = useTheme();
  const formatters = useFormatters();
  const isStacked = useWindowDimensions().fontScale >= STACKED_FONT_SCALE;
  const sync = useSyncPresentation(test);
  const title = getTestTitle(test);
  const subtitle = getSubtitle(test, formatters);
  const headline = getTestHeadline(test, formatters);
  const grade = getTestGrade(test);
  const gradeLabels = grade === null ? [] : [GRADE_PRESENTATIONS[grade].label];
  const badge = getStatusBadge(test);
  const isSelecting = selection !== null;

  return (
    <Touchable
      role={isSelecting ? 'checkbox' : 'button'}
      aria-label={[title, headline?.text ?? badge.label, ...gradeLabels, subtitle, sync.label].join(
        ', ',
      )}
      aria-checked={isSelecting ? selection === 'selected' : undefined}
      accessibilityActions={isSelecting ? undefined : ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={onDelete}
      disabled={selection === 'unavailable'}
      onPress={onPress}
      style={styles.row}
    >
      {isSelecting ? (
        <View style={styles.selectionMark}>
          <SelectionMark isSelected={selection === 'selected'} />
        </View>
      ) : (
        <IconTile
          icon={TEST_TYPE_PRESENTATIONS[test.type].icon}
          tone={headline ? 'accent' : 'none'}
        />
      )}
      <View style={styles.content}>
        <View style={isStacked ? styles.stackedLine : styles.line}>
          <Text variant="bodyStrong" numberOfLines={2} style={!isStacked && styles.leadingText}>
            {title}
          </Text>
          {headline === null ? (
            <Badge {...badge} />
          ) : (
            <MetricValue quantity={headline} variant="bodyStrong" />
          )}
        </View>
        <View style={isStacked ? styles.stackedLine : styles.line}>
          <View style={[styles.subtitleLine, !isStacked && styles.leadingText]}>
            <Text variant="caption" color="secondary" numberOfLines={2} style={styles.subtitle}>
              {subtitle}
            </Text>
            <sync.icon size={14} color={getTextColor(theme, sync.color)} style={styles.syncIcon} />
          </View>
          {grade !== null && <IconLabel {...GRADE_PRESENTATIONS[grade]} iconColor={grade} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.medium,
    minHeight: 68,
    paddingHorizontal: spacing.large,
    paddingVertical: 11,
  },
  content: { flex: 1, gap: 2 },
  line: { alignItems: 'center', columnGap: spacing.small, flexDirection: 'row', flexWrap: 'wrap' },
  stackedLine: { alignItems: 'flex-start' },
  leadingText: { flexBasis: 72, flexGrow: 1 },
  selectionMark: { alignItems: 'center', width: sizes.touchTarget },
  subtitleLine: { alignItems: 'center', flexDirection: 'row', gap: spacing.tiny, maxWidth: '100%' },
  subtitle: { flexShrink: 1 },
  syncIcon: { flexShrink: 0 },
});
