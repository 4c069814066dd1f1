import ChartScatter from 'lucide-react-native/icons/chart-scatter';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { TrendChart } from '@/components/charts/trend-chart';
import { InsightPrompt } from '@/components/domain/insight-prompt';
import { describeSiteGroup } from '@/components/domain/sites/site-presentation';
import { summarizeTrends } from '@/components/domain/trends/trend-presentation';
import { Card } from '@/components/ui/card';
import { Chevron, ListRow } from '@/components/ui/list-row';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { spacing } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useOpenStartScreen } from '@/hooks/use-open-start-screen';
import { useSiteGroups } from '@/hooks/use-sites';
import { concludeTrends } from '@/modules/analysis/trends/trend-conclusion';
import {
  calculateTrends,
  findDefaultPeriod,
  rankTrendGroups,
} from '@/modules/analysis/trends/trends';
import type { SiteGroup } from '@/modules/sites/site-groups';

import { useStartOfToday } from './use-start-of-today';

const CHART_HEIGHT = 104;

type GroupSummaryProps = { group: SiteGroup; todayMs: number; isFeatured?: boolean };

/** A row, or when featured, a card with the download chart. */
function GroupSummary({ group, todayMs, isFeatured = false }: GroupSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const trends = useMemo(
    () => calculateTrends(group, findDefaultPeriod(group, todayMs), todayMs),
    [group, todayMs],
  );
  const conclusion = useMemo(() => concludeTrends(trends), [trends]);
  const title = describeSiteGroup(group).name;
  const subtitle = summarizeTrends(formatters, trends, conclusion);
  const openTrends = (): void => navigation.navigate('Trends', { groupKey: group.key });

  if (!isFeatured) return <ListRow title={title} subtitle={subtitle} onPress={openTrends} />;
  const hasChart = trends.points.download.length > 0;
  return (
    <Card onPress={openTrends} style={[styles.card, hasChart && styles.chartCard]}>
      <ListRow title={title} subtitle={subtitle} trailing={<Chevron />} />
      {hasChart && (
        <TrendChart
          trends={trends}
          metric="download"
          axis={trends.pattern === null ? 'date' : 'timeOfDay'}
          height={CHART_HEIGHT}
        />
      )}
    </Card>
  );
}

/** The Insights section that lists each site or network with speed tests or monitors. */
export function TrendsSection(): ReactElement {
  const openStartScreen = useOpenStartScreen();
  const todayMs = useStartOfToday();
  const groups = useSiteGroups();
  const [firstGroup, ...otherGroups] = useMemo(
    () => rankTrendGroups(groups, todayMs),
    [groups, todayMs],
  );

  return (
    <Section title="Over time">
      {firstGroup === undefined ? (
        <InsightPrompt
          icon={ChartScatter}
          title="See when your connection slows"
          message="Test at different times of day to find patterns and check your plan."
          action={{ label: 'Run a speed test', onPress: openStartScreen }}
        />
      ) : (
        <GroupSummary isFeatured group={firstGroup} todayMs={todayMs} />
      )}
      {otherGroups.length > 0 && (
        <PagedListCard
          items={otherGroups}
          renderRow={(group) => <GroupSummary key={group.key} group={group} todayMs={todayMs} />}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: spacing.tiny },
  chartCard: { paddingBottom: spacing.medium },
});
