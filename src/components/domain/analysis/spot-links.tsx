import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import type { Test } from '@/modules/model/test-record';

import { useFormatters } from '../formatters-context';

type SpotLinksProps = {
  previousSurvey: Test | null;
  spotCount: number;
  onCompare: (previousSurvey: Test) => void;
  onOpenRanking: () => void;
};

type SpotRankingRowProps = { spotCount: number; onPress: () => void };

export function SpotRankingRow({ spotCount, onPress }: SpotRankingRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={ListOrdered} />}
      title="Spot ranking"
      subtitle={spotCount === 1 ? 'One spot so far' : `Your ${spotCount} spots, best first`}
      onPress={onPress}
    />
  );
}

/** Offers the comparison with a spot's previous survey, and the ranking of all spots. */
export function SpotLinks({
  previousSurvey,
  spotCount,
  onCompare,
  onOpenRanking,
}: SpotLinksProps): ReactElement | null {
  const { formatDateTime } = useFormatters();
  const hasRanking = spotCount > 1;
  if (previousSurvey === null && !hasRanking) return null;

  return (
    <ListCard>
      {previousSurvey && (
        <ListRow
          leading={<IconTile icon={GitCompareArrows} />}
          title="Compare with last time"
          subtitle={formatDateTime(previousSurvey.startedAt)}
          onPress={() => onCompare(previousSurvey)}
        />
      )}
      {hasRanking && <SpotRankingRow spotCount={spotCount} onPress={onOpenRanking} />}
    </ListCard>
  );
}
