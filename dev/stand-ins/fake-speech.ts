import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Speech } from '@/modules/device/device-actions';

export type FakeSpeech = Speech & { spokenTexts: string[]; lastTextStore: StoreApi<string | null> };

export function createFakeSpeech(): FakeSpeech {
  const spokenTexts: string[] = [];
  const lastTextStore = createStore<string | null>(() => null);
  return {
    spokenTexts,
    lastTextStore,
    speakText: (text) => {
      spokenTexts.push(text);
      lastTextStore.setState(text);
    },
  };
}
