import { runOnAbort } from '@/lib/utils/abort';
import { calculatePlanDistance } from '@/modules/analysis/heat-map/plan-geometry';
import type { Haptics } from '@/modules/device/device-actions';
import { listEffectiveEdits } from '@/modules/model/current-points';
import {
  MAX_POINT_COUNT,
  type PointEvent,
  type PointReading,
} from '@/modules/model/measurement-point';
import type { PlanPosition } from '@/modules/model/site';

import type { EventTime, RecordingContext } from '../run-context';
import type { FloorPlanRequest } from './floor-plan-request';
import type { ActiveMeasurement, FloorPlanRun, PointControls } from './floor-plan-run';
import { createPointMeasurer, type PointDependencies, type PointProgress } from './measure-point';

/** A fraction of the plan's longer side: about a metre on the plan of a home. */
const MAX_REFERENCE_DISTANCE = 0.09;

const INITIAL_PROGRESS: PointProgress = {
  phase: 'latency',
  completedRatio: 0,
  latencyMs: null,
  liveMbps: null,
  isServerBusy: false,
  bytesUsed: 0,
};

export type PointControlDependencies = PointDependencies & { haptics: Haptics };

type PointTarget = Omit<ActiveMeasurement, keyof PointProgress>;

function isReferencePosition(
  { routerPosition, aspectRatio }: FloorPlanRequest,
  position: PlanPosition,
): boolean {
  if (routerPosition === null) return false;
  return calculatePlanDistance(position, routerPosition, aspectRatio) <= MAX_REFERENCE_DISTANCE;
}

/** The controls of a run from a start or resume until `context.signal` aborts. */
export function createPointControls(
  dependencies: PointControlDependencies,
  context: RecordingContext<FloorPlanRun>,
): PointControls {
  const { getRun, updateRun } = context;
  const measurePoint = createPointMeasurer(dependencies, context.isOnOtherWifi);
  let measurementController: AbortController | null = null;
  runOnAbort(context.signal, endMeasurement);

  function isIdle(): boolean {
    return measurementController === null && !context.signal.aborted;
  }

  function endMeasurement(): void {
    measurementController?.abort();
    measurementController = null;
    updateRun({ activeMeasurement: null });
  }

  function getEventTime(): EventTime {
    const { timestamp, elapsedMs } = context.getTimeAndPosition();
    return { timestamp, elapsedMs };
  }

  function recordEdit(event: PointEvent): void {
    if (!isIdle()) return;
    updateRun({ repeatFailureReason: null });
    context.recordEvent(event);
  }

  function updateRouterPosition(routerPosition: PlanPosition | null): void {
    updateRun({ request: { ...getRun().request, routerPosition } });
  }

  /** `onReading` is not called for a measurement that was cancelled. */
  async function runMeasurement(
    target: PointTarget,
    onReading: (reading: PointReading) => void,
  ): Promise<void> {
    const { server } = getRun().request;
    if (!isIdle() || server === null) return;
    measurementController = new AbortController();
    const { signal } = measurementController;
    let measurement = { ...INITIAL_PROGRESS, ...target };

    function onProgress(changes: Partial<PointProgress>): void {
      if (signal.aborted) return;
      const countedBytes = measurement.bytesUsed;
      measurement = { ...measurement, ...changes };
      // `countBytes` would count the last bytes before a Wi-Fi disconnection as cellular.
      const bytesUsed = getRun().bytesUsed + measurement.bytesUsed - countedBytes;
      updateRun({ activeMeasurement: measurement, bytesUsed });
    }

    updateRun({ activeMeasurement: measurement, repeatFailureReason: null });
    const hasServerAnswered = getRun().summary.points.some((point) => point.latencyMs !== null);
    const reading = await measurePoint({ server, hasServerAnswered, signal, onProgress });
    if (signal.aborted) return;
    endMeasurement();
    onReading(reading);
    dependencies.haptics.playHaptic(reading.failureReason === null ? 'success' : 'failure');
  }

  return {
    setRouterPosition: (routerPosition) => {
      if (!isIdle()) return;
      const previousPosition = getRun().request.routerPosition;
      if (routerPosition === previousPosition) return;
      updateRouterPosition(routerPosition);
      const { request, summary } = getRun();
      const referencePointNumbers = summary.points
        .filter(({ position }) => isReferencePosition(request, position))
        .map(({ pointNumber }) => pointNumber);
      recordEdit({
        kind: 'routerMove',
        ...getEventTime(),
        previousPosition,
        referencePointNumbers,
      });
    },

    addPoint: (position, previousPoint) => {
      const { request, summary, events } = getRun();
      if (summary.points.length >= MAX_POINT_COUNT) return;
      // A deleted point keeps its number, because an undo can restore it.
      const usedNumbers = listEffectiveEdits(events).flatMap((edit) =>
        edit.kind === 'pointAdd' ? edit.pointNumber : [],
      );
      const target = {
        pointNumber: Math.max(0, ...usedNumbers) + 1,
        position,
        label: previousPoint?.label ?? null,
      };
      void runMeasurement(target, (reading) =>
        recordEdit({
          kind: 'pointAdd',
          ...getEventTime(),
          ...target,
          isReferenceMeasurement: isReferencePosition(request, position),
          previousPointNumber: previousPoint?.pointNumber ?? null,
          reading,
        }),
      );
    },

    repeatPoint: (pointNumber) => {
      const point = getRun().summary.points.find(
        (candidate) => candidate.pointNumber === pointNumber,
      );
      if (point === undefined) return;
      void runMeasurement(
        { pointNumber, position: point.position, label: point.label },
        (reading) => {
          // A fault beyond the Wi-Fi must not erase a slow or dead point.
          if (reading.downMbps === null && reading.failureReason !== 'noConnection') {
            updateRun({ repeatFailureReason: reading.failureReason });
          } else {
            recordEdit({ kind: 'pointRepeat', ...getEventTime(), pointNumber, reading });
          }
        },
      );
    },

    movePoint: (pointNumber, position) =>
      recordEdit({
        kind: 'pointMove',
        ...getEventTime(),
        pointNumber,
        position,
        isReferenceMeasurement: isReferencePosition(getRun().request, position),
      }),

    labelPoint: (pointNumber, label) =>
      recordEdit({ kind: 'pointLabel', ...getEventTime(), pointNumber, label }),

    deletePoint: (pointNumber) =>
      recordEdit({ kind: 'pointDelete', ...getEventTime(), pointNumber }),

    undoEdit: () => {
      if (measurementController !== null) return endMeasurement();
      const { lastEdit } = getRun().summary;
      if (!isIdle() || lastEdit === null) return;
      if (lastEdit.kind === 'routerMove') updateRouterPosition(lastEdit.previousPosition);
      recordEdit({ kind: 'pointUndo', ...getEventTime() });
    },
  };
}
