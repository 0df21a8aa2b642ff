import { formatRef } from '@faith-journal/domain/bible/verse-ref';
import { isJoinedNote } from '@faith-journal/domain/sync/joined-note';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { PassageQuote } from '../../components/passage-quote';
import type { StackScreenProps } from '../../route-params';
import { useVerseText } from '../../state/use-verse-text';
import { AppText, MAX_FONT_SCALES } from '../../ui/app-text';
import { BackButton } from '../../ui/back-button';
import { Notice } from '../../ui/notice';
import { ScrollScreen } from '../../ui/scroll-screen';
import { createStylesHook, useTheme } from '../../ui/theme';
import { typography } from '../../ui/tokens';
import { TopBar } from '../../ui/top-bar';
import { NoteToolbar } from './note-toolbar';
import { useNoteEditor } from './use-note-editor';

/** While the keyboard is open, the input has all the space between the top bar and the toolbar. */
export function VerseNoteScreen({
  navigation,
  route,
}: StackScreenProps<'VerseNote'>): ReactElement {
  const { savedVerse } = route.params;
  const { ref: verseRef } = savedVerse;
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const verseText = useVerseText(verseRef);
  const { text, hasWriteFailed, changeText } = useNoteEditor(savedVerse);
  const closeScreen = (): void => navigation.goBack();
  const header = (
    <TopBar leading={<BackButton onPress={closeScreen} />}>
      <AppText role="heading" variant="title" isCentered maxFontSizeMultiplier={1.1}>
        {formatRef(verseRef)}
      </AppText>
    </TopBar>
  );
  return (
    <ScrollScreen
      header={header}
      footer={<NoteToolbar text={text} hasWriteFailed={hasWriteFailed} onSave={closeScreen} />}
      contentStyle={styles.content}
    >
      {!isKeyboardVisible && <PassageQuote verseRef={verseRef} verseText={verseText} />}
      {!isKeyboardVisible && isJoinedNote(text) && (
        <Notice
          icon={Merge}
          title="Two versions, both kept"
          message="This note was changed in two places, so both versions are here, divided by dots. Together they can stay over the limit until you edit them."
        />
      )}
      <TextInput
        aria-label="Your note"
        multiline
        value={text}
        onChangeText={changeText}
        autoFocus={text === ''}
        placeholder="What does this verse say to you?"
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALES.reading}
        textAlignVertical="top"
        style={[styles.input, isKeyboardVisible && styles.inputAboveKeyboard]}
      />
    </ScrollScreen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { paddingBottom: 0 },
  input: { ...typography.reading, flexGrow: 1, height: 160, padding: 0, color: colors.text },
  inputAboveKeyboard: { height: typography.reading.lineHeight },
}));
