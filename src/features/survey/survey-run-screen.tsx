import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/components/ui/use-announcement';
import { useStores } from '@/hooks/app-context';
import { showToast } from '@/hooks/toasts';
import type { ScreenProps } from '@/hooks/use-app-navigation';

import { CoverageRun } from './run/coverage-run';
import { DriveRun } from './run/drive-run';
import { FloorPlanRun } from './run/floor-plan/floor-plan-run';
import { MonitorRun } from './run/monitor/monitor-run';
import { RoomRun } from './run/room-run';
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
      return <CoverageRun />;
    case 'drive':
      return <DriveRun driveMode={request.driveMode} />;
    case 'room':
      return <RoomRun spotName={request.spotName} />;
    case 'floorPlan':
      return <FloorPlanRun request={request} />;
    case 'monitor':
      return <MonitorRun />;
    case undefined:
      return null;
  }
}
