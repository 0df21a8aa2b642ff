import { insertTranscript } from '@faith-journal/domain/text/insert-transcript';
import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import type { RecognitionFailure } from '../../ports/speech-recognizer';
import { useDependencies } from '../../state/dependencies-context';
import { startDictationSession, type DictationSession } from './dictation-session';
import { useDictationAccess } from './use-dictation-access';

export interface Dictation {
  isListening: boolean;
  isPermissionDenied: boolean;
  /** Why the last dictation ended early. Cleared by typing or by the next dictation. */
  failure: RecognitionFailure | null;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
  startDictation: () => void;
  /** Resolves after the final transcript has been passed to onChangeText. */
  stopDictation: () => Promise<void>;
}

/** Connects a text input to speech recognition. */
export function useDictation(text: string, onChangeText: (text: string) => void): Dictation {
  const { appLifecycle, speechRecognizer } = useDependencies();
  const { isPermissionDenied, requestAccess } = useDictationAccess();
  const [isListening, setIsListening] = useState(false);
  const [failure, setFailure] = useState<RecognitionFailure | null>(null);
  // Undefined except after a transcript: a controlled selection makes the caret jump when typing.
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const cursorIndex = useRef<number | null>(null);
  const session = useRef<DictationSession | null>(null);

  useEffect(() => {
    // Before listening starts, `background` is how Android reports its permission prompt.
    if (!isListening) return;
    return appLifecycle.subscribeToState((state) => {
      if (state === 'background') void session.current?.stop();
    });
  }, [appLifecycle, isListening]);
  useEffect(() => () => session.current?.abort(), []);

  function startDictation(): void {
    if (session.current) return;
    setFailure(null);
    const insertionPoint = { text, cursorIndex: cursorIndex.current ?? text.length };
    session.current = startDictationSession(speechRecognizer, requestAccess(), {
      onStart: () => setIsListening(true),
      onTranscript(transcript) {
        const result = insertTranscript(insertionPoint, transcript);
        cursorIndex.current = result.cursorIndex;
        setSelection({ start: result.cursorIndex, end: result.cursorIndex });
        onChangeText(result.text);
      },
      onEnd(endFailure) {
        session.current = null;
        setIsListening(false);
        setFailure(endFailure);
      },
    });
  }

  return {
    isListening,
    isPermissionDenied,
    failure: isPermissionDenied ? null : failure,
    inputProps: {
      value: text,
      selection,
      onChangeText(typedText) {
        session.current?.abort();
        setFailure(null);
        setSelection(undefined);
        onChangeText(typedText);
      },
      onSelectionChange({ nativeEvent }) {
        // Inserting at the end of a selected range keeps the selected text.
        cursorIndex.current = nativeEvent.selection.end;
        setSelection(undefined);
      },
    },
    startDictation,
    stopDictation: async () => session.current?.stop(),
  };
}
