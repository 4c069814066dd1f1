import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Clock } from '@/lib/utils/clock';
import { type AccountStore, getActiveUserId } from '@/modules/account/account-store';
import { canEditRecord, mayShareOwner } from '@/modules/account/record-ownership';
import type { Logger } from '@/modules/device/logger';
import { listFinishedTests } from '@/modules/history/finished-tests';
import type { HistoryStore } from '@/modules/history/history-store';
import type { NetworkState } from '@/modules/model/network';
import {
  createLiveRecordFields,
  type Floor,
  type FloorImage,
  type LiveSiteRecord,
  type RecordOfKind,
  type Site,
  type SiteRecordKind,
  type StoredFloor,
} from '@/modules/model/site';
import { reviseRecord } from '@/modules/model/synced-record';
import type { Test } from '@/modules/model/test-record';
import type { FileStore } from '@/modules/storage/file-store';

import { writeImageFile } from './floor-image-files';
import {
  DEFAULT_FLOOR_FIELDS,
  DEFAULT_SITE_FIELDS,
  type FloorFields,
  floorFieldsSchema,
  type FloorImageInput,
  floorImageInputSchema,
  type SiteFields,
  siteFieldsSchema,
} from './site-fields';
import { createSiteResolver, getSiteGroupKey } from './site-groups';
import {
  attachImage,
  deleteOrphanedRecords,
  deleteRecords,
  isRecordOfKind,
  listDescendants,
  listFloors,
  listRecordsOfKind,
  type SiteRecordStore,
} from './site-records';
import { findSuggestedSite } from './site-suggestion';

export type NewFloorFields = Partial<FloorFields> & {
  name: string;
  image?: FloorImageInput | null;
};

/**
 * A write reaches the disk before the state. It throws a ZodError for invalid fields, a StorageError
 * when the disk refuses it, and an Error for a record that is missing or another account's.
 */
export type SiteState = {
  /** Writes need `ready`. */
  status: 'loading' | 'ready' | 'error';
  /** Oldest first. */
  sites: readonly Site[];
  /** The floors of all `sites`, oldest first. */
  floors: readonly Floor[];
  loadSites: () => Promise<void>;
  createSite: (fields: Partial<SiteFields> & { name: string }) => Site;
  updateSite: (siteId: string, changes: Partial<SiteFields>) => void;
  /** Also deletes its floors. Its tests are those of its group that the user may edit. */
  deleteSite: (siteId: string, options: { shouldDeleteTests: boolean }) => void;
  /** Removes another account's site and its floors from this phone only. Its tests stay. */
  removeSite: (siteId: string) => void;
  addFloor: (siteId: string, fields: NewFloorFields) => Floor;
  updateFloor: (floorId: string, changes: Partial<FloorFields>) => void;
  /** A null `image` returns the floor to the blank grid. */
  setFloorImage: (floorId: string, image: FloorImageInput | null) => void;
  /** Its tests are the floor's finished surveys that the user may edit. */
  deleteFloor: (floorId: string, options: { shouldDeleteTests: boolean }) => void;
  /** Moves finished tests. A null `siteId` lets their Wi-Fi name decide again. */
  moveTests: (testIds: readonly string[], siteId: string | null) => void;
  suggestSite: (network: NetworkState) => Site | null;
  /** The sites that the next test can join by its Wi-Fi name. */
  listJoinableSites: () => Site[];
};
export type SiteStore = StoreApi<SiteState>;

type SiteDependencies = {
  siteRecordStore: SiteRecordStore;
  historyStore: HistoryStore;
  accountStore: AccountStore;
  fileStore: FileStore;
  clock: Clock;
  logger: Logger;
  createId: () => string;
};

export function createSiteStore(dependencies: SiteDependencies): SiteStore {
  const { siteRecordStore, historyStore, accountStore, fileStore, clock, createId } = dependencies;
  const { loadRecords, saveRecords, removeRecords } = siteRecordStore.getState();

  function isEditable(record: { userId: string | null }): boolean {
    return canEditRecord(record, getActiveUserId(accountStore.getState()));
  }

  function getEditableRecord<Kind extends SiteRecordKind>(
    kind: Kind,
    id: string,
  ): RecordOfKind<Kind> {
    const record = siteRecordStore.getState().recordsById.get(id);
    if (!isRecordOfKind(record, kind)) throw new Error(`No record has kind=${kind} and id=${id}`);
    if (!isEditable(record)) throw new Error(`id=${id} belongs to another account`);
    return record;
  }

  function saveRevision<Item extends LiveSiteRecord>(
    record: Item,
    fields: Partial<NoInfer<Item>>,
  ): void {
    // A revision that changes nothing would still win against an edit on another phone.
    if (JSON.stringify({ ...record, ...fields }) === JSON.stringify(record)) return;
    saveRecords([reviseRecord(record, fields, clock.getWallTimeMs())]);
  }

  function deleteWithDescendants(record: LiveSiteRecord): void {
    const records = [...listDescendants(siteRecordStore, record.id), record];
    deleteRecords(siteRecordStore, records, clock.getWallTimeMs());
  }

  /** Creation times order floors and images, so they increase even when the clock is set back. */
  function getNextCreationTime(parentId: string): number {
    const times = listDescendants(siteRecordStore, parentId).map(({ createdAt }) => createdAt + 1);
    return Math.max(clock.getWallTimeMs(), ...times);
  }

  /** Writes the image's file and returns its unsaved record. */
  function writeImage(floor: StoredFloor, input: FloorImageInput): FloorImage {
    const { base64, ...fields } = floorImageInputSchema.parse(input);
    const id = createId();
    writeImageFile(fileStore, id, base64);
    return {
      ...createLiveRecordFields(id, floor.userId, getNextCreationTime(floor.id)),
      ...fields,
      kind: 'floorImage',
      floorId: floor.id,
      base64Length: base64.length,
    };
  }

  function listTests(): Test[] {
    return listFinishedTests(historyStore.getState().testsById);
  }

  const store = createStore<SiteState>((_, get) => ({
    status: 'loading',
    sites: [],
    floors: [],

    loadSites: async () => {
      await loadRecords();
      try {
        // Sync does this for an account's records.
        deleteOrphanedRecords(siteRecordStore, null, clock.getWallTimeMs());
      } catch (error) {
        dependencies.logger.logError('Deleting orphaned floors and images failed', error);
      }
    },

    createSite: (fields) => {
      const { status } = get();
      if (status !== 'ready') throw new Error(`Cannot create a site with status=${status}`);
      const site: Site = {
        ...createLiveRecordFields(createId(), null, clock.getWallTimeMs()),
        ...siteFieldsSchema.parse({ ...DEFAULT_SITE_FIELDS, ...fields }),
        kind: 'site',
      };
      saveRecords([site]);
      // Sync assigns the owner during the save.
      return getEditableRecord('site', site.id);
    },

    updateSite: (siteId, changes) => {
      const site = getEditableRecord('site', siteId);
      saveRevision(site, siteFieldsSchema.parse({ ...site, ...changes }));
    },

    deleteSite: (siteId, { shouldDeleteTests }) => {
      const site = getEditableRecord('site', siteId);
      if (shouldDeleteTests) {
        const resolveSite = createSiteResolver(get().sites);
        const tests = listTests().filter(
          (test) => resolveSite(test).key === getSiteGroupKey(siteId),
        );
        for (const { id } of tests.filter(isEditable)) historyStore.getState().deleteTest(id);
      }
      deleteWithDescendants(site);
    },

    removeSite: (siteId) => {
      removeRecords([...listDescendants(siteRecordStore, siteId).map(({ id }) => id), siteId]);
    },

    addFloor: (siteId, { image: imageInput, ...fields }) => {
      const { userId } = getEditableRecord('site', siteId);
      const floor: StoredFloor = {
        ...createLiveRecordFields(createId(), userId, getNextCreationTime(siteId)),
        ...floorFieldsSchema.parse({ ...DEFAULT_FLOOR_FIELDS, ...imageInput, ...fields }),
        kind: 'floor',
        siteId,
      };
      const image = imageInput ? writeImage(floor, imageInput) : null;
      saveRecords(image === null ? [floor] : [floor, image]);
      return attachImage(floor, image);
    },

    updateFloor: (floorId, changes) => {
      const floor = getEditableRecord('floor', floorId);
      saveRevision(floor, floorFieldsSchema.parse({ ...floor, ...changes }));
    },

    setFloorImage: (floorId, image) => {
      const floor = getEditableRecord('floor', floorId);
      const previousImages = listDescendants(siteRecordStore, floorId);
      if (image !== null) saveRecords([writeImage(floor, image)]);
      deleteRecords(siteRecordStore, previousImages, clock.getWallTimeMs());
    },

    deleteFloor: (floorId, { shouldDeleteTests }) => {
      const floor = getEditableRecord('floor', floorId);
      if (shouldDeleteTests) {
        const tests = listTests().filter(
          (test) => test.type === 'floorPlan' && test.floorId === floorId,
        );
        for (const { id } of tests.filter(isEditable)) historyStore.getState().deleteTest(id);
      }
      deleteWithDescendants(floor);
    },

    moveTests: (testIds, siteId) => {
      if (siteId !== null) getEditableRecord('site', siteId);
      const movedIds = new Set(testIds);
      const tests = listTests().filter((test) => movedIds.has(test.id) && test.siteId !== siteId);
      historyStore.getState().saveEdits(tests.map((test) => ({ ...test, siteId })));
    },

    suggestSite: (network) =>
      findSuggestedSite(get().sites.filter(isEditable), listTests(), network),

    listJoinableSites: () => {
      const activeUserId = getActiveUserId(accountStore.getState());
      return get().sites.filter(({ userId }) => mayShareOwner(userId, activeUserId));
    },
  }));

  siteRecordStore.subscribe(({ status }) => {
    const sites = listRecordsOfKind(siteRecordStore, 'site');
    store.setState({ status, sites, floors: listFloors(siteRecordStore) });
  });
  return store;
}
