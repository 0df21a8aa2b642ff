import type { SpeechSynthesizer } from '../../../src/ports/speech-synthesizer';

const WORD_DURATION_MS = 350;

/** Plays no audio: a speech lasts about as long as reading its text aloud. */
export function createFakeSpeechSynthesizer(): SpeechSynthesizer {
  let finishSpeech: (() => void) | undefined;
  return {
    speakText(text) {
      finishSpeech?.();
      return new Promise((resolve) => {
        finishSpeech = resolve;
        setTimeout(resolve, text.split(' ').length * WORD_DURATION_MS);
      });
    },
    stopSpeech: () => finishSpeech?.(),
  };
}
