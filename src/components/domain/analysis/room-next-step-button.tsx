import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/app-context';
import { useOpenSurveySetup } from '@/hooks/use-open-survey-setup';
import { useSiteGroupOfTest } from '@/hooks/use-sites';
import { diagnoseRoom } from '@/modules/analysis/assessment/diagnosis';
import type { ProblemCause } from '@/modules/analysis/assessment/problem-cause';
import type { RoomConclusion } from '@/modules/analysis/assessment/room-conclusion';
import { MAX_REFERENCE_INTERVAL_MS } from '@/modules/measurement/speed-test/reference-test';

import { RemedyButton } from './remedy-button';

function getLikelyCause({ test, connection, bottleneck }: RoomConclusion): ProblemCause {
  if (test.networkType !== 'wifi') return test.networkType === 'cellular' ? 'cellular' : 'provider';
  if (test.isReferenceMeasurement || bottleneck?.location === 'connection') {
    return test.roomSummary.isLocalServer ? 'localServer' : 'provider';
  }
  // The router's round trip locates a delay only.
  const isDelayUnlocated = bottleneck === null && connection?.problem?.kind !== 'speed';
  return isDelayUnlocated && diagnoseRoom(test)?.cause === 'beyondRouter' ? 'provider' : 'wifi';
}

function needsReferenceSurvey(
  { test, connection, bottleneck }: RoomConclusion,
  nowMs: number,
): boolean {
  const isUnlocated = Boolean(connection?.problem) && bottleneck === null;
  const isRecent = nowMs - test.startedAt < MAX_REFERENCE_INTERVAL_MS;
  return isUnlocated && isRecent && !test.isReferenceMeasurement;
}

/** A ConclusionBanner's button for a room. A good room needs none. */
export function RoomNextStepButton({
  conclusion,
}: {
  conclusion: RoomConclusion;
}): ReactElement | null {
  const { test, assessment } = conclusion;
  const { clock } = useServices();
  const openSetup = useOpenSurveySetup(useSiteGroupOfTest(test));

  if (assessment.grade === 'good') return null;
  if (assessment.grade === null) {
    const spot = {
      spotName: test.roomSummary.spotName,
      isReferenceMeasurement: test.isReferenceMeasurement,
    };
    return (
      <Button
        variant="surface"
        icon={RotateCw}
        label="Survey again"
        onPress={() => openSetup({ surveyType: 'room', spot })}
      />
    );
  }
  if (needsReferenceSurvey(conclusion, clock.getWallTimeMs())) {
    const spot = { spotName: 'Router', isReferenceMeasurement: true };
    return (
      <Button
        variant="surface"
        icon={Router}
        label="Survey beside the router"
        onPress={() => openSetup({ surveyType: 'room', spot })}
      />
    );
  }
  return <RemedyButton cause={getLikelyCause(conclusion)} />;
}
