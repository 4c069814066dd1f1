import Activity from 'lucide-react-native/icons/activity';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Gauge from 'lucide-react-native/icons/gauge';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrendChart } from '@/components/charts/trend-chart';
import type { TrendAxis } from '@/components/charts/trend-geometry';
import {
  formatTrendPoint,
  getTrendChartTitle,
  TREND_AXIS_LABELS,
  TREND_METRIC_PRESENTATIONS,
} from '@/components/domain/trends/trend-metric-presentation';
import { describeMonitoredTime } from '@/components/domain/trends/trend-presentation';
import { Card, Divider } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Chip } from '@/components/ui/pill';
import { Sheet } from '@/components/ui/sheet';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import type { TrendMetric, TrendPoint } from '@/modules/analysis/trends/trend-points';
import type { Trends } from '@/modules/analysis/trends/trends';

const CHART_HEIGHT = 140;

type MetricCardProps = { trends: Trends; metric: TrendMetric; onStartMonitor: () => void };

function EmptyMetricView({ trends, metric, onStartMonitor }: MetricCardProps): ReactElement {
  const formatters = useFormatters();
  const openStartScreen = useOpenStartScreen();
  if (metric !== 'outages') {
    return (
      <StateView
        icon={Gauge}
        title={`${TREND_METRIC_PRESENTATIONS[metric].label} wasn’t measured`}
        message="No test in this period has a result for it."
        action={{ label: 'Run a speed test', onPress: openStartScreen }}
      />
    );
  }
  if (trends.outageTotals.monitoredDurationMs > 0) {
    return (
      <StateView
        icon={CircleCheck}
        tone="good"
        title={describeMonitoredTime(formatters, trends.outageTotals)}
      />
    );
  }
  return (
    <StateView
      icon={Activity}
      title="Not monitored"
      message="A monitor catches each drop and names its cause."
      action={{ label: 'Start a monitor', onPress: onStartMonitor }}
    />
  );
}

/** One metric's chart. Its list offers the same points to screen readers, and those that overlap. */
export function MetricCard(props: MetricCardProps): ReactElement {
  const { trends, metric } = props;
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const [axis, setAxis] = useState<TrendAxis>(trends.pattern === null ? 'date' : 'timeOfDay');
  const [isListOpen, setIsListOpen] = useState(false);
  const points = trends.points[metric];

  function openTest({ testId }: TrendPoint): void {
    setIsListOpen(false);
    navigation.navigate('TestDetail', { testId });
  }

  if (points.length === 0) {
    return (
      <Card>
        <EmptyMetricView {...props} />
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="bodyStrong" role="heading">
          {getTrendChartTitle(formatters, metric)}
        </Text>
        <Chip
          icon={ArrowLeftRight}
          label={TREND_AXIS_LABELS[axis]}
          onPress={() => setAxis(axis === 'date' ? 'timeOfDay' : 'date')}
        />
      </View>
      <TrendChart
        trends={trends}
        metric={metric}
        axis={axis}
        height={CHART_HEIGHT}
        onPressPoint={openTest}
      />
      <View>
        <Divider />
        <ListRow title="Show as a list" onPress={() => setIsListOpen(true)} />
      </View>
      {isListOpen && (
        <Sheet
          title={TREND_METRIC_PRESENTATIONS[metric].label}
          onClose={() => setIsListOpen(false)}
        >
          <PagedListCard
            items={[...points].sort((first, second) => second.timestamp - first.timestamp)}
            renderRow={(point) => (
              <ListRow
                key={`${point.testId} ${point.timestamp}`}
                title={formatTrendPoint(formatters, metric, point)}
                subtitle={formatters.formatDateTime(point.timestamp)}
                onPress={() => openTest(point)}
              />
            )}
          />
        </Sheet>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.small, paddingBottom: 0, paddingTop: spacing.small },
  header: {
    alignItems: 'center',
    columnGap: spacing.small,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
