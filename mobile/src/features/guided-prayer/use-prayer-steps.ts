import { useState } from 'react';
import { useDependencies } from '../../state/dependencies-context';
import { useAnnouncement } from '../../state/use-announcement';
import { SPEECH_FAILURE_MESSAGE, useSpeech } from '../../state/use-speech';

export type ReadAloudState = 'off' | 'on' | 'failed';

interface PrayerSteps {
  stepIndex: number;
  stepText: string;
  /** While 'on', each step is spoken when it appears. */
  readAloudState: ReadAloudState;
  showStep: (stepIndex: number) => void;
  toggleReadAloud: () => void;
}

export function usePrayerSteps(stepTexts: readonly string[]): PrayerSteps {
  const { accessibility, haptics } = useDependencies();
  const [stepIndex, setStepIndex] = useState(0);
  const [readAloudState, setReadAloudState] = useState<ReadAloudState>('off');
  const { startSpeech, stopSpeech } = useSpeech(() => setReadAloudState('failed'));
  const getStepText = (index: number): string => stepTexts[index] ?? '';
  useAnnouncement(readAloudState === 'failed' ? SPEECH_FAILURE_MESSAGE : null);

  function showStep(index: number): void {
    haptics.playSelection();
    setStepIndex(index);
    if (readAloudState === 'on') startSpeech(getStepText(index));
    else accessibility.announceMessage(getStepText(index));
  }

  function toggleReadAloud(): void {
    if (readAloudState === 'on') {
      setReadAloudState('off');
      stopSpeech();
    } else {
      setReadAloudState('on');
      startSpeech(getStepText(stepIndex));
    }
  }

  return { stepIndex, stepText: getStepText(stepIndex), readAloudState, showStep, toggleReadAloud };
}
