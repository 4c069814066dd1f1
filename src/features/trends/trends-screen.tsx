import Activity from 'lucide-react-native/icons/activity';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { type ReactElement, useMemo, useState } from 'react';

import { NotFoundScreen } from '@/components/domain/not-found-screen';
import { ReportButton } from '@/components/domain/report-button';
import { ContractedSpeedRow } from '@/components/domain/sites/contracted-speed-row';
import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import {
  formatTypicalValue,
  TREND_METRIC_PRESENTATIONS,
} from '@/components/domain/trends/trend-metric-presentation';
import {
  describeTrendScope,
  TREND_PERIOD_PRESENTATIONS,
} from '@/components/domain/trends/trend-presentation';
import { Card, ListCard } from '@/components/ui/card';
import { ChipBar } from '@/components/ui/chip-bar';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Metric, MetricRow } from '@/components/ui/metric';
import { Chip } from '@/components/ui/pill';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { StateView } from '@/components/ui/state-view';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { type ScreenProps, useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import { useOpenSurveySetup } from '@/hooks/use-open-survey-setup';
import { useSiteGroups } from '@/hooks/use-sites';
import { TREND_PERIODS } from '@/modules/analysis/trends/local-time';
import { TREND_METRICS, type TrendMetric } from '@/modules/analysis/trends/trend-points';
import { calculateTrends, findDefaultPeriod, type Trends } from '@/modules/analysis/trends/trends';
import type { SiteGroup } from '@/modules/sites/site-groups';

import { MetricCard } from './metric-card';
import { MonitorCard } from './monitor-card';
import { TrendBanner } from './trend-banner';
import { useStartOfToday } from './use-start-of-today';

const PERIOD_OPTIONS = TREND_PERIODS.map((value) => ({
  value,
  label: TREND_PERIOD_PRESENTATIONS[value].label,
}));
const TYPICAL_METRICS = ['download', 'upload', 'latency'] as const;

type TrendResultsProps = { trends: Trends; onStartMonitor: () => void };

function TrendResults(props: TrendResultsProps): ReactElement {
  const { trends } = props;
  const formatters = useFormatters();
  const [selectedMetric, setSelectedMetric] = useState<TrendMetric>(
    trends.speedTestCount > 0 ? 'download' : 'outages',
  );

  return (
    <>
      <TrendBanner {...props} />
      <ChipBar>
        {TREND_METRICS.map((metric) => (
          <Chip
            key={metric}
            label={TREND_METRIC_PRESENTATIONS[metric].label}
            isSelected={metric === selectedMetric}
            onPress={() => setSelectedMetric(metric)}
          />
        ))}
      </ChipBar>
      <MetricCard {...props} metric={selectedMetric} />
      {trends.monitors.length > 0 && <MonitorCard trends={trends} />}
      <Card title="Typical results">
        <MetricRow>
          {TYPICAL_METRICS.map((metric) => (
            <Metric
              key={metric}
              label={TREND_METRIC_PRESENTATIONS[metric].label}
              quantity={formatTypicalValue(formatters, trends, metric)}
            />
          ))}
        </MetricRow>
      </Card>
    </>
  );
}

function GroupTrends({ group }: { group: SiteGroup }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const openStartScreen = useOpenStartScreen();
  const openSurveySetup = useOpenSurveySetup(group);
  const todayMs = useStartOfToday();
  const [period, setPeriod] = useState(() => findDefaultPeriod(group, todayMs));
  const trends = useMemo(() => calculateTrends(group, period, todayMs), [group, period, todayMs]);
  const openMonitorSetup = (): void => openSurveySetup({ surveyType: 'monitor' });
  const hasResults = trends.speedTestCount + trends.monitors.length > 0;

  return (
    <Screen
      header={<StackHeader title={describeSiteGroup(group).name} onBack={navigation.goBack} />}
      footer={
        hasResults && (
          <ReportButton
            label="Report for my provider"
            subject={{ kind: 'trends', groupKey: group.key, period }}
          />
        )
      }
    >
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        selectedValue={period}
        onChange={setPeriod}
      />
      {hasResults ? (
        <TrendResults trends={trends} onStartMonitor={openMonitorSetup} />
      ) : (
        <StateView
          icon={CalendarOff}
          title={`No results in ${TREND_PERIOD_PRESENTATIONS[period].phrase}`}
          message="Speed tests and monitors of this connection appear here."
          action={{ label: 'Run a speed test', onPress: openStartScreen }}
        />
      )}
      <ListCard>
        {(group.kind === 'site' || group.networkType === 'wifi') && (
          <ContractedSpeedRow group={group} />
        )}
        <ListRow
          leading={<IconTile icon={Activity} />}
          title="Monitor this connection"
          subtitle="Catch drops and sample the speed"
          onPress={openMonitorSetup}
        />
      </ListCard>
      <Text variant="caption" color="secondary" isCentered>
        {describeTrendScope(formatters, trends)}
      </Text>
    </Screen>
  );
}

export function TrendsScreen({ navigation, route }: ScreenProps<'Trends'>): ReactElement {
  const group = useSiteGroups().find(({ key }) => key === route.params.groupKey);
  if (group !== undefined) return <GroupTrends group={group} />;

  return (
    <NotFoundScreen
      headerTitle="Trends"
      icon={MapPinOff}
      title="These tests are no longer here"
      message="They were deleted or moved to another place."
    />
  );
}
