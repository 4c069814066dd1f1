import fc from 'fast-check';

import type { Sample } from '@/modules/model/survey-events';
import { buildSample, buildTest } from '@dev/sample-data/record-builders';
import { createFakeFileStore } from '@dev/stand-ins/fake-file-store';
import { launchHistory } from '@tests/support/launch-history';
import { storeTest } from '@tests/support/store-test';

import { appendEvent, readEvents } from './event-files';

const INDEX_PATH = 'index.jsonl';
const RUN_PATH = 'events/run.jsonl';
const PROPERTY_OPTIONS = { seed: 20_260_615, numRuns: 300 };

const OTHER_EVENTS = [buildSample({ latencyMs: 77 })];
const OTHER_TESTS = [
  buildTest({ id: 'room', type: 'room', name: 'Sala, "São João" 客厅', userId: 'user-1' }),
  buildTest({ id: 'walk', type: 'coverage', name: '🏠' }),
];
const RUN = buildTest({ id: 'run', type: 'coverage', status: 'running', name: 'Über 客厅' });

/** Stores two finished tests and a running one, and notes the byte at which each write ended. */
function recordFiles() {
  const fileStore = createFakeFileStore();
  const getByteCount = (path: string) => Buffer.byteLength(fileStore.textsByPath.get(path)!);
  for (const test of OTHER_TESTS) storeTest(fileStore, test, OTHER_EVENTS);
  storeTest(fileStore, RUN);
  const summaryEndOffset = getByteCount(RUN_PATH);

  const writes: { sample: Sample; endOffset: number }[] = [];
  for (let index = 0; index < 8; index++) {
    const sample = buildSample({ elapsedMs: index * 2000 });
    appendEvent(fileStore, RUN.id, sample);
    writes.push({ sample, endOffset: getByteCount(RUN_PATH) });
  }
  return { textsByPath: fileStore.textsByPath, getByteCount, summaryEndOffset, writes };
}

const { textsByPath, getByteCount, summaryEndOffset, writes } = recordFiles();

/** Like iOS, the decoder throws when a file ends inside a character. */
function truncateFiles(indexByteCount: number, runByteCount: number) {
  const truncatedTexts = new Map(textsByPath);
  for (const [path, byteCount] of [
    [INDEX_PATH, indexByteCount],
    [RUN_PATH, runByteCount],
  ] as const) {
    const bytes = Buffer.from(textsByPath.get(path)!).subarray(0, byteCount);
    truncatedTexts.set(path, new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  }
  return createFakeFileStore(truncatedTexts);
}

function listCompleteSamples(runByteCount: number) {
  return writes.filter(({ endOffset }) => endOffset <= runByteCount).map(({ sample }) => sample);
}

const indexByteCounts = fc.noBias(fc.nat(getByteCount(INDEX_PATH)));
const runByteCounts = fc.oneof(
  fc.noBias(fc.nat(getByteCount(RUN_PATH))),
  fc.constantFrom(...writes.flatMap(({ endOffset }) => [endOffset - 1, endOffset, endOffset + 1])),
);

function assertForAnyTruncation(
  check: (fileStore: ReturnType<typeof truncateFiles>, runByteCount: number) => Promise<void>,
) {
  const property = fc.asyncProperty(
    indexByteCounts,
    runByteCounts,
    (indexByteCount, runByteCount) =>
      check(truncateFiles(indexByteCount, runByteCount), runByteCount),
  );
  return fc.assert(property, PROPERTY_OPTIONS);
}

describe('after the index and the event file of a run are truncated at any byte', () => {
  it('recovers every complete sample', () =>
    assertForAnyTruncation(async (fileStore, runByteCount) => {
      await launchHistory(fileStore);
      expect(await readEvents(fileStore, RUN.id)).toEqual(listCompleteSamples(runByteCount));
    }));

  it('recovers the run once its first summary is complete', () =>
    assertForAnyTruncation(async (fileStore, runByteCount) => {
      fc.pre(runByteCount >= summaryEndOffset);
      expect((await launchHistory(fileStore)).testsById.get(RUN.id)).toEqual(RUN);
    }));

  it('leaves the other tests intact', () =>
    assertForAnyTruncation(async (fileStore) => {
      const { testsById } = await launchHistory(fileStore);
      for (const test of OTHER_TESTS) {
        expect(testsById.get(test.id)).toEqual(test);
        expect(await readEvents(fileStore, test.id)).toEqual(OTHER_EVENTS);
      }
    }));

  it('stores the next sample undamaged', () =>
    assertForAnyTruncation(async (fileStore, runByteCount) => {
      const nextSample = buildSample({ elapsedMs: 60_000 });
      appendEvent(fileStore, RUN.id, nextSample);
      expect(await readEvents(fileStore, RUN.id)).toEqual([
        ...listCompleteSamples(runByteCount),
        nextSample,
      ]);
    }));

  it('stores the next change undamaged', () =>
    assertForAnyTruncation(async (fileStore) => {
      (await launchHistory(fileStore)).renameTest('walk', 'Towpath');
      expect((await launchHistory(fileStore)).testsById.get('walk')?.name).toBe('Towpath');
    }));
});
