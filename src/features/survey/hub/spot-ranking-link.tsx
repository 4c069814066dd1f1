import { type ReactElement, useMemo } from 'react';

import { SpotRankingRow } from '@/components/domain/analysis/spot-links';
import { ListCard } from '@/components/ui/card';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useFinishedTests } from '@/hooks/use-finished-tests';
import { rankSpots } from '@/modules/analysis/assessment/spots';

export function SpotRankingLink(): ReactElement | null {
  const navigation = useAppNavigation();
  const tests = useFinishedTests();
  const spotCount = useMemo(() => rankSpots(tests).length, [tests]);
  if (spotCount === 0) return null;

  return (
    <ListCard>
      <SpotRankingRow spotCount={spotCount} onPress={() => navigation.navigate('SpotRanking')} />
    </ListCard>
  );
}
