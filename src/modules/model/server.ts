import { z } from 'zod';

import { createStoredObjectSchema } from './stored-object';

const portSchema = z.int().min(1).max(65535);

export const portRangeSchema = createStoredObjectSchema({ first: portSchema, last: portSchema });
export type PortRange = z.infer<typeof portRangeSchema>;

export const serverSchema = createStoredObjectSchema({
  id: z.string(),
  name: z.string(),
  host: z.string(),
  portRange: portRangeSchema,
  city: z.string().nullable(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string().nullable(),
  continent: z.string().nullable(),
  supportsUdp: z.boolean(),
  builtIn: z.boolean(),
});
export type Server = z.infer<typeof serverSchema>;
