import { z } from 'zod';

import { createComparisonKey } from '@/lib/utils/text';
import { nameSchema } from '@/modules/model/name-schema';
import { aspectRatioSchema, floorImageSchema, planPositionSchema } from '@/modules/model/site';

const MAX_WIFI_NAME_COUNT = 20;
const MAX_CONTRACTED_MBPS = 100_000;
const MAX_FLOOR_IMAGE_BYTES = 6_000_000;

function removeEmptyAndDuplicateNames(names: string[]): string[] {
  const keys = names.map(createComparisonKey);
  return names.filter(
    (name, index) => keys[index] !== '' && keys.indexOf(createComparisonKey(name)) === index,
  );
}

const contractedMbpsSchema = z
  .number()
  .positive('Enter a speed above 0.')
  .max(MAX_CONTRACTED_MBPS, 'Enter a speed of up to 100 Gbit/s.')
  .nullable();

/** The rules of a site's editable fields, for forms and the store. */
export const siteFieldsSchema = z.object({
  name: nameSchema.min(1, 'Enter a name for this place.'),
  wifiNames: z
    .array(nameSchema)
    .overwrite(removeEmptyAndDuplicateNames)
    .max(MAX_WIFI_NAME_COUNT, `A place can have up to ${MAX_WIFI_NAME_COUNT} Wi-Fi names.`),
  contractedDownMbps: contractedMbpsSchema,
  contractedUpMbps: contractedMbpsSchema,
});
export type SiteFields = z.infer<typeof siteFieldsSchema>;

export const DEFAULT_SITE_FIELDS: Omit<SiteFields, 'name'> = {
  wifiNames: [],
  contractedDownMbps: null,
  contractedUpMbps: null,
};

/** The rules of a floor's editable fields, for forms and the store. */
export const floorFieldsSchema = z.object({
  name: nameSchema.min(1, 'Enter a name for this floor.'),
  routerPosition: planPositionSchema.nullable(),
  aspectRatio: aspectRatioSchema,
});
export type FloorFields = z.infer<typeof floorFieldsSchema>;

export const DEFAULT_FLOOR_FIELDS: Omit<FloorFields, 'name'> = {
  routerPosition: null,
  aspectRatio: 1,
};

/** An image that is already downscaled and without metadata. */
export const floorImageInputSchema = z.object({
  base64: z
    .string()
    .min(1, 'This picture is empty.')
    .max((MAX_FLOOR_IMAGE_BYTES / 3) * 4, 'Use a picture of up to 6 MB.'),
  mimeType: floorImageSchema.shape.mimeType,
  aspectRatio: aspectRatioSchema,
});
export type FloorImageInput = z.infer<typeof floorImageInputSchema>;
