import { isFinishedTest, type Test, type TestRecord } from '@/modules/model/test-record';

/** Returns the finished tests that are not deleted, newest first. */
export function listFinishedTests(testsById: ReadonlyMap<string, TestRecord>): Test[] {
  return [...testsById.values()]
    .filter((test): test is Test => !test.deleted && isFinishedTest(test))
    .sort((first, second) => second.startedAt - first.startedAt);
}
