import { speak } from 'expo-speech';

import type { Speech } from '@/modules/measurement/survey/drive/spoken-alerts';

export const deviceSpeech: Speech = {
  // In its own audio session, iOS lowers music and navigation for the alert and then restores them.
  speakText: (text) => speak(text, { language: 'en', useApplicationAudioSession: false }),
};
