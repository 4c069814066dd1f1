import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { HeatMapLegend } from '@/components/domain/floor-plan/heat-map-legend';
import { PointLabelDialog } from '@/components/domain/floor-plan/point-label-dialog';
import { PointList } from '@/components/domain/floor-plan/point-list';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { StackHeader } from '@/components/ui/screen-header';
import { Sheet } from '@/components/ui/sheet';
import { useIsCompactHeight } from '@/components/ui/use-is-compact-height';
import { useStores } from '@/hooks/app-context';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import type { FloorPlanRequest } from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import type { PointEdit } from '@/modules/model/current-points';

import { useIsRunPaused, useRunOfType } from '../../use-run';
import { RunNotices } from '../run-notices';
import { EndSurveyButton, FloorPlanControls, PlanActions } from './floor-plan-controls';
import { InstructionCard } from './instruction-card';
import { LivePlan } from './live-plan';
import { PointEditorSheet } from './point-editor-sheet';
import { ReadingCard } from './reading-card';
import { usePlanEditor } from './use-plan-editor';

const UNDO_LABELS: Record<PointEdit['kind'], string> = {
  pointAdd: 'Undo last point',
  pointMove: 'Undo move',
  pointLabel: 'Undo label',
  pointRepeat: 'Undo repeat',
  pointDelete: 'Undo delete',
  routerMove: 'Undo router position',
};

function UndoButton(): ReactElement {
  const controls = useRunOfType('floorPlan', (run) => run.controls);
  const label = useRunOfType('floorPlan', ({ activeMeasurement, summary: { lastEdit } }) =>
    activeMeasurement ? 'Cancel measuring' : lastEdit && UNDO_LABELS[lastEdit.kind],
  );
  return (
    <IconButton
      icon={Undo2}
      label={label ?? 'Undo'}
      isDisabled={controls === null || label === null}
      onPress={() => controls?.undoEdit()}
    />
  );
}

export function FloorPlanRunView({ request }: { request: FloorPlanRequest }): ReactElement {
  const navigation = useAppNavigation();
  const site = useStore(useStores().siteStore, ({ sites }) =>
    sites.find(({ id }) => id === request.siteId),
  );
  const isPaused = useIsRunPaused();
  const editor = usePlanEditor(request);
  const { points, mode, controls } = editor;
  const title = site ? `${site.name} · ${request.floorName}` : request.floorName;
  const isCompact = useIsCompactHeight();
  const legend = <HeatMapLegend points={points} metric="download" />;

  return (
    <Screen
      header={<StackHeader title={title} onBack={navigation.goBack} trailing={<UndoButton />} />}
      footer={<FloorPlanControls editor={editor} />}
    >
      <RunNotices />
      <LivePlan editor={editor} />
      {!isCompact && legend}
      <InstructionCard editor={editor} />
      {mode.kind !== 'move' && mode.kind !== 'markRouter' && <ReadingCard />}
      {isCompact && legend}
      <PlanActions editor={editor} />
      {editor.remainingPoints.length > 0 && !isPaused && (
        <EndSurveyButton editor={editor} variant="link" />
      )}
      {mode.kind === 'listPoints' && (
        <Sheet title="Points" onClose={() => editor.leaveMode('listPoints')}>
          <PointList
            points={[...points].reverse()}
            onPointPress={
              controls ? (point) => editor.setMode({ kind: 'inspect', point }) : undefined
            }
          />
        </Sheet>
      )}
      {mode.kind === 'inspect' && !isPaused && (
        <PointEditorSheet editor={editor} point={mode.point} />
      )}
      {mode.kind === 'label' && (
        <PointLabelDialog
          point={mode.point}
          onSave={(label) => editor.labelPoint(mode.point, label)}
          onClose={() => editor.leaveMode('label')}
        />
      )}
    </Screen>
  );
}
