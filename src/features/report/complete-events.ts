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

/** Rejects when events are missing, since the worst results could be among them. */
export async function readCompleteEvents(
  { services, timeSlicer }: ReportContext,
  test: Test,
): Promise<TestEvent[]> {
  const events = await readEventsInSlices(services.fileStore, test.id, timeSlicer);
  if (hasMissingEvents(test, events)) throw new MissingEventsError(test);
  return events;
}
