import dayjs from 'dayjs';

/** At three UTF-8 bytes a character, this keeps a file name below the 255-byte limit. */
const MAX_TITLE_LENGTH = 50;

/** Matches digits and the letters of any script, but no punctuation, symbol or control character. */
const WORD_PATTERN = /[a-z0-9\u00c0-\u1fff\u3040-\ud7ff]+/gi;

/** Returns a name that is valid on every file system, such as `Wayping-Hall-2026-06-15-1430.csv`. */
export function createFileName(title: string, timestamp: number, extension: string): string {
  const words = title.slice(0, MAX_TITLE_LENGTH).match(WORD_PATTERN) ?? [];
  const baseName = ['Wayping', ...words, dayjs(timestamp).format('YYYY-MM-DD-HHmm')].join('-');
  return `${baseName}.${extension}`;
}
