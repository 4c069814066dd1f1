import { systemClock } from '@/lib/utils/clock';
import { completeSteps, type Steps } from '@/lib/utils/steps';
import { createTimeSlicer } from '@/lib/utils/time-slicer';
import type { ExportRecord } from '@/modules/export/export-fields';
import type { ExportOutput } from '@/modules/export/export-output';
import { writeExportRecords } from '@/modules/export/export-records';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

export function createExportTask(signal?: AbortSignal) {
  return { timeSlicer: createTimeSlicer(systemClock, signal), onProgress: jest.fn() };
}

export function collectText(writeFile: (output: ExportOutput) => Steps) {
  const chunks: string[] = [];
  completeSteps(writeFile({ writeChunk: (chunk) => chunks.push(chunk), onProgress: () => {} }));
  return chunks.join('');
}

export function listExportRecords(test: Test, events: readonly TestEvent[]) {
  const records: ExportRecord[] = [];
  completeSteps(
    writeExportRecords(
      test,
      events,
      (batch) => records.push(...batch),
      () => {},
    ),
  );
  return records;
}
