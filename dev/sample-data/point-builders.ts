import type {
  FloorPlanSummary,
  MeasurementPoint,
  PointEvent,
  PointReading,
} from '@/modules/model/measurement-point';
import { summarizePoints } from '@/modules/model/point-totals';
import type { FailureReason } from '@/modules/model/speed-result';

export function buildPointReading(overrides: Partial<PointReading> = {}): PointReading {
  return {
    latencyMs: 14,
    lossRatio: 0,
    routerRttMs: 3,
    downMbps: 200,
    upMbps: 50,
    isDownLowerBound: false,
    isUpLowerBound: false,
    failureReason: null,
    accessPointId: null,
    band: null,
    ...overrides,
  };
}

export function buildFailedReading(failureReason: FailureReason): PointReading {
  const values = {
    latencyMs: null,
    lossRatio: null,
    routerRttMs: null,
    downMbps: null,
    upMbps: null,
  };
  return buildPointReading({ ...values, failureReason });
}

export function buildPoint(overrides: Partial<MeasurementPoint> = {}): MeasurementPoint {
  return {
    ...buildPointReading(),
    pointNumber: 1,
    position: { x: 0.5, y: 0.5 },
    label: null,
    isReferenceMeasurement: false,
    previousPointNumber: null,
    timestamp: Date.UTC(2026, 5, 15, 12),
    ...overrides,
  };
}

/** The event from which `getCurrentPoints` returns `buildPoint(overrides)`. */
export function buildPointAddEvent(overrides: Partial<MeasurementPoint> = {}): PointEvent {
  const {
    pointNumber,
    position,
    label,
    isReferenceMeasurement,
    previousPointNumber,
    timestamp,
    ...reading
  } = buildPoint(overrides);
  return {
    kind: 'pointAdd',
    timestamp,
    elapsedMs: 0,
    pointNumber,
    position,
    label,
    isReferenceMeasurement,
    previousPointNumber,
    reading,
  };
}

export function buildFloorPlanSummary(overrides: Partial<FloorPlanSummary> = {}): FloorPlanSummary {
  return {
    floorName: 'Ground floor',
    aspectRatio: 1,
    routerPosition: null,
    previousTestId: null,
    labelsByPointNumber: {},
    ...summarizePoints([]),
    ...overrides,
  };
}
