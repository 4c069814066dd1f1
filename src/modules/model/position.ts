import { z } from 'zod';

export type Coordinates = { lat: number; lon: number };

/** Every field is null when the phone had no recent location fix. */
export const positionSchema = z.object({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  altM: z.number().nullable(),
  accuracyM: z.number().nullable(),
});
export type Position = z.infer<typeof positionSchema>;

export const UNKNOWN_POSITION: Position = { lat: null, lon: null, altM: null, accuracyM: null };

export function hasCoordinates<Value extends Position>(value: Value): value is Value & Coordinates {
  return value.lat !== null && value.lon !== null;
}
