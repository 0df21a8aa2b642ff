import { chooseWritingPrompt } from '@faith-journal/domain/entries/writing-prompts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import type { Draft } from '../../state/use-drafts';
import { MAX_FONT_SCALES } from '../../ui/app-text';
import { EntranceView } from '../../ui/entrance-view';
import { ScrollScreen } from '../../ui/scroll-screen';
import { createStylesHook, useTheme } from '../../ui/theme';
import { spacing, typography } from '../../ui/tokens';
import { useLargeText } from '../../ui/use-large-text';
import { useSmallWindow } from '../../ui/use-small-window';
import { DraftSummary } from './draft-summary';
import { StepTitle } from './step-title';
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
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isLargeText = useLargeText();
  const isSmallWindow = useSmallWindow();
  const [skipCount, setSkipCount] = useState(0);
  const prompt = chooseWritingPrompt(draft.mood, draft.localDate, skipCount);
  const isHeightLimited = isKeyboardVisible && (isSmallWindow || isLargeText);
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
        <StepTitle title="What’s on your heart?" />
        <DraftSummary draft={draft} onPress={onChangeMood} />
      </View>
      <TextInput
        {...dictation.inputProps}
        aria-label="Journal entry"
        multiline
        placeholder={isPromptVisible ? 'A few words are enough.' : prompt}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.label}
        textAlignVertical="top"
        style={[styles.input, isKeyboardVisible && styles.inputAboveKeyboard]}
      />
      {isPromptVisible && (
        <EntranceView>
          <WritingPrompt prompt={prompt} onSkip={() => setSkipCount(skipCount + 1)} />
        </EntranceView>
      )}
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { gap: spacing.sm, paddingBottom: 0 },
  hidden: { display: 'none' },
  // With an explicit height, the input grows into the free space and not with its text.
  input: { ...typography.reading, flexGrow: 1, height: 128, padding: 0, color: colors.text },
  inputAboveKeyboard: { height: typography.reading.lineHeight },
}));
