import Papa from 'papaparse';
import { z } from 'zod';

import type { LocationFix } from '@/modules/device/location-provider';
import { MAX_SURVEY_DURATION_MS } from '@/modules/measurement/survey/survey-timing';
import { type NetworkType, networkTypeSchema } from '@/modules/model/network';

/** Conditions that hold until the next row. A null round trip is no reply. */
export type TraceRow = {
  timeMs: number;
  fix: LocationFix | null;
  networkType: NetworkType;
  latencyMs: number | null;
  routerRttMs: number | null;
};
export type Trace = [TraceRow, ...TraceRow[]];

function createNumberSchema(min: number, max = Infinity): z.ZodType<number | null, string> {
  const numberSchema = z.number('Expected a plain number such as 1234.5').min(min).max(max);
  return z
    .string()
    .transform((text) => (text === '' ? null : Number(text)))
    .pipe(numberSchema.nullable());
}

const rowSchema = z.object({
  time_s: createNumberSchema(0, MAX_SURVEY_DURATION_MS / 1000),
  lat: createNumberSchema(-90, 90),
  lon: createNumberSchema(-180, 180),
  accuracy_m: createNumberSchema(0),
  network: z.string().toLowerCase().pipe(networkTypeSchema),
  latency_ms: createNumberSchema(0),
  router_ms: createNumberSchema(0),
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

function parseRow(header: readonly string[], cells: readonly string[], label: string): TraceRow {
  if (cells.length !== header.length) {
    throw new Error(`${label} has ${cells.length} fields, but the header has ${header.length}`);
  }
  const record = Object.fromEntries(header.map((name, index) => [name, cells[index]]));
  const { data, error } = rowSchema.safeParse(record);
  if (error) {
    const name = String(error.issues[0]?.path[0]);
    throw new Error(`${label}, ${name}="${record[name]}": ${error.issues[0]?.message}`);
  }

  const { time_s: timeS, lat, lon, accuracy_m: accuracyM } = data;
  if (timeS === null) throw new Error(`${label} has no time_s`);
  if ((lat === null) !== (lon === null)) throw new Error(`${label} has only one of lat and lon`);
  return {
    timeMs: timeS * 1000,
    fix: lat === null || lon === null ? null : { lat, lon, altM: null, accuracyM },
    networkType: data.network,
    latencyMs: data.latency_ms,
    routerRttMs: data.router_ms,
  };
}

/** Throws an error that names the line, the column and the value. */
export function parseTrace(csvText: string): Trace {
  const lineTexts = csvText.split(/\r\n|\r|\n/);
  const { delimiter } = Papa.parse(csvText, { preview: 10, skipEmptyLines: 'greedy' }).meta;
  const [headerLine, ...lines] = Papa.parse<string[]>(lineTexts.join('\n'), { delimiter })
    .data.map((cells, index) => ({
      cells: cells.map((cell) => cell.trim()),
      label: `Line ${index + 1}`,
    }))
    .filter(({ cells }) => cells.some((cell) => cell !== ''));

  const header = headerLine?.cells.map((name) => name.toLowerCase()) ?? [];
  for (const name of COLUMN_NAMES) {
    if (header.filter((cell) => cell === name).length !== 1) {
      throw new Error(`The first line must be a UTF-8 header with one column named ${name}`);
    }
  }

  let previousTimeMs = 0;
  const [firstRow, ...laterRows] = lines.map(({ cells, label }) => {
    const row = parseRow(header, cells, label);
    if (row.timeMs < previousTimeMs)
      throw new Error(`${label}: time_s is less than the previous row's`);
    previousTimeMs = row.timeMs;
    return row;
  });
  if (firstRow === undefined) throw new Error('The trace has no rows');
  return [firstRow, ...laterRows];
}
