import { normalizeCharacters } from '@/lib/utils/text';

const QUOTE_PATTERN = /["'`\u2018\u2019\u201c\u201d]/g;
const TYPOGRAPHIC_DASH_PATTERN = /[\u2010-\u2015\u2212]/g;

/** Smart punctuation turns the two hyphens of `--reverse` into one dash. */
const LONG_FLAG_DASH_PATTERN = /(\s)[\u2013-\u2015](?=[a-z]{2}[a-z-])/g;

/** Undoes what keyboards, chat apps and web pages do to an address or a command. */
export function normalizePastedText(text: string): string {
  return normalizeCharacters(text)
    .replace(QUOTE_PATTERN, '')
    .replace(LONG_FLAG_DASH_PATTERN, '$1--')
    .replace(TYPOGRAPHIC_DASH_PATTERN, '-')
    .trim();
}
