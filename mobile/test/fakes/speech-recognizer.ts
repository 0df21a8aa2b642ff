import type { RecognitionFailure, RecognitionListener } from '../../src/ports/speech-recognizer';
import { createFakePermission } from './permission';

export function createFakeSpeechRecognizer() {
  let currentListener: RecognitionListener | null = null;

  function endRecognition(failure: RecognitionFailure | null) {
    const listener = currentListener;
    currentListener = null;
    listener?.onEnd(failure);
  }

  return {
    ...createFakePermission(),
    isOnDeviceAssured: jest.fn(async () => true),
    startRecognition: jest.fn((_options, listener) => {
      currentListener = listener;
      return { stop: () => endRecognition(null), abort: () => endRecognition(null) };
    }),
    emitTranscript: (transcript: string) => currentListener?.onTranscript(transcript),
    endRecognition,
  };
}
