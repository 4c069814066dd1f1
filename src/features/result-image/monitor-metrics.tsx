import { type ReactElement, useMemo } from 'react';

import { MonitorSummaryCard } from '@/components/domain/analysis/monitor-summary-card';
import { describeSurveyConclusion } from '@/components/domain/analysis/survey-conclusion';
import type { LoadedTest } from '@/components/domain/test-loader';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { useFormatters } from '@/hooks/app-context';
import { listUnmergedPeriods } from '@/modules/history/unmerged-periods';
import type { MonitorSurvey } from '@/modules/model/test-record';

export function MonitorMetrics({ test, events }: LoadedTest<MonitorSurvey>): ReactElement {
  const formatters = useFormatters();
  const periods = useMemo(() => listUnmergedPeriods(test, events), [test, events]);
  return (
    <>
      <ConclusionBanner {...describeSurveyConclusion(formatters, test)} />
      <MonitorSummaryCard test={test} periods={periods} hasExplanations={false} />
    </>
  );
}
