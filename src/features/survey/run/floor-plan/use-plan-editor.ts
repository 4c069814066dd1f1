import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { findPressedMarker, getMarkerPosition } from '@/components/domain/floor-plan/plan-geometry';
import { useServices, useStores } from '@/hooks/app-context';
import type { PlanSize } from '@/modules/analysis/heat-map/plan-geometry';
import type {
  FloorPlanRequest,
  PreviousPoint,
} from '@/modules/measurement/survey/floor-plan/floor-plan-request';
import {
  listRemainingPoints,
  type PointControls,
} from '@/modules/measurement/survey/floor-plan/floor-plan-run';
import type { MeasurementPoint } from '@/modules/model/measurement-point';
import type { Floor, PlanPosition } from '@/modules/model/site';

import { useRunOfType } from '../../use-run';

/** What the next tap on the plan does, or which overlay is open. */
type EditorMode =
  | { kind: 'measure' | 'markRouter' | 'listPoints' }
  | { kind: 'inspect' | 'label' | 'move'; point: MeasurementPoint };

export type PlanEditor = {
  request: FloorPlanRequest;
  /** Undefined once the floor has been deleted. */
  floor: Floor | undefined;
  points: readonly MeasurementPoint[];
  /** The previous survey's points that are neither repeated nor skipped, in order. */
  remainingPoints: PreviousPoint[];
  /** Null while the run is paused or measuring a point. */
  controls: PointControls | null;
  mode: EditorMode;
  setMode: (mode: EditorMode) => void;
  /** Returns to `measure`, unless another mode has already replaced `kind`. */
  leaveMode: (kind: EditorMode['kind']) => void;
  markRouter: (position: PlanPosition | null) => void;
  labelPoint: (point: MeasurementPoint, label: string | null) => void;
  skipPoint: (point: PreviousPoint) => void;
  pressPlan: (position: PlanPosition, zoomedSize: PlanSize) => void;
};

export function usePlanEditor(request: FloorPlanRequest): PlanEditor {
  const { logger } = useServices();
  const { siteStore, surveyStore } = useStores();
  const { floorId, routerPosition, previousTestId } = request;
  const floor = useStore(siteStore, ({ floors }) => floors.find(({ id }) => id === floorId));
  const points = useRunOfType('floorPlan', (run) => run.summary.points);
  const controls = useRunOfType('floorPlan', (run) =>
    run.activeMeasurement ? null : run.controls,
  );
  const isFirstStep = routerPosition === null && previousTestId === null && points.length === 0;
  const [mode, setMode] = useState<EditorMode>({ kind: isFirstStep ? 'markRouter' : 'measure' });
  const [skippedPoints, setSkippedPoints] = useState<PreviousPoint[]>([]);
  const remainingPoints = listRemainingPoints(request, points).filter(
    (point) => !skippedPoints.includes(point),
  );

  useEffect(() => {
    try {
      siteStore.getState().updateFloor(floorId, { routerPosition });
    } catch (error) {
      // The survey has its own copy. The floor's only saves the next survey a step.
      logger.logError(`Saving the router position failed: floorId=${floorId}`, error);
    }
  }, [siteStore, logger, floorId, routerPosition]);

  function leaveMode(kind: EditorMode['kind']): void {
    setMode((currentMode) => (currentMode.kind === kind ? { kind: 'measure' } : currentMode));
  }

  function markRouter(position: PlanPosition | null): void {
    controls?.setRouterPosition(position);
    leaveMode('markRouter');
  }

  function labelPoint({ pointNumber }: MeasurementPoint, label: string | null): void {
    // Leaving the app while the dialog is open pauses the run, and a paused run records nothing.
    surveyStore.getState().resumeSurvey();
    const { run } = surveyStore.getState();
    if (run?.type === 'floorPlan') run.controls?.labelPoint(pointNumber, label);
  }

  function pressPlan(position: PlanPosition, zoomedSize: PlanSize): void {
    if (controls === null) return;
    if (mode.kind === 'markRouter') return markRouter(position);
    if (mode.kind === 'move') {
      controls.movePoint(mode.point.pointNumber, position);
      return leaveMode('move');
    }

    const targets = [
      ...remainingPoints.map((point) => ({
        position: point.position,
        onPress: () => controls.addPoint(point.position, point),
      })),
      ...points.map((point) => ({
        position: getMarkerPosition(point.position, routerPosition, zoomedSize),
        onPress: () => setMode({ kind: 'inspect', point }),
      })),
    ];
    const target = findPressedMarker(targets, position, zoomedSize);
    if (target === null) controls.addPoint(position);
    else target.onPress();
  }

  return {
    request,
    floor,
    points,
    remainingPoints,
    controls,
    mode,
    setMode,
    leaveMode,
    markRouter,
    labelPoint,
    pressPlan,
    skipPoint: (point) => setSkippedPoints([...skippedPoints, point]),
  };
}
