import { skipToken, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { OUTCOME_PRESENTATIONS } from '@/components/domain/analysis/comparison-presentation';
import { IncompleteTestNotice } from '@/components/domain/incomplete-test-notice';
import { type LoadedTest, TestLoadingScreen } from '@/components/domain/test-loader';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { useServices } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useSites } from '@/hooks/use-sites';
import { useTest } from '@/hooks/use-test';
import { createTimeSlicer, type TimeSlicer } from '@/lib/utils/time-slicer';
import { compareRunsInSteps, type Comparison } from '@/modules/analysis/comparison/comparison';
import { createNameRedactor, listNetworkNames } from '@/modules/export/report/name-redaction';
import { readEventsInSlices } from '@/modules/history/event-files';
import { hasMissingEvents } from '@/modules/history/missing-events';
import type { Site } from '@/modules/model/site';
import type { Test } from '@/modules/model/test-record';
import { createSiteResolver, type SiteGroupIdentity } from '@/modules/sites/site-groups';
import type { FileStore } from '@/modules/storage/file-store';

import { RunAgainButton } from './next-step-button';

type ComparisonLoaderProps = {
  testIds: [string, string];
  renderScreen: (comparison: Comparison) => ReactElement;
};

type LoadedComparison = { comparison: Comparison } | { incompleteRuns: LoadedTest[] };

async function loadComparison(
  fileStore: FileStore,
  first: Test,
  second: Test,
  timeSlicer: TimeSlicer,
): Promise<LoadedComparison> {
  const firstRun = {
    test: first,
    events: await readEventsInSlices(fileStore, first.id, timeSlicer),
  };
  const secondRun = {
    test: second,
    events: await readEventsInSlices(fileStore, second.id, timeSlicer),
  };
  // A speed test's figures are in its summary, but a survey's missing events could hold an outage.
  const incompleteRuns = [firstRun, secondRun].filter(
    ({ test, events }) => test.type !== 'speed' && hasMissingEvents(test, events),
  );
  return incompleteRuns.length > 0
    ? { incompleteRuns }
    : { comparison: await timeSlicer.runSteps(compareRunsInSteps(firstRun, secondRun)) };
}

/** Null for a name that contains a network's, which the shared image must not reveal. */
function getShareableSiteName(group: SiteGroupIdentity, test: Test): string | null {
  if (group.kind !== 'site') return null;
  const { name, wifiNames } = group.site;
  return createNameRedactor([...wifiNames, ...listNetworkNames([test])]).isRedacted(name)
    ? null
    : name;
}

function addSiteNames(comparison: Comparison, sites: readonly Site[]): Comparison {
  const resolveSite = createSiteResolver(sites);
  const before = resolveSite(comparison.before);
  const after = resolveSite(comparison.after);
  if (comparison.kind !== 'room' || before.key === after.key) return comparison;
  const siteNames = {
    before: getShareableSiteName(before, comparison.before) ?? 'Earlier network',
    after: getShareableSiteName(after, comparison.after) ?? 'Later network',
  };
  return { ...comparison, siteNames };
}

function IncompleteRunsScreen({ runs }: { runs: LoadedTest[] }): ReactElement {
  return (
    <Screen header={<StackHeader title="Compare" onBack={useAppNavigation().goBack} />}>
      <ConclusionBanner
        icon={OUTCOME_PRESENTATIONS.inconclusive.icon}
        tone="none"
        title={OUTCOME_PRESENTATIONS.inconclusive.label}
        evidence="Part of a survey is missing, and it could change the answer."
      >
        {runs[0] && <RunAgainButton testType={runs[0].test.type} />}
      </ConclusionBanner>
      {runs.map((run) => (
        <IncompleteTestNotice key={run.test.id} {...run} />
      ))}
    </Screen>
  );
}

/** The comparison is a query, so its map and image screens reuse it instead of computing it again. */
export function ComparisonLoader({ testIds, renderScreen }: ComparisonLoaderProps): ReactElement {
  const { fileStore, clock } = useServices();
  const sites = useSites();
  const first = useTest(testIds[0]);
  const second = useTest(testIds[1]);
  const isDeleted = first === null || second === null;
  const query = useQuery({
    queryKey: ['comparison', testIds, first?.updatedAt, second?.updatedAt],
    queryFn: isDeleted
      ? skipToken
      : ({ signal }) => loadComparison(fileStore, first, second, createTimeSlicer(clock, signal)),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  if (!query.data) return <TestLoadingScreen title="Compare" isDeleted={isDeleted} query={query} />;
  if ('comparison' in query.data) return renderScreen(addSiteNames(query.data.comparison, sites));
  return <IncompleteRunsScreen runs={query.data.incompleteRuns} />;
}
