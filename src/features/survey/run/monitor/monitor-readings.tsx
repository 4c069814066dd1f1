import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Plug from 'lucide-react-native/icons/plug';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { StatusTimeline } from '@/components/charts/status-timeline';
import {
  createMonitorTimelineRows,
  describeOutageTotals,
  formatOutageCount,
  OUTAGE_CAUSE_PHRASES,
} from '@/components/domain/analysis/monitor-presentation';
import { Card } from '@/components/ui/card';
import { IconLabel } from '@/components/ui/icon-label';
import { Text } from '@/components/ui/text';
import { radii, spacing, useTheme } from '@/components/ui/theme';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useFormatters, useServices } from '@/hooks/app-context';
import { MINUTE_MS } from '@/lib/utils/durations';
import { LOW_BATTERY_PERCENT } from '@/modules/measurement/survey/monitor/battery-guard';

import { describeMonitorStatus } from './monitor-status';
import { useBatteryState } from '../../use-battery-state';
import { useIsRunPaused, useRunOfType } from '../../use-run';

/** With larger text, the status no longer fits inside the ring. */
const MAX_RING_FONT_SCALE = 1.3;

/** 45% opacity. */
const RING_ALPHA_HEX = '73';

/** When the monitor ends if nothing pauses it from now, rounded to a minute. */
function useEndTimestamp(): number {
  const { clock } = useServices();
  return useRunOfType('monitor', ({ request, events }) => {
    const { timestamp, elapsedMs } = events.at(-1) ?? {
      timestamp: clock.getWallTimeMs(),
      elapsedMs: 0,
    };
    return Math.round((timestamp + request.durationMs - elapsedMs) / MINUTE_MS) * MINUTE_MS;
  });
}

export function StatusRing(): ReactElement {
  const formatters = useFormatters();
  const { tones } = useTheme();
  const { fontScale } = useWindowDimensions();
  const hasRing = !useIsCompactHeight() && fontScale <= MAX_RING_FONT_SCALE;
  const {
    icon: Icon,
    tone,
    title,
    detail,
  } = useRunOfType(
    'monitor',
    useShallow((run) => describeMonitorStatus(formatters, run)),
  );
  useAnnouncement(title);

  return (
    <View
      style={[
        styles.status,
        hasRing && styles.ring,
        { borderColor: tones[tone].fill + RING_ALPHA_HEX },
      ]}
    >
      <Icon size={32} color={tones[tone].text} />
      <Text variant="metricMedium" color={tone} isCentered>
        {title}
      </Text>
      <Text variant="caption" color="secondary" isCentered style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

export function OutageTally(): ReactElement {
  const formatters = useFormatters();
  const outageCount = useRunOfType('monitor', ({ summary }) => summary.periods.outages.length);
  const caption = useRunOfType('monitor', ({ summary }) => {
    const outage = summary.periods.outages.at(-1);
    if (outage === undefined) return 'The screen dims by itself. Tap to wake it.';
    const subject = summary.periods.isOutageOpen ? 'The last began' : 'The last was';
    return `${subject} at ${formatters.formatTime(outage.startTimestamp)}, ${OUTAGE_CAUSE_PHRASES[outage.cause]}`;
  });

  return (
    <View style={styles.tally}>
      <Text variant="metricSmall" isCentered>
        {formatOutageCount(formatters, outageCount)} so far
      </Text>
      <Text color="secondary" isCentered>
        {caption}
      </Text>
    </View>
  );
}

export function LiveTimeline(): ReactElement {
  const formatters = useFormatters();
  const { periods, isWifiMonitor } = useRunOfType('monitor', (run) => run.summary);
  const durationMs = useRunOfType('monitor', (run) => run.request.durationMs);
  const endMs = useEndTimestamp();
  const startMs = periods.timeSpan?.startTimestamp ?? endMs - durationMs;
  return (
    <Card style={styles.timelineCard}>
      <StatusTimeline
        rows={createMonitorTimelineRows(periods, { startMs, endMs }, isWifiMonitor)}
        summary={`Timeline: ${describeOutageTotals(formatters, periods)}`}
      />
    </Card>
  );
}

export function EndTimeLabel(): ReactElement | null {
  const { formatTime } = useFormatters();
  const endText = `Ends at ${formatTime(useEndTimestamp())}`;
  const isPaused = useIsRunPaused();
  const isUnplugged = useBatteryState()?.isPluggedIn === false;
  if (isPaused) return null;
  return (
    <View style={styles.endTime}>
      {isUnplugged ? (
        <IconLabel
          icon={BatteryWarning}
          iconColor="fair"
          label={`${endText}, or at ${LOW_BATTERY_PERCENT}% battery. Plug in a charger.`}
        />
      ) : (
        <IconLabel icon={Plug} label={`${endText}. Keep Wayping open and charging.`} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', justifyContent: 'center' },
  ring: { borderRadius: radii.full, borderWidth: 3, height: 220, width: 220 },
  detail: { fontVariant: ['tabular-nums'] },
  tally: { gap: spacing.tiny },
  timelineCard: { paddingBottom: spacing.small, paddingTop: spacing.medium },
  endTime: { alignSelf: 'center', maxWidth: '100%' },
});
