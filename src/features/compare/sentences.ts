import type { Change } from '@/modules/analysis/comparison/change';

export const CHANGE_ADJECTIVES: Record<Change, string> = {
  better: 'better',
  same: 'same',
  worse: 'worse',
};

/** "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinPhrases(phrases: readonly string[]): string {
  const leadingPhrases = phrases.slice(0, -1).join(', ');
  return [leadingPhrases, ...phrases.slice(-1)].filter(Boolean).join(' and ');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
