const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHE_PATTERN = /[\u2018\u2019]/g;

/** Soft hyphens, and the zero-width and direction marks that come along with pasted text. */
const INVISIBLE_CHARACTER_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

/** Removes invisible characters, and converts the full-width ones of East Asian keyboards to ASCII. */
export function normalizeCharacters(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_CHARACTER_PATTERN, '');
}

/** Trims `text` and replaces each run of white space with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a key that is equal for texts that differ only in case, accents or spacing. */
export function createComparisonKey(text: string): string {
  return collapseWhitespace(text.replace(INVISIBLE_CHARACTER_PATTERN, ''))
    .toLowerCase()
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(TYPOGRAPHIC_APOSTROPHE_PATTERN, "'");
}

/** Returns a predicate that accepts a text containing every word of `query`, in any order. */
export function createSearchMatcher(query: string): (text: string) => boolean {
  const words = createComparisonKey(query).split(' ');
  return (text) => {
    const key = createComparisonKey(text);
    return words.every((word) => key.includes(word));
  };
}

/** "a, b and c". Hermes has no Intl.ListFormat. */
export function joinPhrases(phrases: readonly string[]): string {
  return [...phrases.slice(0, -2), phrases.slice(-2).join(' and ')].join(', ');
}
