import { z } from 'zod';

/** The fields of every record that syncs, tombstones included. */
export const SYNCED_RECORD_SHAPE = {
  /** Also the name of the record's files, so it cannot hold a path separator. */
  id: z.string().regex(/^[\w-]{1,64}$/),
  userId: z.string().nullable(),
  syncState: z.enum(['local', 'pending', 'synced', 'error']),
  /** Unix milliseconds. */
  updatedAt: z.number(),
};
type SyncedRecordFields = z.infer<z.ZodObject<typeof SYNCED_RECORD_SHAPE>>;

/** Returns the next version of `record`, which is newer even when the phone's clock is behind. */
export function reviseRecord<Item extends SyncedRecordFields>(
  record: Item,
  changes: Partial<NoInfer<Item>>,
  nowMs: number,
): Item {
  const revisedRecord = { ...record, ...changes };
  return {
    ...revisedRecord,
    updatedAt: Math.max(nowMs, record.updatedAt + 1),
    syncState: revisedRecord.userId === null ? 'local' : 'pending',
  };
}
