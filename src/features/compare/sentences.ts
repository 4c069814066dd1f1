/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases: readonly string[]): string {
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  return [leadingPhrases, ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
