import type { Clock } from '@/lib/utils/clock';
import { appendEvent } from '@/modules/history/event-files';
import type { HistoryStore } from '@/modules/history/history-store';
import { isFinishedTest, reviseTest, type Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { deleteCheckpoint, writeCheckpoint } from './checkpoint';
import type { SurveyRun } from './survey-state';

export type RunWriterDependencies = {
  fileStore: FileStore;
  historyStore: HistoryStore;
  clock: Clock;
};

/** Each method returns false when the disk refuses a write. The next call writes what is missing. */
type RunWriter = {
  /** Writes the run's new events and its checkpoint, at a constant cost. */
  writeProgress: (run: SurveyRun) => boolean;
  /** Writes the run's new events, and its test record with `changes`. */
  writeTest: (run: SurveyRun, changes: Partial<Test>) => boolean;
};

function attemptWrite(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

export function createRunWriter(
  { fileStore, historyStore, clock }: RunWriterDependencies,
  initialTest: Test,
  storedEventCount: number,
): RunWriter {
  let test = initialTest;
  let writtenEventCount = storedEventCount;

  // One append per event, so that a retry after a partial write duplicates nothing.
  function writeNewEvents({ events }: SurveyRun): void {
    for (const event of events.slice(writtenEventCount)) {
      appendEvent(fileStore, test.id, event);
      writtenEventCount += 1;
    }
  }

  return {
    writeProgress: (run) =>
      attemptWrite(() => {
        writeNewEvents(run);
        writeCheckpoint(fileStore, run);
      }),

    writeTest: (run, changes) =>
      attemptWrite(() => {
        writeNewEvents(run);
        test = reviseTest(test, changes, clock.getWallTimeMs());
        if (!isFinishedTest(test)) writeCheckpoint(fileStore, run);
        historyStore.getState().saveTest(test);
        if (isFinishedTest(test)) deleteCheckpoint(fileStore);
      }),
  };
}
