import { createSpeechRecognizer } from '../../src/adapters/speech/speech-recognizer';
import { flushPromises } from './flush-promises';
import { recognizerEvents } from './native-mocks/expo-speech-recognition';

export function createRecognizer(languageTag = 'en-US') {
  return createSpeechRecognizer({ getLocaleSettings: () => ({ languageTag }) });
}

/** Starts a recognition whose native session has not opened the microphone yet. */
export async function requestDictation(languageTag?) {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  const recognition = createRecognizer(languageTag).startRecognition(
    { isOnDevice: true },
    listener,
  );
  await flushPromises();
  return { ...listener, ...recognition };
}

export async function startDictation(languageTag?) {
  const dictation = await requestDictation(languageTag);
  emitAudioStart();
  return dictation;
}

function emitResult(isFinal, transcripts) {
  const results = transcripts.map((transcript) => ({ transcript }));
  recognizerEvents.emit('result', { isFinal, results });
}

export const emitAudioStart = () => recognizerEvents.emit('audiostart');
export const emitInterim = (...transcripts) => emitResult(false, transcripts);
export const emitFinal = (...transcripts) => emitResult(true, transcripts);
export const emitError = (error) => recognizerEvents.emit('error', { error });
export const emitEnd = () => recognizerEvents.emit('end');
