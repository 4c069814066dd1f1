import { z } from 'zod';

import { listAllPages } from './list-changes';
import type { PassContext } from './pass-context';
import type { DocumentKey } from './sync-backend';

const tombstoneSchema = z.object({ deleted: z.literal(true) });

/** Lists the account's live cloud records that this phone does not hold, whatever their version. */
export async function listMissingRecords(context: PassContext): Promise<DocumentKey[]> {
  const keys: DocumentKey[] = [];
  for (const collection of context.collections) {
    const documents = await listAllPages({ ...context, collection }, { serverUpdatedAtUs: 0 });
    for (const { id, data } of documents) {
      const isStored =
        collection.getRecordsById().get(id)?.userId === context.userId ||
        collection.hasUnsupportedRecord(id);
      if (isStored || tombstoneSchema.safeParse(data).success) continue;
      keys.push({ userId: context.userId, collectionName: collection.name, id });
    }
  }
  return keys;
}
