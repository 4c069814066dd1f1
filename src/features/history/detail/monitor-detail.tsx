import BatteryLow from 'lucide-react-native/icons/battery-low';
import { type ReactElement, useMemo, useState } from 'react';

import { OUTAGE_CAUSE_LABELS } from '@/components/domain/analysis/monitor-presentation';
import { MonitorSummaryCard } from '@/components/domain/analysis/monitor-summary-card';
import { GRADE_PRESENTATIONS } from '@/components/domain/grade-presentation';
import type { LoadedTest } from '@/components/domain/test-loader';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { PagedListCard } from '@/components/ui/paged-list-card';
import { Section } from '@/components/ui/section';
import { useFormatters } from '@/hooks/app-context';
import type { DegradationKind } from '@/modules/analysis/outages/degraded-ranges';
import { listUnmergedPeriods } from '@/modules/history/unmerged-periods';
import type { DegradedPeriod } from '@/modules/model/monitor-summary';
import type { Sample } from '@/modules/model/survey-events';
import type { MonitorSurvey } from '@/modules/model/test-record';

import { SpeedSampleSection } from './drive-sections';
import { PeriodSheet, type SelectedPeriod } from './period-sheet';
import { SurveyLatencyCard } from './survey-cards';
import { SurveyConclusionBanner } from './survey-conclusion-banner';

const SECTION_PRESENTATIONS = {
  outage: { title: 'Drops', icon: GRADE_PRESENTATIONS.none.icon, tone: 'poor' },
  slow: { title: 'Slow periods', icon: GRADE_PRESENTATIONS.fair.icon, tone: 'fair' },
} as const;

type PeriodSectionProps = {
  test: MonitorSurvey;
  kind: DegradationKind;
  periods: readonly DegradedPeriod[];
  onSelect: (selection: SelectedPeriod) => void;
};

function PeriodSection({ test, kind, periods, onSelect }: PeriodSectionProps): ReactElement | null {
  const { formatDuration, formatShortDate, formatTimeWithSeconds } = useFormatters();
  const { title, icon, tone } = SECTION_PRESENTATIONS[kind];
  const hasSeveralDates =
    formatShortDate(test.startedAt) !== formatShortDate(test.endedAt ?? test.startedAt);

  function formatStart({ startTimestamp }: DegradedPeriod): string {
    const time = formatTimeWithSeconds(startTimestamp);
    return hasSeveralDates ? `${formatShortDate(startTimestamp)}, ${time}` : time;
  }

  if (periods.length === 0) return null;
  return (
    <Section title={title}>
      <PagedListCard
        items={periods}
        renderRow={(period) => (
          <ListRow
            key={period.startTimestamp}
            leading={<IconTile icon={icon} tone={tone} />}
            title={formatStart(period)}
            subtitle={OUTAGE_CAUSE_LABELS[period.cause]}
            value={formatDuration(period.durationMs)}
            onPress={() => onSelect({ kind, period })}
          />
        )}
      />
    </Section>
  );
}

export function MonitorDetail({ test, events }: LoadedTest<MonitorSurvey>): ReactElement {
  const periods = useMemo(() => listUnmergedPeriods(test, events), [test, events]);
  const [selectedPeriod, selectPeriod] = useState<SelectedPeriod | null>(null);
  const [selectedSample, onSelectSample] = useState<Sample | null>(null);

  return (
    <>
      <SurveyConclusionBanner test={test} />
      {test.monitorSummary.wasBatteryLow && (
        <Notice
          icon={BatteryLow}
          tone="fair"
          title="Finished early on a low battery"
          message="Everything until then is saved. Use a charger to monitor for longer."
        />
      )}
      <MonitorSummaryCard test={test} periods={periods} hasExplanations />
      <PeriodSection test={test} kind="outage" periods={periods.outages} onSelect={selectPeriod} />
      <PeriodSection
        test={test}
        kind="slow"
        periods={periods.slowPeriods}
        onSelect={selectPeriod}
      />
      {test.monitorSummary.speedSamples.length > 0 && (
        <SpeedSampleSection test={test} events={events} />
      )}
      <SurveyLatencyCard test={test} selection={{ selectedSample, onSelectSample }} />
      {selectedPeriod !== null && (
        <PeriodSheet
          {...selectedPeriod}
          test={test}
          events={events}
          onClose={() => selectPeriod(null)}
        />
      )}
    </>
  );
}
