import type { AccountStore } from '@/modules/account/account-store';
import type { NetworkMonitor } from '@/modules/device/device-state';
import type { ActiveRunStore } from '@/modules/measurement/active-run-store';

import { downloadChunks, sumLengths } from './chunk-transfer';
import { decodeDocument } from './cloud-format';
import { type PassContext, type PassDependencies, sendRequest } from './pass-context';
import type { SyncRecord } from './sync-collection';

/**
 * Replaces this phone's chunks of the record `id` with the cloud's if those hold more, and resolves to
 * whether it did. Rejects when a request or the write fails.
 */
export async function restoreChunks(context: PassContext, id: string): Promise<boolean> {
  const { collections, syncBackend, userId } = context;
  const collection = collections.find((candidate) => candidate.getRecordsById().has(id));
  if (collection === undefined) return false;

  const key = { userId, collectionName: collection.name, id };
  const document = await sendRequest(context, () => syncBackend.readDocument(key));
  const remote = document && decodeDocument(document.data, collection);
  const chunks = remote && (await downloadChunks(context, key, remote.chunkCount));
  if (chunks === null) return false;

  // An unreadable file holds nothing to keep.
  const localChunks = await collection.readChunks(id).catch(() => []);
  // The record can have been renamed or deleted during the download.
  const record = collection.getRecordsById().get(id);
  if (record?.deleted !== false || sumLengths(chunks) <= sumLengths(localChunks)) return false;
  return collection.saveChunks(record, chunks) === 'saved';
}

export type ChunkRestorer = {
  restoreChunks: (id: string, userId: string, signal: AbortSignal) => Promise<boolean>;
  /**
   * Calls `readValue`, and again if the value `isDamaged` and the signed-in account restores the
   * chunks of `record`. A failed restoration is only logged.
   */
  readOrRestore: <Value>(
    record: SyncRecord,
    readValue: () => Promise<Value>,
    isDamaged: (value: Value) => boolean,
  ) => Promise<Value>;
};

type RestorerDependencies = PassDependencies & {
  accountStore: AccountStore;
  activeRunStore: ActiveRunStore;
  networkMonitor: NetworkMonitor;
};

/** For a reader without an account. */
export const readWithoutRestoring: ChunkRestorer['readOrRestore'] = (_, readValue) => readValue();

export function createChunkRestorer(dependencies: RestorerDependencies): ChunkRestorer {
  const { accountStore, activeRunStore, logger, networkMonitor } = dependencies;

  async function attemptRestoration(record: SyncRecord): Promise<boolean> {
    const userId = accountStore.getState().account?.userId;
    if (record.userId !== userId || record.wasUploadedIncomplete) return false;
    if (networkMonitor.getState().type === 'none' || activeRunStore.getState().isMeasuring) {
      return false;
    }

    // A download would distort a measurement.
    const controller = new AbortController();
    const unsubscribe = activeRunStore.subscribe(({ isMeasuring }) => {
      if (isMeasuring) controller.abort();
    });
    try {
      return await restoreChunks({ ...dependencies, userId, signal: controller.signal }, record.id);
    } catch (error) {
      logger.logError(`Restoring the chunks of id=${record.id} failed`, error);
      return false;
    } finally {
      unsubscribe();
    }
  }

  return {
    restoreChunks: (id, userId, signal) => restoreChunks({ ...dependencies, userId, signal }, id),

    readOrRestore: async (record, readValue, isDamaged) => {
      const value = await readValue();
      return isDamaged(value) && (await attemptRestoration(record)) ? readValue() : value;
    },
  };
}
