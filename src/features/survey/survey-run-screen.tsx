import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/hooks/app-context';
import { showToast } from '@/hooks/toasts';
import type { ScreenProps } from '@/hooks/use-app-navigation';

import { CoverageRunView } from './run/coverage-run';
import { DriveRunView } from './run/drive-run';
import { FloorPlanRunView } from './run/floor-plan/floor-plan-run';
import { MonitorRunView } from './run/monitor/monitor-run';
import { RoomRunView } from './run/room-run';
import { useActiveRequest } from './use-run';

/** Shows the active survey. The survey continues when this screen closes. */
export function SurveyRunScreen({ navigation }: ScreenProps<'SurveyRun'>): ReactElement | null {
  const request = useActiveRequest();
  const finishedRun = useStore(useStores().surveyStore, (state) => state.finishedRun);
  const isDrive = request?.type === 'drive';
  useAnnouncement(finishedRun && 'Survey saved');

  useEffect(() => {
    if (isDrive) navigation.setOptions({ orientation: 'default' });
  }, [isDrive, navigation]);

  useEffect(() => {
    if (finishedRun === null) return;
    if (finishedRun.reason === 'timeLimit') {
      showToast('The survey reached 24 hours and was saved.', {
        duration: Infinity,
        closeButton: true,
      });
    }
    navigation.replace('TestDetail', { testId: finishedRun.testId });
  }, [finishedRun, navigation]);

  switch (request?.type) {
    case 'coverage':
      return <CoverageRunView />;
    case 'drive':
      return <DriveRunView driveMode={request.driveMode} />;
    case 'room':
      return <RoomRunView spotName={request.spotName} />;
    case 'floorPlan':
      return <FloorPlanRunView request={request} />;
    case 'monitor':
      return <MonitorRunView />;
    case undefined:
      return null;
  }
}
