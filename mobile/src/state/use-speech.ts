import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDependencies } from './dependencies-context';

export const SPEECH_FAILURE_MESSAGE = 'This phone couldn’t read that aloud';

interface Speech {
  isSpeaking: boolean;
  startSpeech: (text: string) => void;
  /** Does not stop a speech that another component started. */
  stopSpeech: () => void;
}

/** The speech stops when the component unmounts, its screen loses focus or the app is left. */
export function useSpeech(onFailure: () => void): Speech {
  const { appLifecycle, speechSynthesizer } = useDependencies();
  const [isSpeaking, setIsSpeaking] = useState(false);
  const currentSpeech = useRef<Promise<void> | null>(null);

  function startSpeech(text: string): void {
    const speech = speechSynthesizer.speakText(text);
    currentSpeech.current = speech;
    setIsSpeaking(true);
    void speech.catch(onFailure).then(() => {
      if (currentSpeech.current !== speech) return;
      currentSpeech.current = null;
      setIsSpeaking(false);
    });
  }

  const stopSpeech = useCallback(() => {
    if (!currentSpeech.current) return;
    currentSpeech.current = null;
    speechSynthesizer.stopSpeech();
    setIsSpeaking(false);
  }, [speechSynthesizer]);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appLifecycle.subscribeToState((state) => {
        if (state === 'background') stopSpeech();
      });
      return () => {
        unsubscribe();
        stopSpeech();
      };
    }, [appLifecycle, stopSpeech]),
  );

  return { isSpeaking, startSpeech, stopSpeech };
}
