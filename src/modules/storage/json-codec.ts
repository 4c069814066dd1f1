import type { ZodType } from 'zod';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/g;

/**
 * Serializes to ASCII-only JSON. iOS refuses to read a whole file as text when one multi-byte
 * character in it is truncated, and an ASCII file is valid wherever it is cut.
 */
export function serializeJson(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_ASCII_PATTERN,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** Each record starts with its newline, so it never joins a truncated line before it. */
export function serializeJsonLines(values: readonly unknown[]): string {
  return values.map((value) => `\n${serializeJson(value)}`).join('');
}

/** A power cut can leave zero bytes in place of unwritten data. JSON never contains one. */
function replaceZeroBytes(text: string): string {
  return text.replaceAll('\0', '\n');
}

export function splitLines(text: string | null): string[] {
  return replaceZeroBytes(text ?? '')
    .split('\n')
    .filter((line) => line !== '');
}

/** Returns null when `text` is not JSON or does not match `schema`. */
export function parseJson<Value>(text: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(replaceZeroBytes(text)));
  } catch {
    return null;
  }
}
