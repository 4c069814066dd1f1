import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import { type ReactElement, useMemo } from 'react';

import { ListCard } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormatters, useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useAttemptWrite } from '@/hooks/use-attempt-write';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { findPreviousSurvey } from '@/modules/analysis/assessment/spots';
import { hasResult } from '@/modules/analysis/comparison/comparable-tests';
import type { RoomSurvey } from '@/modules/model/test-record';

/** The comparison with a spot's previous survey in the same site, and its reference mark. */
export function SpotCard({ test }: { test: RoomSurvey }): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { setReferenceMeasurement } = useStores().roomResultStore.getState();
  const attemptWrite = useAttemptWrite();
  const { tests } = useSiteGroupOfTest(test);
  const previousSurvey = useMemo(
    () => (hasResult(test) ? findPreviousSurvey(test, tests) : null),
    [test, tests],
  );
  const canMark = useCanEditRecord(test) && test.networkType === 'wifi';
  if (previousSurvey === null && !canMark) return null;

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
      {canMark && (
        <SwitchRow
          title="Beside the router"
          subtitle="Other rooms are compared with this one."
          isEnabled={test.isReferenceMeasurement}
          onChange={(isEnabled) => attemptWrite(() => setReferenceMeasurement(test.id, isEnabled))}
        />
      )}
    </ListCard>
  );
}
