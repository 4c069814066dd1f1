import { z } from 'zod';

import { collapseWhitespace } from '@/lib/utils/text';
import { MAX_NAME_LENGTH, type TestType } from '@/modules/model/test-record';

type RenameSchema = z.ZodType<{ name: string | null }, { name: string }>;

/** An empty name restores the default title, except that a room survey always needs its spot. */
export function createRenameSchema(testType: TestType): RenameSchema {
  return z.object({
    name: z
      .string()
      .overwrite(collapseWhitespace)
      .min(testType === 'room' ? 1 : 0, 'Enter a name for this spot.')
      // Zod's `max` counts code points, but the limit is in UTF-16 code units.
      .refine(
        (name) => name.length <= MAX_NAME_LENGTH,
        `Use ${MAX_NAME_LENGTH} characters or fewer.`,
      )
      .transform((name) => (name === '' ? null : name)),
  });
}
