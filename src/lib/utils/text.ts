const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const TYPOGRAPHIC_APOSTROPHE_PATTERN = /[\u2018\u2019]/g;

/** Trims `text` and replaces each run of white space with one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns a key that is equal for texts that differ only in case, accents or spacing. */
export function createComparisonKey(text: string): string {
  return collapseWhitespace(text)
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
