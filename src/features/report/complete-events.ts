import { readEventsInSlices } from '@/modules/history/event-files';
import { hasMissingEvents } from '@/modules/history/missing-events';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import type { ReportContext } from './report-content';

export class MissingEventsError extends Error {
  readonly test: Test;

  constructor(test: Test) {
    super(`The event file of testId=${test.id} is incomplete`);
    this.name = 'MissingEventsError';
    this.test = test;
  }
}

/** Rejects when missing events cannot be restored, since the worst results could be among them. */
export async function readCompleteEvents(
  { services, stores, timeSlicer }: ReportContext,
  test: Test,
): Promise<TestEvent[]> {
  const events = await stores.chunkRestorer.readOrRestore(
    test,
    () => readEventsInSlices(services.fileStore, test.id, timeSlicer),
    (storedEvents) => hasMissingEvents(test, storedEvents),
  );
  if (hasMissingEvents(test, events)) throw new MissingEventsError(test);
  return events;
}
