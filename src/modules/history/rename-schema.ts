import { z } from 'zod';

import { nameSchema } from '@/modules/model/name-schema';
import type { TestType } from '@/modules/model/test-record';

type RenameSchema = z.ZodType<{ name: string | null }, { name: string }>;

/** An empty name restores the default title, except that a room survey always needs its spot. */
export function createRenameSchema(testType: TestType): RenameSchema {
  return z.object({
    name: nameSchema
      .min(testType === 'room' ? 1 : 0, 'Enter a name for this spot.')
      .transform((name) => (name === '' ? null : name)),
  });
}
