import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactElement, useMemo } from 'react';

import { TEST_TYPE_PRESENTATIONS } from '@/components/domain/test-presentation';
import { IconTile } from '@/components/ui/icon-tile';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { StateView } from '@/components/ui/state-view';
import { useFormatters } from '@/hooks/app-context';
import type { ScreenProps } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { useSites } from '@/hooks/use-sites';
import { useTest } from '@/hooks/use-test';
import { listComparableTests } from '@/modules/analysis/comparison/comparable-tests';
import { getTestTitle } from '@/modules/format/test-title';
import { getTestHeadline } from '@/modules/history/test-headline';
import type { Site } from '@/modules/model/site';
import { isRouteSurvey, type Test } from '@/modules/model/test-record';
import { createSiteResolver } from '@/modules/sites/site-groups';

import { CardList } from './card-list';
import { TestSummary } from './test-summary';
import { useDayTimeFormatter } from './use-day-time-formatter';

/** Lists the tests of the same site before all others. A route belongs to no site. */
function listCandidates(test: Test, tests: readonly Test[], sites: readonly Site[]): Test[] {
  const resolveSite = createSiteResolver(sites);
  const { key } = resolveSite(test);
  const candidates = listComparableTests(test, tests);
  if (isRouteSurvey(test)) return candidates;
  return [
    ...candidates.filter((other) => resolveSite(other).key === key),
    ...candidates.filter((other) => resolveSite(other).key !== key),
  ];
}

export function ComparisonPickerScreen({
  route,
  navigation,
}: ScreenProps<'ComparisonPicker'>): ReactElement {
  const formatters = useFormatters();
  const formatDayTime = useDayTimeFormatter();
  const test = useTest(route.params.testId);
  const tests = useFinishedTests();
  const sites = useSites();
  const candidates = useMemo(
    () => (test ? listCandidates(test, tests, sites) : []),
    [test, tests, sites],
  );
  const header = <StackHeader title="Compare with…" onBack={navigation.goBack} />;

  if (test === null || candidates.length === 0) {
    const tabName = test?.type === 'speed' ? 'Speed' : 'Survey';
    return (
      <Screen header={header}>
        <StateView
          icon={GitCompareArrows}
          title="Nothing to compare with yet"
          message="A comparison needs two finished tests of the same kind."
          action={{
            label: 'Run another test',
            onPress: () => navigation.popTo('Tabs', { screen: tabName }),
          }}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        introduction={`Choose a test to compare with ${getTestTitle(test)} (${formatDayTime(test.startedAt)}).`}
        items={candidates}
        getKey={({ id }) => id}
        onSelect={({ id }) => navigation.navigate('Comparison', { testIds: [test.id, id] })}
        renderContent={(candidate) => (
          <TestSummary
            test={candidate}
            leading={<IconTile icon={TEST_TYPE_PRESENTATIONS[candidate.type].icon} />}
            headline={getTestHeadline(candidate, formatters)}
          />
        )}
      />
    </Screen>
  );
}
