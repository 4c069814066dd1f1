import { z } from 'zod';

import { createStoredObjectSchema } from './stored-object';
import { reviseRecord, SYNCED_RECORD_SHAPE } from './synced-record';

/** The first version of sites, floors and images is 2, the lowest that firestore.rules accepts. */
const SITE_SCHEMA_VERSION = 2;

const baseRecordSchema = createStoredObjectSchema({
  schemaVersion: z.literal(SITE_SCHEMA_VERSION),
  ...SYNCED_RECORD_SHAPE,
});

const liveRecordSchema = baseRecordSchema.extend({
  deleted: z.literal(false),
  createdAt: z.number(),
});
export type LiveRecordFields = z.infer<typeof liveRecordSchema>;

/** A deleted site, floor or floor image. */
const siteTombstoneSchema = baseRecordSchema.extend({ deleted: z.literal(true) });
type SiteTombstone = z.infer<typeof siteTombstoneSchema>;

/** A home or an office. Screens call it a place. */
const siteSchema = liveRecordSchema.extend({
  kind: z.literal('site'),
  name: z.string(),
  wifiNames: z.array(z.string()),
  contractedDownMbps: z.number().nullable(),
  contractedUpMbps: z.number().nullable(),
});
export type Site = z.infer<typeof siteSchema>;

/** Fractions of the plan's width and height, from its top left corner. */
export const planPositionSchema = createStoredObjectSchema({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type PlanPosition = z.infer<typeof planPositionSchema>;

/** Width divided by height. */
export const aspectRatioSchema = z.number().positive();

const storedFloorSchema = liveRecordSchema.extend({
  kind: z.literal('floor'),
  siteId: z.string(),
  name: z.string(),
  routerPosition: planPositionSchema.nullable(),
  /** That of the blank grid. An image has its own. */
  aspectRatio: aspectRatioSchema,
});
export type StoredFloor = z.infer<typeof storedFloorSchema>;

/**
 * Describes an image file, and never changes. It names its floor, not the reverse, so that editing
 * the floor on one phone cannot undo replacing its image on another.
 */
export const floorImageSchema = liveRecordSchema.extend({
  kind: z.literal('floorImage'),
  floorId: z.string(),
  mimeType: z.enum(['image/jpeg', 'image/png']),
  aspectRatio: aspectRatioSchema,
  base64Length: z.int().positive(),
});
export type FloorImage = z.infer<typeof floorImageSchema>;

/** A floor with its current image. With an image, `aspectRatio` is the image's. */
export type Floor = StoredFloor & { image: FloorImage | null };

const liveSiteRecordSchema = z.discriminatedUnion('kind', [
  siteSchema,
  storedFloorSchema,
  floorImageSchema,
]);
export type LiveSiteRecord = z.infer<typeof liveSiteRecordSchema>;
export type SiteRecordKind = LiveSiteRecord['kind'];
export type RecordOfKind<Kind extends SiteRecordKind> = Extract<LiveSiteRecord, { kind: Kind }>;

/** What storage and sync hold under the ID of a site, floor or image. */
export const siteRecordSchema = z.discriminatedUnion('deleted', [
  liveSiteRecordSchema,
  siteTombstoneSchema,
]);
export type SiteRecord = LiveSiteRecord | SiteTombstone;

export function createLiveRecordFields(
  id: string,
  userId: string | null,
  createdAt: number,
): LiveRecordFields {
  return {
    schemaVersion: SITE_SCHEMA_VERSION,
    id,
    userId,
    syncState: userId === null ? 'local' : 'pending',
    deleted: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export function createSiteTombstone(
  record: LiveRecordFields | SiteTombstone,
  nowMs: number,
): SiteTombstone {
  // `z.object` strips every other field, including those of a later release.
  const tombstone = z.object(siteTombstoneSchema.shape).parse({ ...record, deleted: true });
  return reviseRecord(tombstone, {}, nowMs);
}
