import { z } from 'zod';

import { normalizeCharacters } from '@/lib/utils/text';

import { type SiteFields, siteFieldsSchema } from './site-fields';

type ContractedFields = Pick<SiteFields, 'contractedDownMbps' | 'contractedUpMbps'>;

const fieldsSchema = siteFieldsSchema.pick({ contractedDownMbps: true, contractedUpMbps: true });

/** "1,000", "1.000", "1 000" and "1'000". Before any other digit count, a comma is a decimal mark. */
const GROUPED_INTEGER = String.raw`[1-9]\d{0,2}(?:[.,'’]\d{3}| 000)+(?![.,]?\d)`;
const DECIMAL = String.raw`(?:\d+(?:[.,]\d+)?|\.\d+)(?![.,]?\d)`;
const UNIT = String.raw`(?:kilo|mega?|giga?|[kmg])(?:bits?|bytes?|b|s)?(?:\/se?c?|p\/?s)?(?![a-z])`;
const SPEED_PATTERN = new RegExp(
  String.raw`(?:(${GROUPED_INTEGER})|(${DECIMAL}))\s*(${UNIT})?`,
  'gi',
);

/** People write "100 MB" for megabits, so only "MB/s" and "byte" mean bytes. */
const BYTE_UNIT_PATTERN = /B\/s|[Bb]yte/;
const DOWNLOAD_PATTERN = /down(?:load|stream)?|↓/i;
const UPLOAD_PATTERN = /up(?:load|stream)?|↑/i;
const FILLER_PATTERN = /up to|\band\b/gi;
const SEPARATORS_PATTERN = /^[\s/\\|,;:.&x×–-]*$/i;
const NEGATIVE_PATTERN = /(?:^|\/)\s*[-−]\d/;
const RANGE_PATTERN = /\d\s*[-–]\s*\d/;
const MBPS_BY_PREFIX: Record<string, number> = { k: 0.001, m: 1, g: 1000 };

function getMbpsPerUnit(unit = 'm'): number {
  return (
    (MBPS_BY_PREFIX[unit.charAt(0).toLowerCase()] ?? 1) * (BYTE_UNIT_PATTERN.test(unit) ? 8 : 1)
  );
}

/** A unit after the last number applies to both, as in "1/1 Gbit". */
function parseSpeedsMbps(text: string): number[] {
  const matches = [...text.matchAll(SPEED_PATTERN)];
  const lastUnit = matches.at(-1)?.[3];
  return matches.map(([, groupedInteger, decimal = '', unit = lastUnit]) => {
    const value = Number(groupedInteger?.replace(/\D/g, '') ?? decimal.replace(',', '.'));
    return Number((value * getMbpsPerUnit(unit)).toFixed(3));
  });
}

function isUploadFirst(text: string, speedCount: number): boolean {
  const uploadIndex = text.search(UPLOAD_PATTERN);
  const downloadIndex = text.search(DOWNLOAD_PATTERN);
  if (uploadIndex === -1) return false;
  return downloadIndex === -1 ? speedCount === 1 : uploadIndex < downloadIndex;
}

function findSyntaxError(text: string, speedCount: number): string | undefined {
  const remainder = text
    .replace(SPEED_PATTERN, ' ')
    .replace(DOWNLOAD_PATTERN, '')
    .replace(UPLOAD_PATTERN, '');
  if (NEGATIVE_PATTERN.test(text)) return 'Enter a speed above 0.';
  if (RANGE_PATTERN.test(text))
    return 'Enter one speed for each direction, such as 100/20, instead of a range.';
  if (text !== '' && speedCount === 0) return 'Enter the speed in digits, such as 100/20.';
  if (!SEPARATORS_PATTERN.test(remainder))
    return 'Use only numbers and a unit, such as Mbit or Gbit.';
  if (speedCount > 2) return 'Enter at most two speeds: download, then upload.';
  return undefined;
}

/** Parses a plan as people type it: "100/20", "1 Gbit" or "2,5". Empty text means no plan. */
export const contractedSpeedInputSchema = z
  .string()
  .max(80, 'Enter only the speeds, such as 100/20.')
  .transform((input, context): ContractedFields => {
    const text = normalizeCharacters(input).replace(FILLER_PATTERN, ' ').trim();
    const speedsMbps = parseSpeedsMbps(text);
    const [firstMbps = null, secondMbps = null] = speedsMbps;
    const fields = isUploadFirst(text, speedsMbps.length)
      ? { contractedDownMbps: secondMbps, contractedUpMbps: firstMbps }
      : { contractedDownMbps: firstMbps, contractedUpMbps: secondMbps };
    const message =
      findSyntaxError(text, speedsMbps.length) ??
      fieldsSchema.safeParse(fields).error?.issues[0]?.message;
    if (message !== undefined) context.addIssue(message);
    return fields;
  });

/** A fourth decimal keeps 1.544 from reading as a grouped integer. */
function formatInputNumber(mbps: number): string {
  return String(mbps).replace(/\.\d{3}$/, '$&0');
}

/** Returns text that `contractedSpeedInputSchema` parses to `fields`. */
export function formatContractedSpeedInput(fields: ContractedFields): string {
  const { contractedDownMbps: downMbps, contractedUpMbps: upMbps } = fields;
  const text = [downMbps, upMbps]
    .filter((mbps) => mbps !== null)
    .map(formatInputNumber)
    .join('/');
  return downMbps === null && upMbps !== null ? `${text} up` : text;
}
