import type { Test } from '@/modules/model/test-record';

import type { ComparedRun } from './compared-run';
import { compareRooms, type RoomComparison } from './room-comparison';
import { compareRoutes, type RouteComparison } from './route-comparison';
import { compareSpeedTests, type SpeedComparison } from './speed-comparison';
import { listDifferingConditions, type TestCondition } from './test-conditions';

type ComparisonResult = SpeedComparison | RoomComparison | RouteComparison;

export type Comparison = ComparisonResult & {
  before: Test;
  after: Test;
  differingConditions: TestCondition[];
};

function compareResults(before: ComparedRun, after: ComparedRun): ComparisonResult {
  const { type } = before.test;
  if (type !== after.test.type)
    throw new Error(`Cannot compare type=${type} with type=${after.test.type}`);
  if (type === 'speed') return compareSpeedTests(before, after);
  return type === 'room' ? compareRooms(before, after) : compareRoutes(before, after, type);
}

/** Compares the later of two runs of one type with the earlier. */
export function compareRuns(first: ComparedRun, second: ComparedRun): Comparison {
  const [before, after] =
    first.test.startedAt <= second.test.startedAt ? [first, second] : [second, first];
  return {
    ...compareResults(before, after),
    before: before.test,
    after: after.test,
    differingConditions: listDifferingConditions(before.test, after.test),
  };
}
