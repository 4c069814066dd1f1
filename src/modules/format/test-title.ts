import type { Test, TestType } from '@/modules/model/test-record';

const DEFAULT_TITLES: Record<TestType, string> = {
  speed: 'Speed test',
  coverage: 'Coverage survey',
  drive: 'Drive test',
  room: 'Room survey',
};

export function getTestTitle(test: Test): string {
  return test.name ?? test.roomSummary?.spotName ?? DEFAULT_TITLES[test.type];
}
