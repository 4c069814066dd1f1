import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Clock } from '@/lib/utils/clock';
import type { Steps } from '@/lib/utils/steps';
import { createTimeSlicer, type TimeSlicer } from '@/lib/utils/time-slicer';
import {
  type DeadZoneAnalysis,
  findDeadZonesInSteps,
} from '@/modules/analysis/dead-zones/dead-zones';
import type { Logger } from '@/modules/device/logger';
import { readEventsInSlices } from '@/modules/history/event-files';
import { listFinishedTests } from '@/modules/history/finished-tests';
import type { HistoryStore } from '@/modules/history/history-store';
import { hasMissingEvents } from '@/modules/history/missing-events';
import { getTripFilePath, listTripFileTestIds } from '@/modules/history/trip-files';
import { isRouteSurvey, type RouteSurvey } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';
import { parseJson, serializeJson } from '@/modules/storage/json-codec';
import { type ChunkRestorer, readWithoutRestoring } from '@/modules/sync/restore-chunks';

import { buildTripRecordInSteps } from './build-trip-record';
import { type Trip, type TripRecord, tripRecordSchema } from './trip-record';

/** A load publishes its records this often, which renders its progress. */
const PUBLISH_INTERVAL_MS = 250;

/** By test ID. Null when the test's event file could not be read. */
type TripRecords = ReadonlyMap<string, TripRecord | null>;

/** `isCached` is false for a trip that must be built from its event file. */
type TripPredicate = (test: RouteSurvey, isCached: boolean) => boolean;

type TripState = {
  recordsById: TripRecords;
  /**
   * Loads every finished walk and drive, and resolves to `listTrips` of them. When `signal` aborts,
   * it resolves to those loaded so far, and the next call continues from there. Never rejects.
   * `shouldLoad` skips trips, which are still returned if an earlier call loaded them.
   */
  loadTrips: (signal?: AbortSignal, shouldLoad?: TripPredicate) => Promise<Trip[]>;
  /** `findDeadZones`, with its last result kept, because several screens ask for the same trips. */
  getDeadZonesInSteps: (trips: readonly Trip[]) => Steps<DeadZoneAnalysis>;
};
export type TripStore = StoreApi<TripState>;

type TripDependencies = {
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  historyStore: HistoryStore;
  readOrRestore?: ChunkRestorer['readOrRestore'];
};

/** Returns the trips of `tests` that measured cellular at a known position, in the same order. */
export function listTrips(tests: readonly RouteSurvey[], recordsById: TripRecords): Trip[] {
  return tests.flatMap((test) => {
    const record = recordsById.get(test.id);
    return record && record.paths.length > 0 ? { ...record, test } : [];
  });
}

export function createTripStore(dependencies: TripDependencies): TripStore {
  const {
    fileStore,
    clock,
    logger,
    historyStore,
    readOrRestore = readWithoutRestoring,
  } = dependencies;
  const runExclusively = pLimit(1);
  const store = createStore<TripState>(() => ({
    recordsById: new Map(),
    loadTrips: (signal, shouldLoad) => runExclusively(() => loadTrips(signal, shouldLoad)),
    getDeadZonesInSteps,
  }));
  let lastSearch: { inputs: unknown[]; analysis: DeadZoneAnalysis } | null = null;

  const isStored = (testId: string): boolean =>
    historyStore.getState().testsById.get(testId)?.deleted === false;
  const listTests = (): RouteSurvey[] =>
    listFinishedTests(historyStore.getState().testsById).filter(isRouteSurvey);

  function publishRecords(recordsById: TripRecords): void {
    const current = store.getState().recordsById;
    const entries = [...recordsById].filter(([testId]) => isStored(testId));
    const isUnchanged =
      entries.length === current.size &&
      entries.every(([testId, record]) => current.get(testId) === record);
    if (isUnchanged) return;
    lastSearch = null;
    store.setState({ recordsById: new Map(entries) });
  }

  function* getDeadZonesInSteps(trips: readonly Trip[]): Steps<DeadZoneAnalysis> {
    const inputs = trips.flatMap(({ test, paths }) => [test, paths]);
    if (lastSearch === null || !shallow(lastSearch.inputs, inputs)) {
      lastSearch = { inputs, analysis: yield* findDeadZonesInSteps(trips) };
    }
    return lastSearch.analysis;
  }

  async function readCachedRecord(testId: string): Promise<TripRecord | null> {
    const text = await fileStore.readText(getTripFilePath(testId)).catch(() => null);
    return parseJson(text ?? '', tripRecordSchema);
  }

  async function rebuildRecord(
    test: RouteSurvey,
    timeSlicer: TimeSlicer,
  ): Promise<TripRecord | null> {
    let record: TripRecord | null = null;
    try {
      const events = await readOrRestore(
        test,
        () => readEventsInSlices(fileStore, test.id, timeSlicer),
        (storedEvents) => hasMissingEvents(test, storedEvents),
      );
      record = await timeSlicer.runSteps(buildTripRecordInSteps(test, events));
      // During the read, the test can have been deleted, or its missing events restored.
      if (isStored(test.id) && !hasMissingEvents(test, events)) {
        fileStore.writeText(getTripFilePath(test.id), serializeJson(record));
      }
    } catch (error) {
      logger.logError(`Caching the trip record of testId=${test.id} failed`, error);
    }
    return record;
  }

  async function loadTrips(signal?: AbortSignal, shouldLoad?: TripPredicate): Promise<Trip[]> {
    const cachedTestIds = new Set(listTripFileTestIds(fileStore));
    const recordsById = new Map(store.getState().recordsById);
    // `signal` stops a load only between trips, so that the next one repeats no work.
    const timeSlicer = createTimeSlicer(clock);
    let publishedAtMs = clock.getMonotonicTimeMs();

    for (const test of listTests()) {
      if (signal?.aborted) break;
      if (shouldLoad?.(test, cachedTestIds.has(test.id)) === false) continue;
      const cachedRecord = cachedTestIds.has(test.id)
        ? (recordsById.get(test.id) ?? (await readCachedRecord(test.id)))
        : null;
      recordsById.set(test.id, cachedRecord ?? (await rebuildRecord(test, timeSlicer)));
      await timeSlicer.yieldIfDue();

      if (clock.getMonotonicTimeMs() - publishedAtMs < PUBLISH_INTERVAL_MS) continue;
      publishRecords(recordsById);
      publishedAtMs = clock.getMonotonicTimeMs();
    }
    publishRecords(recordsById);
    return listTrips(listTests(), recordsById);
  }

  historyStore.subscribe(() => publishRecords(store.getState().recordsById));
  return store;
}
