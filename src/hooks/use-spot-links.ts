import { useMemo } from 'react';

import { findPreviousSurvey, rankSpots } from '@/modules/analysis/assessment/spots';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { Test } from '@/modules/model/test-record';

import { useAppNavigation } from './use-app-navigation';
import { useFinishedTests } from './use-finished-tests';

type SpotLinksState = {
  previousSurvey: Test | null;
  spotCount: number;
  onCompare: (previousSurvey: Test) => void;
  onOpenRanking: () => void;
};

/** The props of `SpotLinks` for the room survey `test`. */
export function useSpotLinks(test: Test): SpotLinksState {
  const navigation = useAppNavigation();
  const tests = useFinishedTests();
  const spotCount = useMemo(() => rankSpots(tests).length, [tests]);
  const previousSurvey = useMemo(
    () => (hasResult(test) ? findPreviousSurvey(test, tests) : null),
    [test, tests],
  );

  return {
    previousSurvey,
    spotCount,
    onCompare: ({ id }) => navigation.navigate('Comparison', { testIds: [id, test.id] }),
    onOpenRanking: () => navigation.navigate('SpotRanking'),
  };
}
