import type { Clock } from '@/lib/utils/clock';
import type { Logger } from '@/modules/device/logger';
import { appendEvent } from '@/modules/history/event-files';
import type { HistoryStore } from '@/modules/history/history-store';
import { countEvents } from '@/modules/history/missing-events';
import { type BaseTest, isFinishedTest, reviseTest } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { deleteCheckpoint, writeCheckpoint } from './checkpoint';
import type { SurveyResults } from './summary-accumulator';
import type { SurveyRun } from './survey-definitions';

export type RunWriterDependencies = {
  fileStore: FileStore;
  historyStore: HistoryStore;
  clock: Clock;
  logger: Logger;
};

/** Each method returns false when a write fails. The next call writes what is missing. */
type RunWriter = {
  /** Writes the run's new events and its checkpoint, at a constant cost. */
  writeProgress: (run: SurveyRun) => boolean;
  /** Writes the run's new events, and its test record with `results`. */
  writeTest: (run: SurveyRun, results: SurveyResults) => boolean;
};

export function createRunWriter(
  { fileStore, historyStore, clock, logger }: RunWriterDependencies,
  initialTest: BaseTest,
  storedEventCount: number,
): RunWriter {
  let test = initialTest;
  let writtenEventCount = storedEventCount;

  function attemptWrite(write: () => void): boolean {
    try {
      write();
      return true;
    } catch (error) {
      logger.logError(`Writing the survey failed: testId=${test.id}`, error);
      return false;
    }
  }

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

    writeTest: (run, results) =>
      attemptWrite(() => {
        writeNewEvents(run);
        // Deleting the owner's account clears the owner of the stored record.
        const { userId } = historyStore.getState().testsById.get(test.id) ?? test;
        const eventCounts = countEvents(run.events);
        const survey = reviseTest(
          { ...test, ...results, userId, eventCounts },
          clock.getWallTimeMs(),
        );
        test = survey;
        if (!isFinishedTest(test)) writeCheckpoint(fileStore, run);
        historyStore.getState().saveTest(survey);
        if (isFinishedTest(test)) deleteCheckpoint(fileStore);
      }),
  };
}
