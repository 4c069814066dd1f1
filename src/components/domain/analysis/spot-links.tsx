import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useMemo } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { useFormatters } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { findPreviousSurvey, rankSpots } from '@/modules/analysis/assessment/spots';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { RoomSurvey } from '@/modules/model/test-record';

export function SpotRankingRow({ spotCount }: { spotCount: number }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      leading={<IconTile icon={ListOrdered} />}
      title="Spot ranking"
      subtitle={spotCount === 1 ? 'One spot so far' : `Your ${spotCount} spots, best first`}
      onPress={() => navigation.navigate('SpotRanking')}
    />
  );
}

/** Offers the comparison with a spot's previous survey, and the ranking of all spots. */
export function SpotLinks({ test }: { test: RoomSurvey }): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const tests = useFinishedTests();
  const spotCount = useMemo(() => rankSpots(tests).length, [tests]);
  const previousSurvey = useMemo(
    () => (hasResult(test) ? findPreviousSurvey(test, tests) : null),
    [test, tests],
  );
  const hasRanking = spotCount > 1;
  if (previousSurvey === null && !hasRanking) return null;

  return (
    <ListCard>
      {previousSurvey && (
        <ListRow
          leading={<IconTile icon={GitCompareArrows} />}
          title="Compare with last time"
          subtitle={formatDateTime(previousSurvey.startedAt)}
          onPress={() =>
            navigation.navigate('Comparison', { testIds: [previousSurvey.id, test.id] })
          }
        />
      )}
      {hasRanking && <SpotRankingRow spotCount={spotCount} />}
    </ListCard>
  );
}
