import { createLiveRecordFields, type Site } from '@/modules/model/site';
import { DEFAULT_SITE_FIELDS, type FloorImageInput } from '@/modules/sites/site-fields';

import { START_TIMESTAMP } from './record-builders';

export function buildSite(overrides: Partial<Site> = {}): Site {
  return {
    ...createLiveRecordFields('site-1', null, START_TIMESTAMP),
    ...DEFAULT_SITE_FIELDS,
    kind: 'site',
    name: 'Home',
    ...overrides,
  };
}

/** Its content is not a picture, so it suits only storage and sync. */
export function buildFloorImageInput(overrides: Partial<FloorImageInput> = {}): FloorImageInput {
  return { base64: 'AAAA', mimeType: 'image/jpeg', aspectRatio: 1.5, ...overrides };
}
