import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { StackScreenProps } from '../../route-params';
import { hasUnsavedContent } from '../../state/drafts';
import { useDraftEditor } from '../../state/use-drafts';
import { MoodStep } from './mood-step';
import { StepHeader } from './step-header';
import { chooseInitialStep, type Step } from './steps';
import { TagsStep } from './tags-step';
import { TextStep } from './text-step';
import { useDictation } from './use-dictation';
import { useExitActions } from './use-exit-actions';
import { useMatcherWarmUp } from './use-matcher-warm-up';

export function CheckInScreen({ navigation, route }: StackScreenProps<'CheckIn'>): ReactElement {
  const editor = useDraftEditor(route.params);
  const { draft, updateDraft } = editor;
  const [step, setStep] = useState(() => chooseInitialStep(draft));
  // It outlives the text step, because a final transcript can arrive after the step changes.
  const dictation = useDictation(draft.text, (text) => updateDraft({ text }));
  const { saveError, saveEntry, closeEditor, confirmDiscard } = useExitActions(editor, dictation);
  useMatcherWarmUp(editor);

  function openStep(nextStep: Step): void {
    void dictation.stopDictation();
    setStep(nextStep);
  }

  function goBack(): void {
    if (step === 'mood') void closeEditor();
    else openStep(step === 'text' ? 'tags' : 'mood');
  }

  // Android's back button dispatches GO_BACK.
  usePreventRemove(true, ({ data: { action } }) => {
    if (action.type === 'GO_BACK') goBack();
    else navigation.dispatch(action);
  });

  if (step === 'mood') {
    return (
      <MoodStep
        draft={draft}
        onChange={updateDraft}
        onClose={() => void closeEditor()}
        onContinue={() => openStep('tags')}
      />
    );
  }

  const header = (
    <StepHeader
      step={step}
      onBack={goBack}
      onDiscard={hasUnsavedContent(draft) ? () => void confirmDiscard() : undefined}
      onClose={() => void closeEditor()}
    />
  );
  return step === 'tags' ? (
    <TagsStep header={header} editor={editor} onContinue={() => openStep('text')} />
  ) : (
    <TextStep
      header={header}
      draft={draft}
      dictation={dictation}
      saveError={saveError}
      onChangeMood={() => openStep('mood')}
      onSave={() => void saveEntry()}
    />
  );
}
