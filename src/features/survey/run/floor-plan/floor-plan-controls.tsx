import List from 'lucide-react-native/icons/list';
import Router from 'lucide-react-native/icons/router';
import type { ReactElement } from 'react';

import { Button, ButtonRow } from '@/components/ui/button';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';

import { useIsRunPaused } from '../../use-run';
import { RunControls } from '../run-controls';
import type { PlanEditor } from './use-plan-editor';

type EndSurveyButtonProps = { editor: PlanEditor; variant: 'secondary' | 'link' };

/** Saves the survey, or discards it while it has no point. */
export function EndSurveyButton({ editor, variant }: EndSurveyButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const { pauseSurvey, discardSurvey, stopSurvey } = useStores().surveyStore.getState();

  function cancelSurvey(): void {
    pauseSurvey();
    if (discardSurvey()) navigation.popToTop();
  }

  return editor.points.length === 0 ? (
    <Button variant={variant} label="Cancel survey" onPress={cancelSurvey} />
  ) : (
    <Button variant={variant} label="Finish early" onPress={stopSurvey} />
  );
}

export function PlanActions({ editor }: { editor: PlanEditor }): ReactElement | null {
  const { request, points, mode, controls, setMode, leaveMode } = editor;
  const hasRouter = request.routerPosition !== null;
  if (mode.kind === 'markRouter') {
    return hasRouter ? (
      <Button variant="link" label="Keep it where it is" onPress={() => leaveMode('markRouter')} />
    ) : null;
  }
  return (
    <ButtonRow>
      {points.length > 0 && (
        <Button
          variant="link"
          icon={List}
          label="All points"
          onPress={() => setMode({ kind: 'listPoints' })}
        />
      )}
      <Button
        variant="link"
        icon={Router}
        label={hasRouter ? 'Move router' : 'Mark router'}
        isDisabled={controls === null}
        onPress={() => setMode({ kind: 'markRouter' })}
      />
    </ButtonRow>
  );
}

export function FloorPlanControls({ editor }: { editor: PlanEditor }): ReactElement {
  const isPaused = useIsRunPaused();
  const { points, remainingPoints, controls, mode } = editor;
  const [nextPoint] = remainingPoints;
  if (isPaused) return <RunControls />;

  if (nextPoint !== undefined) {
    const isDisabled = controls === null || mode.kind !== 'measure';
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label="Skip"
          isDisabled={isDisabled}
          onPress={() => editor.skipPoint(nextPoint)}
        />
        <Button
          label="Measure"
          isDisabled={isDisabled}
          onPress={() => controls?.addPoint(nextPoint.position, nextPoint)}
        />
      </ButtonRow>
    );
  }
  return points.length > 0 ? (
    <RunControls />
  ) : (
    <EndSurveyButton editor={editor} variant="secondary" />
  );
}
