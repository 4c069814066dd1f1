import Papa from 'papaparse';

import { forEachBatchInSteps, type Steps } from '@/lib/utils/steps';
import { getTestTitle } from '@/modules/format/test-title';
import type { TestEvent } from '@/modules/model/test-event';
import type { Test } from '@/modules/model/test-record';

import {
  COMMON_FIELDS,
  type ExportField,
  type ExportRecord,
  type ExportValue,
  MONITOR_FIELDS,
  POINT_FIELDS,
  SPEED_FIELDS,
  SUMMARY_FIELDS,
  SURVEY_FIELDS,
} from './export-fields';
import type { ExportOutput } from './export-output';
import { writeExportRecords } from './export-records';

/** `semicolon` also writes decimal commas, as Excel expects in much of Europe and South America. */
export type CsvDialect = 'comma' | 'semicolon';

const DELIMITERS: Record<CsvDialect, string> = { comma: ',', semicolon: ';' };
const NEWLINE = '\r\n';

const DATE_WORD_PATTERN =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(tember|t)?|oct(ober)?|nov(ember)?|dec(ember)?|[ap]m/gi;
const NUMERIC_TEXT_PATTERN = /^(?=.*\d)[\d\s.,:/()%$€£¥-]+(e[+-]?\d+)?$/i;

/** A spreadsheet shows an integer of up to 11 digits unchanged. */
const PLAIN_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;

/** Text that a spreadsheet would evaluate. A negative number with a decimal comma is not. */
const FORMULA_PATTERN = /^(?!-\d+,\d+$)[=+\-@\t\r]/;

const NAME_FIELDS = new Set<ExportField>([
  'server_name',
  'network_name',
  'floor_name',
  'point_label',
]);

type CsvSerializer = {
  /** Starts with the byte order mark, without which Excel does not read UTF-8. */
  header: string;
  writeTest: (test: Test, events: readonly TestEvent[], output: ExportOutput) => Steps;
};

function listFields(tests: readonly Test[]): ExportField[] {
  return [
    ...COMMON_FIELDS,
    ...(tests.some((test) => test.type !== 'speed') ? SURVEY_FIELDS : []),
    ...(tests.some((test) => test.type === 'floorPlan') ? POINT_FIELDS : []),
    ...(tests.some((test) => test.type === 'monitor') ? MONITOR_FIELDS : []),
    ...(tests.some((test) => test.type === 'speed') ? SPEED_FIELDS : []),
    ...SUMMARY_FIELDS,
  ];
}

/** Prefixes an apostrophe if a spreadsheet would convert `text` to a date, a time or a number. */
export function escapeNumericText(text: string): string {
  const isNumeric = NUMERIC_TEXT_PATTERN.test(text.replace(DATE_WORD_PATTERN, ''));
  return isNumeric && !PLAIN_INTEGER_PATTERN.test(text) ? `'${text}` : text;
}

function formatCell(field: ExportField, value: ExportValue, dialect: CsvDialect): ExportValue {
  if (typeof value === 'string' && NAME_FIELDS.has(field)) return escapeNumericText(value);
  const needsDecimalComma =
    dialect === 'semicolon' && typeof value === 'number' && !Number.isInteger(value);
  return needsDecimalComma ? String(value).replace('.', ',') : value;
}

function serializeRows(rows: ExportValue[][], dialect: CsvDialect): string {
  const config = {
    delimiter: DELIMITERS[dialect],
    newline: NEWLINE,
    escapeFormulae: FORMULA_PATTERN,
  };
  return rows.length === 0 ? '' : Papa.unparse(rows, config) + NEWLINE;
}

/** Writes a whole file, for records that belong to no single test. */
export function* writeCsvTable(
  fields: readonly ExportField[],
  records: readonly ExportRecord[],
  dialect: CsvDialect,
  { writeChunk, onProgress }: ExportOutput,
): Steps {
  writeChunk(Papa.BYTE_ORDER_MARK + serializeRows([[...fields]], dialect));
  yield* forEachBatchInSteps(records, (batch, startIndex) => {
    const rows = batch.map((record) =>
      fields.map((field) => formatCell(field, record[field], dialect)),
    );
    writeChunk(serializeRows(rows, dialect));
    onProgress(startIndex / records.length);
  });
}

/** The table has the columns that the types of `tests` need. */
export function createCsvSerializer(tests: readonly Test[], dialect: CsvDialect): CsvSerializer {
  const fields = listFields(tests);
  return {
    header:
      Papa.BYTE_ORDER_MARK +
      serializeRows([['test_name', 'test_type', ...fields, 'test_id']], dialect),
    writeTest: (test, events, { writeChunk, onProgress }) => {
      const title = escapeNumericText(getTestTitle(test));

      function writeRecords(records: ExportRecord[]): void {
        const rows = records.map((record) => [
          title,
          test.type,
          ...fields.map((field) => formatCell(field, record[field], dialect)),
          test.id,
        ]);
        writeChunk(serializeRows(rows, dialect));
      }

      return writeExportRecords(test, events, writeRecords, onProgress);
    },
  };
}
