import type { ReactElement } from 'react';

import { describeRoomConclusion } from '@/components/domain/analysis/room-conclusion-presentation';
import { MedianSpeedCards } from '@/components/domain/speed-result/transfer-cards';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/app-context';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { concludeRoom } from '@/modules/analysis/assessment/room-conclusion';
import type { RoomSurvey } from '@/modules/model/test-record';

import { VerdictList } from './verdict-list';

export function RoomVerdictMetrics({ test }: { test: RoomSurvey }): ReactElement {
  const conclusion = concludeRoom(test, useSiteGroupOfTest(test).tests);
  return (
    <>
      <ConclusionBanner {...describeRoomConclusion(useFormatters(), conclusion)} />
      {conclusion.connection === null ? (
        <Text variant="caption" color="secondary" isCentered>
          Speed wasn’t measured.
        </Text>
      ) : (
        <>
          <MedianSpeedCards summary={test.surveySummary} />
          <VerdictList
            verdicts={conclusion.connection.verdicts}
            isLocalServer={test.roomSummary.isLocalServer}
          />
        </>
      )}
    </>
  );
}
