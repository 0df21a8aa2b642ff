import {
  ExpoSpeechRecognitionModule as NativeRecognizer,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';
import type { RecognitionResult } from './transcript';

interface NativeSessionListener {
  onResult(result: RecognitionResult): void;
  onEnd(errorCode: ExpoSpeechRecognitionErrorCode | null): void;
}

export interface NativeSession {
  stop(): void;
  abort(): void;
}

/**
 * Runs the native recognizer once. Its events are global, so a result or `end` that precedes this
 * session's `audiostart` or error belongs to the previous session and is ignored.
 */
export function startNativeSession(
  options: ExpoSpeechRecognitionOptions,
  listener: NativeSessionListener,
): NativeSession {
  let hasStarted = false;
  let errorCode: ExpoSpeechRecognitionErrorCode | null = null;
  let deferredCommand: (() => void) | undefined;

  function endSession(): void {
    subscriptions.forEach((subscription) => subscription.remove());
    listener.onEnd(errorCode);
  }

  // On iOS, a command sent during start-up can overtake it and leave the microphone open.
  function runAfterStart(command: () => void): void {
    if (hasStarted) command();
    else deferredCommand = command;
  }

  const subscriptions = [
    NativeRecognizer.addListener('audiostart', () => {
      hasStarted = true;
      deferredCommand?.();
    }),
    NativeRecognizer.addListener('result', ({ results, isFinal }) => {
      if (hasStarted) listener.onResult({ text: results[0]?.transcript ?? '', isFinal });
    }),
    NativeRecognizer.addListener('error', ({ error }) => {
      if (error === 'aborted') return;
      errorCode ??= error;
      // iOS emits not-allowed without `end` when it cannot construct a recognizer.
      if (error === 'not-allowed') endSession();
    }),
    NativeRecognizer.addListener('end', () => {
      if (hasStarted || errorCode !== null) endSession();
    }),
  ];
  NativeRecognizer.start(options);

  return {
    stop: () => runAfterStart(() => NativeRecognizer.stop()),
    abort: () => runAfterStart(() => NativeRecognizer.abort()),
  };
}
