import type {
  ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type {
  Recognition,
  RecognitionFailure,
  RecognitionListener,
} from '../../ports/speech-recognizer';
import { startNativeSession, type NativeSession } from './native-session';
import {
  applyResult,
  commitInterimText,
  EMPTY_TRANSCRIPT,
  formatTranscript,
  type RecognitionResult,
} from './transcript';

const STOP_TIMEOUT_MS = 3000;

function toFailure(
  errorCode: ExpoSpeechRecognitionErrorCode | null,
  isStopping: boolean,
): RecognitionFailure | null {
  switch (errorCode) {
    case null:
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'client':
      // Android 13 and later can answer stop() with this error in place of a final result.
      return isStopping ? null : 'transient';
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'interrupted':
      return 'interrupted';
    default:
      return 'transient';
  }
}

/** Accumulates one transcript. Without options.continuous, each utterance is a native session. */
export function startRecognition(
  pendingOptions: Promise<ExpoSpeechRecognitionOptions>,
  listener: RecognitionListener,
): Recognition {
  let state: 'listening' | 'stopping' | 'ended' = 'listening';
  let transcript = EMPTY_TRANSCRIPT;
  let session: NativeSession | undefined;
  let stopTimer: ReturnType<typeof setTimeout> | undefined;

  function endRecognition(failure: RecognitionFailure | null): void {
    if (state === 'ended') return;
    state = 'ended';
    clearTimeout(stopTimer);
    listener.onEnd(failure);
  }

  function handleResult(result: RecognitionResult): void {
    if (state === 'ended') return;
    const previousText = formatTranscript(transcript);
    transcript = applyResult(transcript, result, Date.now());
    const text = formatTranscript(transcript);
    if (text !== previousText) listener.onTranscript(text);
  }

  function startSession(options: ExpoSpeechRecognitionOptions): void {
    if (state !== 'listening') return endRecognition(null);
    const initialText = transcript.committedText;
    session = startNativeSession(options, {
      onResult: handleResult,
      onEnd(errorCode) {
        transcript = commitInterimText(transcript);
        const failure = toFailure(errorCode, state === 'stopping');
        const hasNewText = transcript.committedText !== initialText;
        if (failure === null && hasNewText && !options.continuous) startSession(options);
        else endRecognition(failure);
      },
    });
  }

  function abortRecognition(): void {
    if (state !== 'ended') session?.abort();
    endRecognition(null);
  }

  function stopRecognition(): void {
    if (state !== 'listening') return;
    if (session === undefined) return endRecognition(null);
    state = 'stopping';
    stopTimer = setTimeout(abortRecognition, STOP_TIMEOUT_MS);
    session.stop();
  }

  pendingOptions.then(startSession).catch(() => endRecognition('unavailable'));
  return { stop: stopRecognition, abort: abortRecognition };
}
