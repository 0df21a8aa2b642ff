import type { RecognitionFailure, SpeechRecognizer } from '../../../src/ports/speech-recognizer';
import { deviceStore } from '../device-store';
import { createFakePermission } from './permission';

const SAMPLE_WORDS =
  'Sample dictation: today was long, but I am thankful for a quiet evening.'.split(' ');
const WORD_INTERVAL_MS = 150;

export const fakeSpeechRecognizer: SpeechRecognizer = {
  ...createFakePermission('microphonePermission', {
    title: '“Faith Mood Journal” Would Like to Access the Microphone',
    message: 'The microphone is used only while you dictate an entry.',
  }),
  isOnDeviceAssured: () => Promise.resolve(deviceStore.getState().isDictationOnDevice),

  /** Emits the sample word by word, then keeps listening until it is stopped or fails. */
  startRecognition(_options, listener) {
    let wordCount = 0;
    let hasEnded = false;

    const timer = setInterval(() => {
      const { dictationFailure } = deviceStore.getState();
      if (dictationFailure) {
        endRecognition(dictationFailure);
      } else if (wordCount < SAMPLE_WORDS.length) {
        wordCount += 1;
        listener.onTranscript(SAMPLE_WORDS.slice(0, wordCount).join(' '));
      }
    }, WORD_INTERVAL_MS);

    function endRecognition(failure: RecognitionFailure | null): void {
      if (hasEnded) return;
      hasEnded = true;
      clearInterval(timer);
      listener.onEnd(failure);
    }

    return { stop: () => endRecognition(null), abort: () => endRecognition(null) };
  },
};
