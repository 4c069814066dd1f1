import { systemClock } from '@/lib/utils/clock';
import { createHistoryStore } from '@/modules/history/history-store';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import { createFakeLogger } from '@dev/stand-ins/fake-logger';

/** Puts `test` on the disk, as an earlier launch of the app would have. */
export function storeTest(fileStore: FileStore, test: Test, events: readonly TestEvent[] = []) {
  createHistoryStore({ fileStore, clock: systemClock, logger: createFakeLogger() })
    .getState()
    .saveTest(test, events);
}
