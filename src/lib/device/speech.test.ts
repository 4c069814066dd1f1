import { speak } from 'expo-speech';

import { deviceSpeech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

describe('device speech', () => {
  it('speaks in English, in an audio session of its own', () => {
    deviceSpeech.speakText('Connection lost');
    expect(speak).toHaveBeenCalledWith('Connection lost', {
      language: 'en',
      useApplicationAudioSession: false,
    });
  });
});
