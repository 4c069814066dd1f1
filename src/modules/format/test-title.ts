import type { Test, TestType } from '@/modules/model/test-record';

const DEFAULT_TITLES: Record<Exclude<TestType, 'room' | 'floorPlan'>, string> = {
  speed: 'Speed test',
  coverage: 'Coverage survey',
  drive: 'Drive test',
  monitor: 'Monitor',
};

export function getTestTitle(test: Test): string {
  if (test.name !== null) return test.name;
  if (test.type === 'room') return test.roomSummary.spotName;
  if (test.type === 'floorPlan') return test.floorPlanSummary.floorName;
  if (test.type === 'speed' && test.isReferenceMeasurement) return 'Beside the router';
  return DEFAULT_TITLES[test.type];
}
