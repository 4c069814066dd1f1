import { type ReactElement, useMemo } from 'react';

import { LatencyChart } from '@/components/charts/latency-chart';
import { OUTAGE_CAUSE_EVIDENCE } from '@/components/domain/analysis/monitor-presentation';
import type { LoadedTest } from '@/components/domain/test-loader';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import type { DegradationKind } from '@/modules/analysis/outages/degraded-ranges';
import { createPeriodSeries } from '@/modules/analysis/outages/period-series';
import type { DegradedPeriod, OutageCause } from '@/modules/model/monitor-summary';
import type { MonitorSurvey } from '@/modules/model/test-record';

const TITLE_PREFIXES: Record<DegradationKind, string> = { outage: 'Offline for', slow: 'Slow for' };

const EVIDENCE: Record<DegradationKind, Record<OutageCause, string>> = {
  outage: OUTAGE_CAUSE_EVIDENCE,
  slow: {
    ...OUTAGE_CAUSE_EVIDENCE,
    wifi: 'Your router was slow to answer too.',
    beyondRouter: 'Your router kept answering quickly, so your Wi-Fi was not the cause.',
  },
};

export type SelectedPeriod = { kind: DegradationKind; period: DegradedPeriod };

type PeriodSheetProps = LoadedTest<MonitorSurvey> & SelectedPeriod & { onClose: () => void };

/** The internet's and the router's latency around one outage or slow period. */
export function PeriodSheet({
  test,
  events,
  kind,
  period,
  onClose,
}: PeriodSheetProps): ReactElement {
  const { formatDuration, formatShortDate, formatTimeWithSeconds } = useFormatters();
  const { startTimestamp, endTimestamp, durationMs, cause } = period;
  const series = useMemo(() => createPeriodSeries(test, events, period), [test, events, period]);

  return (
    <Sheet title={`${TITLE_PREFIXES[kind]} ${formatDuration(durationMs)}`} onClose={onClose}>
      <Text color="secondary">
        {formatShortDate(startTimestamp)}, {formatTimeWithSeconds(startTimestamp)} to{' '}
        {formatTimeWithSeconds(endTimestamp)}
      </Text>
      <Text>{EVIDENCE[kind][cause]}</Text>
      {series.internet !== null && (
        <Section title="Internet">
          <LatencyChart series={series.internet} height={88} hasLegend />
        </Section>
      )}
      {series.router !== null && (
        <Section title="Router">
          <LatencyChart series={series.router} height={88} hasLegend />
        </Section>
      )}
    </Sheet>
  );
}
