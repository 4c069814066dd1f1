import { type MeasurementPoint, type PointEvent, pointEventSchema } from './measurement-point';
import type { Measurement, TransferDirection } from './speed-result';
import type { TestEvent } from './test-event';
import type { FloorPlanSurvey } from './test-record';

export type PointEdit = Exclude<PointEvent, { kind: 'pointUndo' }>;

const POINT_EVENT_KINDS = new Set<string>(
  pointEventSchema.options.map(({ shape }) => shape.kind.value),
);

export function isPointEvent(event: TestEvent): event is PointEvent {
  return POINT_EVENT_KINDS.has(event.kind);
}

/** Returns the point events that no undo has cancelled, oldest first. */
export function listEffectiveEdits(events: readonly TestEvent[]): PointEdit[] {
  const edits: PointEdit[] = [];
  for (const event of events.filter(isPointEvent)) {
    if (event.kind === 'pointUndo') edits.pop();
    else edits.push(event);
  }
  return edits;
}

/** Returns undefined when the point does not exist after `edit`. */
function applyEdit(
  point: MeasurementPoint | undefined,
  edit: Exclude<PointEdit, { kind: 'routerMove' }>,
): MeasurementPoint | undefined {
  switch (edit.kind) {
    case 'pointAdd':
      return {
        ...edit.reading,
        pointNumber: edit.pointNumber,
        position: edit.position,
        label: edit.label,
        isReferenceMeasurement: edit.isReferenceMeasurement,
        previousPointNumber: edit.previousPointNumber,
        timestamp: edit.timestamp,
      };
    case 'pointMove': {
      const { position, isReferenceMeasurement } = edit;
      // At another position, the point no longer repeats one of the previous survey.
      return point && { ...point, position, isReferenceMeasurement, previousPointNumber: null };
    }
    case 'pointLabel':
      return point && { ...point, label: edit.label };
    case 'pointRepeat':
      return point && { ...point, ...edit.reading, timestamp: edit.timestamp };
    case 'pointDelete':
      return undefined;
  }
}

/** Returns a floor-plan survey's points after every edit and undo, in the order of their addition. */
export function getCurrentPoints(events: readonly TestEvent[]): MeasurementPoint[] {
  const pointsByNumber = new Map<number, MeasurementPoint>();
  for (const edit of listEffectiveEdits(events)) {
    if (edit.kind === 'routerMove') {
      for (const point of pointsByNumber.values()) {
        point.isReferenceMeasurement = edit.referencePointNumbers.includes(point.pointNumber);
      }
      continue;
    }
    const point = applyEdit(pointsByNumber.get(edit.pointNumber), edit);
    if (point === undefined) pointsByNumber.delete(edit.pointNumber);
    else pointsByNumber.set(edit.pointNumber, point);
  }
  return [...pointsByNumber.values()];
}

/** Returns a finished survey's points, with the labels that were changed since. */
export function getSurveyPoints(
  { floorPlanSummary }: FloorPlanSurvey,
  events: readonly TestEvent[],
): MeasurementPoint[] {
  return getCurrentPoints(events).map((point) => {
    const label = floorPlanSummary.labelsByPointNumber[point.pointNumber];
    return label === undefined ? point : { ...point, label };
  });
}

/** A direction that is missing for lack of connection is 0 Mbit/s. After any other fault it is null. */
export function getPointSpeed(point: MeasurementPoint, direction: TransferDirection): Measurement {
  const missingMbps = point.failureReason === 'noConnection' ? 0 : null;
  return direction === 'download'
    ? { value: point.downMbps ?? missingMbps, isLowerBound: point.isDownLowerBound }
    : { value: point.upMbps ?? missingMbps, isLowerBound: point.isUpLowerBound };
}
