import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn, useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { spacing, useTheme } from '@/components/ui/theme';
import { type TextVariant, textVariants } from '@/components/ui/typography';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useFormatters } from '@/hooks/app-context';
import type { Quantity } from '@/modules/format/number-formatters';
import { formatReplyLatency } from '@/modules/format/reply-latency';
import { countLostProbes } from '@/modules/grading/grade';

import { getReading, hasCurrentGrade } from '../reading-presentation';
import { useRun } from '../use-run';

const STACKED_ICON_SIZE = 36;

/**
 * The figure that decided the current grade: the window's latency, or its loss as text without a
 * unit. Null while the run has no grade.
 */
export function useLiveLatency(): Quantity | null {
  const formatters = useFormatters();
  const hasGrade = useRun(hasCurrentGrade);
  const isOffline = useRun((run) => run.grade === 'none');
  const latencyMs = useRun((run) => run.latencyMs);
  const lostCount = useRun((run) => countLostProbes(run.windowLatenciesMs));
  const probeCount = useRun((run) => run.windowLatenciesMs.length);
  if (!hasGrade) return null;

  const hasPartialLoss = latencyMs === null && !isOffline && lostCount < probeCount;
  if (!hasPartialLoss) return formatReplyLatency(formatters, latencyMs);
  const text = `${formatters.formatInteger(lostCount)} of ${formatters.formatInteger(probeCount)} lost`;
  return { value: text, unit: '', text };
}

type LiveReadingProps = { variant: TextVariant; isStacked?: boolean };

/** The current grade as an icon and a word. Each change fades in and is announced. */
export function LiveReading({ variant, isStacked = false }: LiveReadingProps): ReactElement {
  const { tones } = useTheme();
  const { label, icon: Icon, tone } = useRun(getReading);
  const hasGrade = useRun(hasCurrentGrade);
  // The other readings are longer words than the grades, and do not fit at the largest sizes.
  const fittingVariant = hasGrade ? variant : 'title';
  const description = `Connection quality: ${label}`;
  useAnnouncement(description);

  return (
    <Animated.View
      key={label}
      entering={FadeIn}
      accessible
      aria-label={description}
      style={isStacked ? styles.column : styles.row}
    >
      <Icon
        size={isStacked ? STACKED_ICON_SIZE : textVariants[fittingVariant].fontSize}
        color={tones[tone].text}
      />
      <Text variant={fittingVariant} color={tone} allowFontScaling={false}>
        {label}
      </Text>
    </Animated.View>
  );
}

type ReadingSurfaceProps = { style: StyleProp<ViewStyle>; children: ReactNode };

/** A surface whose tint and border ease to the color of the current grade. */
export function ReadingSurface({ style, children }: ReadingSurfaceProps): ReactElement {
  const { tone } = useRun(getReading);
  const { tint, fill } = useTheme().tones[tone];
  const colorStyle = useAnimatedStyle(() => ({
    backgroundColor: withTiming(tint),
    borderColor: withTiming(fill),
  }));
  return <Animated.View style={[styles.surface, style, colorStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.medium },
  column: { alignItems: 'center' },
  surface: { alignItems: 'center', justifyContent: 'center' },
});
