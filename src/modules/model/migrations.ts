import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';
import { type Test, testSchema } from './test-record';

/** Without a JIT, a compiled schema validates about four times faster. */
export const storedTestSchema = z.compile(testSchema);

/** Returns null when `value` is invalid or unsupported. */
export function parseStoredTest(value: unknown): Test | null {
  return storedTestSchema.safeParse(value).data ?? null;
}

/**
 * The fields that every later release writes. A record that has them but fails `storedTestSchema`
 * is unsupported: it has a newer version, an unknown type or another unknown enum value.
 */
export const unsupportedTestSchema = z.object({
  schemaVersion: z.number(),
  id: z.string(),
  updatedAt: z.number().catch(Infinity),
  deleted: z.boolean().catch(false),
});
export type UnsupportedTest = z.infer<typeof unsupportedTestSchema>;

/** A missing or invalid setting gets its default, and does not reset the others. */
export function migrateSettings(storedValues: Record<string, unknown>): Settings {
  const values: Record<string, unknown> = { ...storedValues };
  for (const key of settingsSchema.keyof().options) {
    if (!settingsSchema.shape[key].safeParse(values[key]).success)
      values[key] = DEFAULT_SETTINGS[key];
  }
  return settingsSchema.parse(values);
}
