import type { Test, TestType } from '@/modules/model/test-record';

const DEFAULT_TITLES: Record<Exclude<TestType, 'room'>, string> = {
  speed: 'Speed test',
  coverage: 'Coverage survey',
  drive: 'Drive test',
};

export function getTestTitle(test: Test): string {
  return (
    test.name ?? (test.type === 'room' ? test.roomSummary.spotName : DEFAULT_TITLES[test.type])
  );
}
