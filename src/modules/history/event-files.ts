import { z } from 'zod';

import type { ProgressListener } from '@/lib/utils/progress';
import { completeSteps, type Steps } from '@/lib/utils/steps';
import type { TimeSlicer } from '@/lib/utils/time-slicer';
import {
  type StoredEvent,
  storedEventSchema,
  type TestEvent,
  testEventSchema,
} from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJsonLines, splitLines } from '@/modules/storage/json-codec';

import { getTripFilePath } from './trip-files';

const EVENT_DIRECTORY = 'events';
const EVENT_FILE_SUFFIX = '.jsonl';
const TEMPORARY_FILE_PATH = 'events.tmp';
const SUMMARY_LINE_PREFIX = '{"kind":"summary"';

/** About 100 events. */
const PARSE_STEP_LENGTH = 30_000;

const eventLineSchema = z.compile(testEventSchema);
const storedEventLineSchema = z.compile(storedEventSchema);
const summaryLineSchema = z.object({ test: z.looseObject({ updatedAt: z.number() }) });

function getEventFilePath(testId: string): string {
  return `${EVENT_DIRECTORY}/${testId}${EVENT_FILE_SUFFIX}`;
}

/** The summary is last, so a complete summary implies that the events before it are complete. */
function serializeTest(test: Test, events: readonly StoredEvent[]): string {
  return serializeJsonLines([...events, { kind: 'summary', test }]);
}

async function readEventText(fileStore: FileStore, testId: string): Promise<string> {
  return (await fileStore.readText(getEventFilePath(testId))) ?? '';
}

export function appendEvent(fileStore: FileStore, testId: string, event: TestEvent): void {
  fileStore.appendText(getEventFilePath(testId), serializeJsonLines([event]));
}

export function appendSummary(fileStore: FileStore, test: Test): void {
  fileStore.appendText(getEventFilePath(test.id), serializeTest(test, []));
}

export function replaceEventFile(
  fileStore: FileStore,
  test: Test,
  events: readonly StoredEvent[],
): void {
  fileStore.writeText(TEMPORARY_FILE_PATH, serializeTest(test, events));
  fileStore.deleteFile(getTripFilePath(test.id));
  fileStore.moveFile(TEMPORARY_FILE_PATH, getEventFilePath(test.id));
}

export function deleteEventFile(fileStore: FileStore, testId: string): void {
  fileStore.deleteFile(getTripFilePath(testId));
  fileStore.deleteFile(getEventFilePath(testId));
}

function* parseEventsInSteps<Event>(
  text: string,
  schema: z.ZodType<Event>,
  onProgress?: ProgressListener,
): Steps<Event[]> {
  const events: Event[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    const newlineIndex = text.indexOf('\n', startIndex + PARSE_STEP_LENGTH);
    const endIndex = newlineIndex === -1 ? text.length : newlineIndex;
    for (const line of splitLines(text.slice(startIndex, endIndex))) {
      const event = line.startsWith(SUMMARY_LINE_PREFIX) ? null : parseJson(line, schema);
      if (event !== null) events.push(event);
    }
    startIndex = endIndex;
    onProgress?.(endIndex / text.length);
    yield;
  }
  return events;
}

/** Returns the test's events in stored order, without damaged lines and unknown kinds. */
export async function readEvents(fileStore: FileStore, testId: string): Promise<TestEvent[]> {
  const text = await readEventText(fileStore, testId);
  return completeSteps(parseEventsInSteps(text, eventLineSchema));
}

/** Like `readEvents`, but lets the screen render while it parses. */
export async function readEventsInSlices(
  fileStore: FileStore,
  testId: string,
  timeSlicer: TimeSlicer,
  onProgress?: ProgressListener,
): Promise<TestEvent[]> {
  const text = await readEventText(fileStore, testId);
  return timeSlicer.runSteps(parseEventsInSteps(text, eventLineSchema, onProgress));
}

/** Like `readEvents`, but keeps unknown kinds and fields. */
export async function readStoredEvents(
  fileStore: FileStore,
  testId: string,
): Promise<StoredEvent[]> {
  const text = await readEventText(fileStore, testId);
  return completeSteps(parseEventsInSteps(text, storedEventLineSchema));
}

/** Returns the last complete summary as stored, whatever its schema version. */
export async function readLastSummary(
  fileStore: FileStore,
  testId: string,
): Promise<{ updatedAt: number } | null> {
  const summaries = splitLines(await readEventText(fileStore, testId))
    .filter((line) => line.startsWith(SUMMARY_LINE_PREFIX))
    .map((line) => parseJson(line, summaryLineSchema))
    .filter((summary) => summary !== null);
  return summaries.pop()?.test ?? null;
}

export function listEventFileTestIds(fileStore: FileStore): string[] {
  return fileStore
    .listFileNames(EVENT_DIRECTORY)
    .filter((fileName) => fileName.endsWith(EVENT_FILE_SUFFIX))
    .map((fileName) => fileName.slice(0, -EVENT_FILE_SUFFIX.length));
}

/** An interrupted `replaceEventFile` leaves a file that may be partial. Sync pulls it again. */
export function deleteTemporaryEventFile(fileStore: FileStore): void {
  fileStore.deleteFile(TEMPORARY_FILE_PATH);
}
