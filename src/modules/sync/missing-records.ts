import { isTombstoneDocument } from './cloud-format';
import { listAllPages } from './list-changes';
import type { CollectionContext, PassContext } from './pass-context';
import { restoreChunks } from './restore-chunks';
import type { DocumentKey } from './sync-backend';

/** Restores a damaged copy, and resolves to whether this phone then has all that the cloud has. */
async function ensureStored(context: CollectionContext, id: string): Promise<boolean> {
  const { collection, logger, signal, userId } = context;
  const record = collection.getRecordsById().get(id);
  if (record?.userId !== userId) return collection.hasUnsupportedRecord(id);
  try {
    if (await collection.hasDamagedChunks(record)) await restoreChunks(context, id);
    return true;
  } catch (error) {
    if (signal.aborted) throw error;
    logger.logError(`Restoring the chunks of id=${id} failed`, error);
    return false;
  }
}

/** Lists the account's live cloud records that this phone does not hold whole, whatever their version. */
export async function listMissingRecords(passContext: PassContext): Promise<DocumentKey[]> {
  const keys: DocumentKey[] = [];
  for (const collection of passContext.collections) {
    const context = { ...passContext, collection };
    for (const { id, data } of await listAllPages(context, { serverUpdatedAtUs: 0 })) {
      if (isTombstoneDocument(data) || (await ensureStored(context, id))) continue;
      keys.push({ userId: context.userId, collectionName: collection.name, id });
    }
  }
  return keys;
}
