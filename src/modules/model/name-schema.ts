import { z } from 'zod';

import { collapseWhitespace } from '@/lib/utils/text';

import { MAX_NAME_LENGTH } from './test-record';

/** A name that the user typed. Zod's `max` would count code points, not UTF-16 code units. */
export const nameSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .refine((name) => name.length <= MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
