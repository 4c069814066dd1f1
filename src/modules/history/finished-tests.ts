import { isFinishedTest, type Test } from '@/modules/model/test-record';

/** Returns the finished tests that are not deleted, newest first. */
export function listFinishedTests(testsById: ReadonlyMap<string, Test>): Test[] {
  return [...testsById.values()]
    .filter((test) => !test.deleted && isFinishedTest(test))
    .sort((first, second) => second.startedAt - first.startedAt);
}
