import Gauge from 'lucide-react-native/icons/gauge';
import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { describeRoomConclusion } from '@/components/domain/analysis/room-conclusion-presentation';
import { RoomNextStepButton } from '@/components/domain/analysis/room-next-step-button';
import { VerdictsCard } from '@/components/domain/analysis/speed-assessment-card';
import { FAILURE_PRESENTATIONS } from '@/components/domain/speed-result/failure-presentation';
import { MedianSpeedCards } from '@/components/domain/speed-result/transfer-cards';
import { Button } from '@/components/ui/button';
import { ConclusionBanner } from '@/components/ui/conclusion-banner';
import { Notice } from '@/components/ui/notice';
import { useFormatters, useServices, useStores } from '@/hooks/app-context';
import { useActiveTestType } from '@/hooks/use-active-test-type';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useCanEditRecord } from '@/hooks/use-can-edit-record';
import { useNetworkState } from '@/hooks/use-network-type';
import { useSelectedServer } from '@/hooks/use-selected-server';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { concludeRoom } from '@/modules/analysis/assessment/room-conclusion';
import { canMeasureRoomSpeed } from '@/modules/measurement/survey/room/room-speed';
import type { RoomSurvey } from '@/modules/model/test-record';

import { RoomSpeedProgress } from './room-speed-progress';

function MeasureSpeedButton({ test }: { test: RoomSurvey }): ReactElement {
  const { measureSpeed } = useStores().roomResultStore.getState();
  const isLockHeld = useActiveTestType() !== null;
  const { server } = useSelectedServer();
  return (
    <Button
      variant="surface"
      icon={Gauge}
      label="Measure speed here"
      isDisabled={isLockHeld}
      onPress={() => void measureSpeed(test.id, server)}
    />
  );
}

function describeMissingSpeed({
  roomSummary,
  surveySummary,
}: RoomSurvey): ComponentProps<typeof Notice> {
  const title =
    surveySummary.medianDownMbps === null ? 'Speed wasn’t measured' : 'Upload wasn’t measured';
  const reason = roomSummary.speedFailureReason;
  if (reason === null || reason === 'userCancelled') {
    const message = 'A room can be quick to respond and still too slow for video.';
    return { icon: Gauge, tone: 'none', title, message };
  }
  const failure = FAILURE_PRESENTATIONS[reason];
  return {
    icon: failure.icon,
    tone: 'fair',
    title,
    message: `${failure.title}. ${failure.message}`,
  };
}

function MissingSpeedNotice({
  test,
  canRetry,
}: {
  test: RoomSurvey;
  canRetry: boolean;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const isUnsaved = useStore(
    useStores().roomResultStore,
    (state) => state.unsavedTestId === test.id,
  );
  if (test.networkType !== 'wifi' || test.surveySummary.medianUpMbps !== null) return null;
  if (isUnsaved) {
    return (
      <Notice
        icon={Gauge}
        tone="fair"
        title="Couldn’t save the speed"
        message="Free up some storage, then measure it again."
      />
    );
  }

  const isServerSuspect = canRetry && Boolean(test.surveySummary.refusedSpeedSampleCount);
  const action = { label: 'Change server', onPress: () => navigation.navigate('ServerPicker') };
  return <Notice {...describeMissingSpeed(test)} action={isServerSuspect ? action : undefined} />;
}

/** What a room is good for, or its speed sample while that runs. */
export function RoomVerdict({ test }: { test: RoomSurvey }): ReactElement {
  const formatters = useFormatters();
  const { clock } = useServices();
  const isSampling = useStore(
    useStores().roomResultStore,
    (state) => state.samplingTestId === test.id,
  );
  const conclusion = concludeRoom(test, useSiteGroupOfTest(test).tests);
  const network = useNetworkState();
  const canMeasure =
    useCanEditRecord(test) && canMeasureRoomSpeed(test, network, clock.getWallTimeMs());
  if (isSampling) return <RoomSpeedProgress />;

  return (
    <>
      <ConclusionBanner {...describeRoomConclusion(formatters, conclusion)}>
        {canMeasure ? (
          <MeasureSpeedButton test={test} />
        ) : (
          <RoomNextStepButton conclusion={conclusion} />
        )}
      </ConclusionBanner>
      <MissingSpeedNotice test={test} canRetry={canMeasure} />
      {conclusion.connection && (
        <>
          <MedianSpeedCards summary={test.surveySummary} />
          <VerdictsCard
            verdicts={conclusion.connection.verdicts}
            serverScope={test.roomSummary.isLocalServer ? 'local' : 'internet'}
          />
        </>
      )}
    </>
  );
}
