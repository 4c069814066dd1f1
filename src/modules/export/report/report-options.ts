import { z } from 'zod';

import { nameSchema } from '@/modules/model/name-schema';

/** With these limits, a note leaves room for the answer on the first page. */
const MAX_NOTE_LENGTH = 600;
const MAX_NOTE_LINE_COUNT = 10;

export function splitNoteLines(note: string): string[] {
  return note.split(/[\r\n]+/).filter((line) => line.trim() !== '');
}

export const reportOptionsSchema = z.object({
  /** Empty for the default title. */
  title: nameSchema,
  author: nameSchema,
  note: z
    .string()
    .trim()
    .max(MAX_NOTE_LENGTH, `Use ${MAX_NOTE_LENGTH} characters or fewer.`)
    .refine(
      (note) => splitNoteLines(note).length <= MAX_NOTE_LINE_COUNT,
      `Use ${MAX_NOTE_LINE_COUNT} lines or fewer.`,
    ),
  includesNetworkNames: z.boolean(),
  includesServerAddresses: z.boolean(),
  includesTripEnds: z.boolean(),
});

export type ReportOptions = z.infer<typeof reportOptionsSchema>;

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  title: '',
  author: '',
  note: '',
  includesNetworkNames: false,
  includesServerAddresses: false,
  includesTripEnds: false,
};
