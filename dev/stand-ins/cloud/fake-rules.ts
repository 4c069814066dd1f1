// The write conditions of firestore.rules. One contract suite runs against both.
import { z } from 'zod';

import { networkTypeSchema } from '@/modules/model/network';
import { driveModeSchema } from '@/modules/model/survey-summary';
import { type DocumentData, MAX_CHUNK_COUNT } from '@/modules/sync/cloud-format';
import type { Chunk, DocumentKey, DocumentWrite } from '@/modules/sync/sync-backend';

export const MAX_CHUNK_LENGTH = 300_000;
export const MAX_CONTENT_LENGTH = 50_000;
export const MAX_TOMBSTONE_CONTENT_LENGTH = 300;
const MIN_SCHEMA_VERSION = 2;

/** The schema of a document in each allowed collection. */
export type CollectionRules = Record<string, z.ZodType>;

export const envelopeRuleSchema = z.strictObject({
  schemaVersion: z.int().min(MIN_SCHEMA_VERSION),
  id: z.string().regex(/^[\w-]{1,64}$/),
  userId: z.string(),
  updatedAt: z.number(),
  deleted: z.boolean(),
  chunkCount: z.int().min(0).max(MAX_CHUNK_COUNT),
  content: z.string().max(MAX_CONTENT_LENGTH),
});

export const COLLECTION_RULES: CollectionRules = {
  sites: envelopeRuleSchema,
  tests: envelopeRuleSchema
    .extend({
      type: z.string().regex(/^[a-z][A-Za-z0-9]{0,31}$/),
      name: z.string().max(160).nullish(),
      startedAt: z.number(),
      endedAt: z.number().nullish(),
      status: z.enum(['completed', 'cancelled', 'failed']),
      networkType: networkTypeSchema,
      carrierOrSsid: z.string().max(300).nullish(),
      serverId: z.string().max(300).nullish(),
      driveMode: driveModeSchema.nullish(),
      bytesUsed: z.number(),
    })
    .refine(
      ({ deleted, name, carrierOrSsid, serverId, driveMode }) =>
        !deleted || (name ?? carrierOrSsid ?? serverId ?? driveMode ?? null) === null,
    ),
};

function supersedesDocument(
  data: DocumentData,
  { schemaVersion, updatedAt }: DocumentData,
): boolean {
  return (
    data.schemaVersion >= schemaVersion &&
    (data.updatedAt > updatedAt || (data.updatedAt === updatedAt && data.deleted))
  );
}

export function isDocumentWriteAllowed(
  rules: CollectionRules,
  key: DocumentKey,
  { data, deletedChunkIndexes }: DocumentWrite,
  storedData: DocumentData | undefined,
): boolean {
  const isEmpty = data.chunkCount === 0 && data.content.length <= MAX_TOMBSTONE_CONTENT_LENGTH;
  return (
    data.id === key.id &&
    data.userId === key.userId &&
    rules[key.collectionName]?.safeParse(data).success === true &&
    (data.deleted ? isEmpty : deletedChunkIndexes.length === 0) &&
    (storedData === undefined || supersedesDocument(data, storedData))
  );
}

/** `storedItems` are the chunk that the write replaces and its parent document. */
export function isChunkWriteAllowed(
  chunkIndex: number,
  { schemaVersion, content }: Chunk,
  storedItems: ({ schemaVersion: number } | undefined)[],
): boolean {
  return (
    chunkIndex >= 0 &&
    chunkIndex < MAX_CHUNK_COUNT &&
    content.length <= MAX_CHUNK_LENGTH &&
    schemaVersion >= MIN_SCHEMA_VERSION &&
    storedItems.every((item) => item === undefined || schemaVersion >= item.schemaVersion)
  );
}
