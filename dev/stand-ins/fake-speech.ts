import type { Speech } from '@/modules/survey/spoken-alerts';

export type FakeSpeech = Speech & { spokenTexts: string[] };

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  return { spokenTexts, speakText: (text) => spokenTexts.push(text) };
}
