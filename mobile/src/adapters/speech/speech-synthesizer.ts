import * as Speech from 'expo-speech';
import type { SpeechSynthesizer } from '../../ports/speech-synthesizer';

// Android refuses an utterance of more than 4,000 characters without calling any callback.
const UTTERANCE_PATTERN = /\S[\s\S]{0,3900}(?=\s|$)/g;

function enqueueUtterance(text: string): Promise<void> {
  return new Promise((resolve, reject) => {
    Speech.speak(text, {
      language: 'en',
      // Dictation leaves the app's own iOS audio session configured for recording.
      useApplicationAudioSession: false,
      onDone: () => resolve(),
      onStopped: () => resolve(),
      onError: reject,
    });
  });
}

export const speechSynthesizer: SpeechSynthesizer = {
  async speakText(text) {
    const utterances = text.match(UTTERANCE_PATTERN) ?? [];
    // Native calls run in order. Awaiting stop first would let a stopSpeech call overtake speak.
    await Promise.all([Speech.stop(), ...utterances.map(enqueueUtterance)]);
  },
  stopSpeech: () => void Speech.stop(),
};
