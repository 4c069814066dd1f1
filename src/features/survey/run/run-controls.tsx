import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { useStores } from '@/hooks/app-context';
import type { SurveyType } from '@/modules/model/test-record';

import { useIsRunPaused, useRun } from '../use-run';
import { DiscardSurveyButton } from './discard-survey-button';

type ControlOptions = {
  /** Without the button, leaving the app still pauses the survey. */
  hasPauseButton: boolean;
  stopButton: { label: string; icon?: LucideIcon; isLarge: boolean; variant?: 'secondary' };
};

const CONTROL_OPTIONS: Record<SurveyType, ControlOptions> = {
  coverage: { hasPauseButton: true, stopButton: { label: 'Stop', icon: Square, isLarge: false } },
  drive: { hasPauseButton: false, stopButton: { label: 'Stop', icon: Square, isLarge: true } },
  room: { hasPauseButton: false, stopButton: { label: 'Finish', isLarge: false } },
  floorPlan: { hasPauseButton: true, stopButton: { label: 'Finish', isLarge: false } },
  monitor: {
    hasPauseButton: false,
    stopButton: { label: 'Stop', icon: Square, isLarge: false, variant: 'secondary' },
  },
};

export function RunControls(): ReactElement {
  const { pauseSurvey, resumeSurvey, stopSurvey } = useStores().surveyStore.getState();
  const { hasPauseButton, stopButton } = useRun((run) => CONTROL_OPTIONS[run.type]);
  const isPaused = useIsRunPaused();

  return (
    <>
      <ButtonRow>
        {isPaused && <Button label="Resume" icon={Play} isIconFilled onPress={resumeSurvey} />}
        {!isPaused && hasPauseButton && (
          <Button
            label="Pause"
            icon={Pause}
            isIconFilled
            variant="secondary"
            onPress={pauseSurvey}
          />
        )}
        <Button
          {...stopButton}
          isIconFilled
          isLarge={stopButton.isLarge && !isPaused}
          variant={isPaused ? 'secondary' : stopButton.variant}
          onPress={stopSurvey}
        />
      </ButtonRow>
      {isPaused && <DiscardSurveyButton />}
    </>
  );
}
