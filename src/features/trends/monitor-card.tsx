import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { createDailyTimelines, getSharedRange } from '@/components/charts/daily-timelines';
import { StatusTimeline } from '@/components/charts/status-timeline';
import { createTimeOfDayTicks } from '@/components/charts/time-of-day-axis';
import {
  describeOfflineTime,
  describeMonitoredTime,
} from '@/components/domain/trends/trend-presentation';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { sumOutages, type Trends } from '@/modules/analysis/trends/trends';

const PAGE_DAY_COUNT = 7;

/** Each monitored day's timeline on one clock axis. Its title lists the monitors. */
export function MonitorCard({ trends }: { trends: Trends }): ReactElement {
  const { monitors, outageTotals } = trends;
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const [dayCount, setDayCount] = useState(PAGE_DAY_COUNT);
  const [isListOpen, setIsListOpen] = useState(false);
  const timelines = useMemo(
    () => createDailyTimelines(monitors.map(({ monitorSummary }) => monitorSummary)),
    [monitors],
  );
  const title = describeMonitoredTime(formatters, outageTotals);
  const visibleTimelines = timelines.slice(0, dayCount).reverse();
  const range = visibleTimelines.length === 0 ? null : getSharedRange(visibleTimelines);

  function openMonitor(testId: string): void {
    setIsListOpen(false);
    navigation.navigate('TestDetail', { testId });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={title}
        subtitle={describeOfflineTime(formatters, outageTotals) ?? undefined}
        onPress={() => setIsListOpen(true)}
      />
      {range !== null && (
        <>
          <StatusTimeline
            summary={`Timeline of each monitored day: ${title}`}
            createTicks={createTimeOfDayTicks}
            rows={visibleTimelines.map(({ dayStartMs, spans }) => ({
              label: formatters.formatShortDate(dayStartMs),
              spans,
              range,
            }))}
          />
          <Text variant="caption" color="secondary">
            Red: drop. Amber: slow. Grey: not monitored.
          </Text>
        </>
      )}
      {timelines.length > dayCount && (
        <Button
          variant="link"
          label="Show earlier days"
          onPress={() => setDayCount(dayCount + PAGE_DAY_COUNT)}
        />
      )}
      {isListOpen && (
        <Sheet title="Monitors" onClose={() => setIsListOpen(false)}>
          <PagedListCard
            items={monitors}
            renderRow={(monitor) => (
              <ListRow
                key={monitor.id}
                title={formatters.formatDateTime(monitor.startedAt)}
                subtitle={describeMonitoredTime(formatters, sumOutages([monitor]))}
                onPress={() => openMonitor(monitor.id)}
              />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.tiny },
});
