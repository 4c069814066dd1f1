import { z } from 'zod';

import { parseJson } from '@/modules/storage/json-codec';

import type { SyncCollection, SyncRecord } from './sync-collection';

/** firestore.rules repeats this limit. */
export const MAX_CHUNK_COUNT = 400;

/** The backend adds `serverUpdatedAt`. */
const envelopeSchema = z.looseObject({
  schemaVersion: z.int(),
  id: z.string(),
  userId: z.string(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  chunkCount: z.int().min(0).max(MAX_CHUNK_COUNT),
});

/** A format 1 document has no `content`, because all of its fields are document fields. */
const documentDataSchema = envelopeSchema.extend({ content: z.string().default('{}') });
export type DocumentData = z.infer<typeof documentDataSchema>;

const contentSchema = z.looseObject({});

const tombstoneDataSchema = z.object({ deleted: z.boolean() });

export function isTombstoneDocument(data: unknown): boolean {
  return tombstoneDataSchema.safeParse(data).data?.deleted === true;
}

/** Throws unless `record` has an owner. */
export function encodeDocument(
  record: SyncRecord,
  documentFieldNames: readonly string[],
  chunkCount: number,
): DocumentData {
  const fields: Record<string, unknown> = {};
  const content: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(record)) {
    if (name in envelopeSchema.shape || documentFieldNames.includes(name)) fields[name] = value;
    else if (name !== 'syncState') content[name] = value;
  }
  return documentDataSchema.parse({ ...fields, chunkCount, content: JSON.stringify(content) });
}

/** Returns null when `data` is invalid or needs a newer app. */
export function decodeDocument(
  data: unknown,
  collection: SyncCollection,
): { record: SyncRecord; chunkCount: number } | null {
  const result = documentDataSchema.safeParse(data);
  if (!result.success) return null;

  const { chunkCount, content, ...fields } = result.data;
  const contentFields = parseJson(content, contentSchema);
  const record =
    contentFields && collection.parseRecord({ ...contentFields, ...fields, syncState: 'synced' });
  return record && { record, chunkCount };
}
