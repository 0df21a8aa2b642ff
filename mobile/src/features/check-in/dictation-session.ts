import type {
  Recognition,
  RecognitionFailure,
  RecognitionListener,
  SpeechRecognizer,
} from '../../ports/speech-recognizer';

interface SessionListener extends RecognitionListener {
  onStart(): void;
}

export interface DictationSession {
  /** Resolves after the final transcript. */
  stop(): Promise<void>;
  /** Ends at once. The last transcript stands. */
  abort(): void;
}

/** Starts recognition once pendingAccess resolves options, unless the session has ended by then. */
export function startDictationSession(
  speechRecognizer: SpeechRecognizer,
  pendingAccess: Promise<{ isOnDevice: boolean } | null>,
  listener: SessionListener,
): DictationSession {
  const stopCallbacks: (() => void)[] = [];
  let recognition: Recognition | undefined;
  let hasEnded = false;

  function endSession(failure: RecognitionFailure | null): void {
    if (!hasEnded) listener.onEnd(failure);
    hasEnded = true;
    recognition = undefined;
    stopCallbacks.forEach((callback) => callback());
  }

  pendingAccess
    .then((options) => {
      if (!options || hasEnded) return endSession(null);
      listener.onStart();
      recognition = speechRecognizer.startRecognition(options, { ...listener, onEnd: endSession });
    })
    .catch(() => endSession('unavailable'));

  return {
    stop: () =>
      new Promise((resolve) => {
        stopCallbacks.push(resolve);
        if (recognition) recognition.stop();
        else endSession(null);
      }),
    abort: () => (recognition ? recognition.abort() : endSession(null)),
  };
}
