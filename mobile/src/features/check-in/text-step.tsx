import { chooseWritingPrompt } from '@faith-journal/domain/entries/writing-prompts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { StepTitle } from '../../components/step-title';
import type { Draft } from '../../state/use-drafts';
import { useToday } from '../../state/use-local-time';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollScreen } from '../../ui/scroll-screen';
import { spacing } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { useSmallWindow } from '../../ui/use-small-window';
import { WritingInput } from '../../ui/writing-input';
import { DraftSummary } from './draft-summary';
import { TextToolbar } from './text-toolbar';
import type { Dictation } from './use-dictation';
import { WritingPrompt } from './writing-prompt';

/** A longer text needs the prompt's space more than its help. */
const MAX_PROMPTED_TEXT_LENGTH = 400;

interface TextStepProps {
  header: ReactNode;
  draft: Draft;
  dictation: Dictation;
  saveError: string | null;
  onChangeMood: () => void;
  onSave: () => void;
}

/**
 * The input fills the free space and scrolls its own text. The heading hides while the keyboard is
 * open, so that the caret and Save stay visible at any window and text size.
 */
export function TextStep({
  header,
  draft,
  dictation,
  saveError,
  onChangeMood,
  onSave,
}: TextStepProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useLargeText();
  const isSmallWindow = useSmallWindow();
  const today = useToday();
  const isToday = draft.localDate === today;
  const [skipCount, setSkipCount] = useState(0);
  const prompt = chooseWritingPrompt(draft, today, skipCount);
  const isHeightLimited = isKeyboardVisible
    ? isSmallWindow || isLargeText
    : isSmallWindow && isLargeText;
  const isPromptVisible =
    !isHeightLimited && draft.text.length <= (isLargeText ? 0 : MAX_PROMPTED_TEXT_LENGTH);
  return (
    <ScrollScreen
      header={header}
      footer={
        <TextToolbar
          text={draft.text}
          dictation={dictation}
          saveError={saveError}
          onSave={onSave}
        />
      }
      contentStyle={styles.content}
    >
      <View style={isKeyboardVisible && styles.hidden}>
        <StepTitle title={isToday ? 'What’s on your heart?' : 'How was that day?'} />
        <DraftSummary draft={draft} onPress={onChangeMood} />
      </View>
      <WritingInput
        {...dictation.inputProps}
        aria-label="Journal entry"
        placeholder={isPromptVisible ? 'A few words are enough.' : prompt}
      />
      {isPromptVisible && (
        <EntranceView>
          <WritingPrompt prompt={prompt} onSkip={() => setSkipCount(skipCount + 1)} />
        </EntranceView>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  hidden: { display: 'none' },
});
