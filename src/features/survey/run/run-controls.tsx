import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { useStores } from '@/hooks/app-context';

import { useRun } from '../use-run';

/** Any survey can be paused by leaving the app, but only a walk has a Pause button. */
export function RunControls(): ReactElement {
  const { pauseSurvey, resumeSurvey, stopSurvey } = useStores().surveyStore.getState();
  const surveyType = useRun((run) => run.request.type);
  const isPaused = useRun((run) => run.status === 'paused');
  const stopPresentation =
    surveyType === 'room' ? { label: 'Finish' } : { label: 'Stop', icon: Square };

  return (
    <ButtonRow>
      {isPaused && <Button label="Resume" icon={Play} isIconFilled onPress={resumeSurvey} />}
      {!isPaused && surveyType === 'coverage' && (
        <Button label="Pause" icon={Pause} isIconFilled variant="secondary" onPress={pauseSurvey} />
      )}
      <Button
        {...stopPresentation}
        isIconFilled
        isLarge={surveyType === 'drive' && !isPaused}
        variant={isPaused ? 'secondary' : 'primary'}
        onPress={stopSurvey}
      />
    </ButtonRow>
  );
}
