import { z } from 'zod';

import { DEFAULT_SETTINGS, type Settings, settingsSchema } from './settings';
import { type TestRecord, testRecordSchema } from './test-record';

type StoredValues = Record<string, unknown>;

const VERSION_1_TYPE_FIELDS = ['driveMode', 'speedResult', 'surveySummary', 'roomSummary'];
const VERSION_1_CONTENT_FIELDS = [
  ...VERSION_1_TYPE_FIELDS,
  'name',
  'failureReason',
  'carrierOrSsid',
  'serverId',
];

/** Version 1 stored null for the fields of other test types, and for a tombstone's content. */
function migrateTest(record: StoredValues | null): StoredValues | null {
  if (record?.schemaVersion !== 1) return record;

  const removableFields = record.deleted ? VERSION_1_CONTENT_FIELDS : VERSION_1_TYPE_FIELDS;
  const migratedRecord: StoredValues = {};
  for (const key in record) {
    if (record[key] !== null || !removableFields.includes(key)) migratedRecord[key] = record[key];
  }
  migratedRecord.schemaVersion = 2;
  return migratedRecord;
}

/** Without a JIT, a compiled schema validates about four times faster. */
export const storedTestSchema = z.compile(z.preprocess(migrateTest, testRecordSchema));

/** Returns null when `value` is invalid or unsupported. */
export function parseStoredTest(value: unknown): TestRecord | null {
  return storedTestSchema.safeParse(value).data ?? null;
}

/**
 * The fields that every later release writes. A record that has them but fails `storedTestSchema`
 * is unsupported: it has a newer version, an unknown type or another unknown enum value.
 */
export const unsupportedTestSchema = z.object({
  schemaVersion: z.number(),
  id: z.string(),
  userId: z.string().nullable().catch(null),
  updatedAt: z.number().catch(Infinity),
  deleted: z.boolean().catch(false),
});
export type UnsupportedTest = z.infer<typeof unsupportedTestSchema>;

/** A missing or invalid setting gets its default, and does not reset the others. */
export function migrateSettings(storedValues: StoredValues): Settings {
  const values = { ...storedValues };
  for (const key of settingsSchema.keyof().options) {
    if (!settingsSchema.shape[key].safeParse(values[key]).success)
      values[key] = DEFAULT_SETTINGS[key];
  }
  return settingsSchema.parse(values);
}
